import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReasonChip } from '../../../components/chips/ReasonChip';
import { AppText } from '../../../components/text/AppText';
import { planOutlineExercise } from '../../../domain/import/plan/planOutlineExercise';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { OutlineExercise } from '../../../domain/program/programOutline';
import { formatReason } from '../../../domain/progression/presentation/formatReason';
import { formatTargetSet } from '../../../domain/progression/presentation/formatTarget';
import type { TrainingContext } from '../../../domain/session/plannedExercise';
import { spacing } from '../../../theme';

interface FirstTargetProps {
  exercise: OutlineExercise;
  context: TrainingContext;
  date: LocalDate;
}

export function FirstTarget({ exercise, context, date }: FirstTargetProps): ReactElement | null {
  const plan = planOutlineExercise(context, exercise, date);
  if (!plan) {
    return null;
  }
  return (
    <View style={styles.target}>
      <AppText variant="caption">
        Starts at {formatTargetSet(plan.target, plan.prescription)}
      </AppText>
      <ReasonChip {...formatReason(plan)} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'flex-start', gap: spacing.xs },
});
