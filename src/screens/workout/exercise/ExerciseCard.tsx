import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/cards/Card';
import type { SessionExercise } from '../../../domain/session/session';
import { spacing } from '../../../theme';
import { useExerciseDetails } from '../hooks/useExerciseDetails';
import { AddSetButtons } from '../sets/AddSetButtons';
import { SetTable } from '../sets/SetTable';
import { ExerciseCardHeader } from './ExerciseCardHeader';

export interface ExerciseCardProps {
  exercise: SessionExercise;
  caption: string;
  letter?: 'A' | 'B';
}

export function ExerciseCard({ exercise, ...headingProps }: ExerciseCardProps): ReactElement {
  const { id, name, plan } = exercise;
  const { movement, barbell } = useExerciseDetails(exercise);
  return (
    <Card variant="focused" isPadded={false} style={styles.card}>
      <ExerciseCardHeader id={id} name={name} plan={plan} movement={movement} {...headingProps} />
      <SetTable exercise={exercise} />
      <AddSetButtons exerciseId={id} barbell={barbell} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.iconGap, paddingTop: spacing.cardGap },
});
