import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { ReasonChip } from '../../../components/chips/ReasonChip';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { formatReason } from '../../../domain/progression/presentation/formatReason';
import { formatTarget } from '../../../domain/progression/presentation/formatTarget';
import type { ExercisePlan } from '../../../domain/progression/progression';
import { colors, spacing } from '../../../theme';

interface TargetCardProps {
  plan: ExercisePlan;
  previousPlan: ExercisePlan | null | undefined;
}

export function TargetCard({ plan, previousPlan }: TargetCardProps): ReactElement {
  const target = formatTarget(plan);
  const { unit } = plan.prescription;
  const previousTarget = previousPlan?.target.weight
    ? formatTarget({ ...previousPlan, prescription: { ...previousPlan.prescription, unit } })
    : target;
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.figures}>
        <Figure variant="trendFigure" value={target} />
        {previousTarget !== target && (
          <AppText variant="caption" color={colors.textData}>{`was ${previousTarget}`}</AppText>
        )}
      </View>
      <ReasonChip {...formatReason(plan)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
