import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { IconButton } from '../../../components/buttons/IconButton';
import { ReasonChip } from '../../../components/chips/ReasonChip';
import { AppText } from '../../../components/text/AppText';
import type { Movement } from '../../../domain/movement/movement';
import { formatReason } from '../../../domain/progression/presentation/formatReason';
import type { SessionExercise } from '../../../domain/session/session';
import { findExercise } from '../../../domain/workout/activeWorkout';
import { colors, iconSizes, spacing } from '../../../theme';
import { useWorkoutReader } from '../hooks/useWorkoutReader';
import { useWorkoutControls, type ExerciseSheetName } from '../WorkoutControls';
import { ExerciseHeading } from './ExerciseHeading';

interface ExerciseCardHeaderProps extends Pick<SessionExercise, 'id' | 'name' | 'plan'> {
  movement: Movement | undefined;
  caption: string;
  letter?: 'A' | 'B';
}

function UnmemoizedExerciseCardHeader({
  id,
  plan,
  ...headingProps
}: ExerciseCardHeaderProps): ReactElement {
  const { openSheet } = useWorkoutControls();
  const readWorkout = useWorkoutReader();
  const note = headingProps.movement?.note;

  function openExerciseSheet(name: ExerciseSheetName): void {
    const workout = readWorkout();
    const exercise = workout && findExercise(workout.session, id);
    if (exercise) {
      openSheet({ name, exercise });
    }
  }

  const menuButton = (
    <IconButton
      isLarge
      variant="plain"
      icon={Ellipsis}
      label={`Options for ${headingProps.name}`}
      onPress={() => openExerciseSheet('exerciseMenu')}
    />
  );
  return (
    <>
      <ExerciseHeading variant="title" trailing={menuButton} {...headingProps} />
      <View style={styles.details}>
        {plan && <ReasonChip {...formatReason(plan)} onPress={() => openExerciseSheet('reason')} />}
        {note ? (
          <AppPressable
            aria-label={`Pinned note: ${note}`}
            onPress={() => openExerciseSheet('pinnedNote')}
            style={styles.note}
          >
            <View>
              <Pin size={iconSizes.inline} color={colors.textChart} />
            </View>
            <AppText
              variant="caption"
              color={colors.textData}
              numberOfLines={2}
              style={styles.noteText}
            >
              {note}
            </AppText>
          </AppPressable>
        ) : null}
      </View>
    </>
  );
}

export const ExerciseCardHeader = memo(UnmemoizedExerciseCardHeader);

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    minHeight: spacing.md,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.md,
  },
  note: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
  noteText: { flexShrink: 1 },
});
