import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedProgress } from '../../../components/charts/SegmentedProgress';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { countSets } from '../../../domain/workout/describeWorkout';
import { sizes, spacing } from '../../../theme';
import { WorkoutToolbar } from './WorkoutToolbar';

interface WorkoutHeaderProps {
  workout: ActiveWorkout;
}

export function WorkoutHeader({ workout }: WorkoutHeaderProps): ReactElement {
  const { name, startedAt, exercises } = workout.session;
  const segments = exercises
    .map(countSets)
    .map(({ doneCount, totalCount }) => doneCount / Math.max(totalCount, 1));
  return (
    <View style={styles.header}>
      <WorkoutToolbar name={name} startedAt={startedAt} />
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
});
