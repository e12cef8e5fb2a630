import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { AppText } from '../../../components/text/AppText';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { explainReason } from '../../../domain/progression/presentation/explainReason';
import { formatReason } from '../../../domain/progression/presentation/formatReason';
import { getRuleSteps } from '../../../domain/progression/presentation/ruleSteps';
import type { ExercisePlan } from '../../../domain/progression/progression';
import { colors, spacing } from '../../../theme';
import { RuleStepRow } from './RuleStepRow';

interface RuleCardProps {
  plan: ExercisePlan;
}

export function RuleCard({ plan }: RuleCardProps): ReactElement {
  const { ruleName, explanation } = explainReason(plan);
  const steps = getRuleSteps(plan);
  return (
    <>
      <SectionHeader title="The rule" caption={ruleName} />
      <Card variant="well" style={styles.card}>
        {steps && <RuleStepRow steps={steps} tone={formatReason(plan).tone} />}
        <AppText variant="caption" color={colors.textData}>
          {explanation}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardGap, padding: spacing.md },
});
