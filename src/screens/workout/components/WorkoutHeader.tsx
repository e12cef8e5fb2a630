import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { SegmentedProgress } from '../../../components/charts/SegmentedProgress';
import { Overline } from '../../../components/text/Overline';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { countSets } from '../../../domain/workout/describeWorkout';
import { sizes, spacing } from '../../../theme';
import { LiveHeartRate } from '../../health/LiveHeartRate';
import { useFinishRequest } from '../hooks/useFinishRequest';
import { ElapsedClock } from './ElapsedClock';

interface WorkoutHeaderProps {
  workout: ActiveWorkout;
}

export function WorkoutHeader({ workout }: WorkoutHeaderProps): ReactElement {
  const navigation = useNavigation();
  const requestFinish = useFinishRequest(workout);
  const { name, startedAt, exercises } = workout.session;
  const segments = exercises
    .map(countSets)
    .map(({ doneCount, totalCount }) => doneCount / Math.max(totalCount, 1));
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          isLarge
          icon={ChevronDown}
          label="Minimise workout"
          onPress={navigation.goBack}
        />
        <View style={styles.titles}>
          <Overline hasDot text={`Live · ${name}`} numberOfLines={1} />
          <ElapsedClock variant="clock" startedAt={startedAt} />
        </View>
        <LiveHeartRate />
        <Button variant="secondary" label="Finish" onPress={requestFinish} style={styles.finish} />
      </View>
      {segments.length > 0 && <SegmentedProgress label="Workout progress" segments={segments} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  finish: { minWidth: sizes.headerButtonWidth },
});
