import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { Overline } from '../../../components/text/Overline';
import { maxFontScales, sizes, spacing } from '../../../theme';
import { LiveHeartRate } from '../../health/LiveHeartRate';
import { useFinishRequest } from '../hooks/useFinishRequest';
import { ElapsedClock } from './ElapsedClock';

interface WorkoutToolbarProps {
  name: string;
  startedAt: number;
}

function UnmemoizedWorkoutToolbar({ name, startedAt }: WorkoutToolbarProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const requestFinish = useFinishRequest();
  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      <IconButton isLarge icon={ChevronDown} label="Minimise workout" onPress={navigation.goBack} />
      <View style={styles.titles}>
        <Overline hasDot text={isNarrow ? name : `Live · ${name}`} numberOfLines={1} />
        <ElapsedClock variant={isNarrow ? 'stepperValue' : 'clock'} startedAt={startedAt} />
      </View>
      <LiveHeartRate />
      {/* The record toast leaves only `headerButtonWidth` uncovered. */}
      <Button
        variant="secondary"
        label="Finish"
        maxFontScale={maxFontScales.fixed}
        onPress={requestFinish}
        style={styles.finish}
      />
    </View>
  );
}

export const WorkoutToolbar = memo(UnmemoizedWorkoutToolbar);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  narrowRow: { gap: spacing.sm },
  titles: { flex: 1 },
  finish: { minWidth: sizes.headerButtonWidth },
});
