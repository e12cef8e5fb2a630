import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SupersetTag } from '../../../components/chips/SupersetTag';
import { MuscleStripe } from '../../../components/graphics/MuscleStripe';
import { ListItem } from '../../../components/lists/ListItem';
import { AppText } from '../../../components/text/AppText';
import type { ExerciseChange } from '../../../domain/planner/planChanges';
import { formatSetScheme } from '../../../domain/program/formatExercise';
import type { ProgramDay } from '../../../domain/program/program';
import { formatLoad } from '../../../domain/session/formatSet';
import { colors, spacing } from '../../../theme';
import { ChangeTag } from './ChangeTag';

interface DraftExerciseRowProps {
  change: ExerciseChange;
  pairs: ProgramDay['pairs'];
  isRemoved: boolean;
}

export function DraftExerciseRow({
  change,
  pairs,
  isRemoved,
}: DraftExerciseRowProps): ReactElement {
  const { exercise, movement, plan } = change.planned;
  const pair = pairs.find(ids => ids.includes(exercise.id));
  const facts = compact([
    formatSetScheme(exercise, movement.loadType),
    formatLoad(plan.target.weight, movement.loadType, plan.prescription.unit),
    `${exercise.restSec}\u00a0s\u00a0rest`,
  ]);
  return (
    <ListItem>
      <MuscleStripe muscleGroup={movement.muscleGroup} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={[styles.text, isRemoved && styles.removed]}>
            {movement.name}
          </AppText>
          {pair && <SupersetTag letter={pair[0] === exercise.id ? 'A' : 'B'} />}
          <ChangeTag kind={change.kind} />
        </View>
        <AppText variant="caption">{facts.join(' · ')}</AppText>
        {change.notes.map(note => (
          <AppText key={note} variant="captionStrong" color={colors.textChart}>
            {note}
          </AppText>
        ))}
      </View>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  removed: { color: colors.textSecondary, textDecorationLine: 'line-through' },
});
