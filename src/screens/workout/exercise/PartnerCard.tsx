import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { Card } from '../../../components/cards/Card';
import { ReasonChip } from '../../../components/chips/ReasonChip';
import { Tag } from '../../../components/chips/Tag';
import { formatReason } from '../../../domain/progression/presentation/formatReason';
import { formatSet } from '../../../domain/session/formatSet';
import { focusExercise } from '../../../domain/workout/logSet';
import { colors, iconSizes, radii, spacing } from '../../../theme';
import { useExerciseDetails } from '../hooks/useExerciseDetails';
import { useWorkoutUpdate } from '../hooks/useWorkoutUpdate';
import { EffortPrompt } from '../sets/EffortPrompt';
import { SetSelectionContext } from '../WorkoutControls';
import type { ExerciseCardProps } from './ExerciseCard';
import { ExerciseHeading } from './ExerciseHeading';

/** The collapsed half of a superset. Pressing it makes it the current exercise. */
export function PartnerCard({ exercise, ...headingProps }: ExerciseCardProps): ReactElement {
  const { id, name, plan, sets, loadType } = exercise;
  const { movement, unit } = useExerciseDetails(exercise);
  const { loggedSetId, selectedSetId } = use(SetSelectionContext);
  const applyUpdate = useWorkoutUpdate();
  const loggedSet = sets.find(set => set.id === loggedSetId);
  return (
    <Card isPadded={false} style={styles.card}>
      <AppPressable
        onPress={() => applyUpdate(workout => focusExercise(workout, id))}
        style={styles.summary}
      >
        <ExerciseHeading
          variant="exerciseName"
          trailing={<ChevronDown size={iconSizes.button} color={colors.textSecondary} />}
          name={name}
          movement={movement}
          {...headingProps}
        />
        <View style={styles.details}>
          {plan && <ReasonChip {...formatReason(plan)} />}
          <View style={styles.sets}>
            {sets
              .filter(set => set.kind !== 'warmup')
              .map(set => (
                <Tag
                  key={set.id}
                  text={formatSet(set, loadType, unit, { compact: true })}
                  icon={set.done ? Check : undefined}
                  color={set.done ? colors.action : colors.textData}
                />
              ))}
          </View>
        </View>
      </AppPressable>
      {loggedSet && selectedSetId === null && <EffortPrompt set={loggedSet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero },
  summary: { gap: spacing.cardGap, padding: spacing.rowPadding, paddingLeft: spacing.iconGap },
  details: { gap: spacing.sm, paddingLeft: spacing.md },
  sets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.iconGap },
});
