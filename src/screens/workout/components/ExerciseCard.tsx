import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { IconButton } from '../../../components/buttons/IconButton';
import { Card } from '../../../components/cards/Card';
import { ReasonChip } from '../../../components/chips/ReasonChip';
import { AppText } from '../../../components/text/AppText';
import { formatReason } from '../../../domain/progression/presentation/formatReason';
import type { SessionExercise } from '../../../domain/session/session';
import { colors, iconSizes, spacing } from '../../../theme';
import { useExerciseDetails } from '../hooks/useExerciseDetails';
import { AddSetButtons } from '../sets/AddSetButtons';
import { SetTable } from '../sets/SetTable';
import { useWorkoutControls } from '../WorkoutControls';
import { ExerciseHeading } from './ExerciseHeading';

export interface ExerciseCardProps {
  exercise: SessionExercise;
  caption: string;
  letter?: 'A' | 'B';
}

export function ExerciseCard(props: ExerciseCardProps): ReactElement {
  const { exercise } = props;
  const { openSheet } = useWorkoutControls();
  const note = useExerciseDetails(exercise).movement?.note;
  const menuButton = (
    <IconButton
      isLarge
      variant="plain"
      icon={Ellipsis}
      label={`Options for ${exercise.name}`}
      onPress={() => openSheet({ name: 'exerciseMenu', exercise })}
    />
  );
  return (
    <Card variant="focused" isPadded={false} style={styles.card}>
      <ExerciseHeading variant="title" trailing={menuButton} {...props} />
      <View style={styles.details}>
        {exercise.plan && (
          <ReasonChip
            {...formatReason(exercise.plan)}
            onPress={() => openSheet({ name: 'reason', exercise })}
          />
        )}
        {note ? (
          <AppPressable
            aria-label={`Pinned note: ${note}`}
            onPress={() => openSheet({ name: 'pinnedNote', exercise })}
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
      <SetTable exercise={exercise} />
      <AddSetButtons exercise={exercise} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.iconGap, paddingTop: spacing.cardGap },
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
