import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Button } from '../../../components/buttons/Button';
import { SupersetFrame } from '../../../components/cards/SupersetFrame';
import type { DayEntry } from '../../../domain/program/dayEntries';
import { unpairExercise } from '../../../domain/program/editing/dayEdits';
import { colors, sizes, spacing } from '../../../theme';
import { ExerciseCard } from './ExerciseCard';
import type { DayDraft } from './useDayDraft';

interface ExerciseGroupItemProps {
  draft: DayDraft;
  group: DayEntry[];
  onEdit: (entry: DayEntry) => void;
  onOpenMenu: (entry: DayEntry) => void;
}

const PAIR_LETTERS = ['A', 'B'] as const;

/** One exercise or one pair. A single drag handle covers the grips, so a pair moves together. */
export function ExerciseGroupItem({
  draft,
  group,
  onEdit,
  onOpenMenu,
}: ExerciseGroupItemProps): ReactElement {
  const partner = group[1];
  const restSec = Math.max(...group.map(({ exercise }) => exercise.restSec));
  const cards = (
    <View style={styles.cards}>
      {group.map((entry, index) => (
        <ExerciseCard
          key={entry.exercise.id}
          entry={entry}
          pairLetter={partner && PAIR_LETTERS[index]}
          restSec={restSec}
          sharedDayNames={draft.otherDays
            .filter(day => day.exerciseIds.includes(entry.exercise.id))
            .map(day => day.name)}
          onPress={() => onEdit(entry)}
          onOpenMenu={() => onOpenMenu(entry)}
        />
      ))}
      <View style={styles.handleColumn}>
        <Sortable.Handle style={styles.handle} />
      </View>
    </View>
  );
  if (!partner) {
    return cards;
  }

  const unpairButton = (
    <Button
      isCompact
      variant="tertiary"
      color={colors.superset}
      label="Unpair"
      onPress={() => draft.applyDayEdit(day => unpairExercise(day, partner.exercise.id))}
      style={styles.unpair}
    />
  );
  return <SupersetFrame trailing={unpairButton}>{cards}</SupersetFrame>;
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  handleColumn: { position: 'absolute', top: 0, bottom: 0, left: 0, width: sizes.touchTarget },
  handle: { flex: 1 },
  unpair: { marginRight: -spacing.lg },
});
