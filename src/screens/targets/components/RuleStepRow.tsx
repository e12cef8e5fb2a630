import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { REASON_APPEARANCES } from '../../../components/chips/ReasonChip';
import { AppText } from '../../../components/text/AppText';
import type { ReasonTone } from '../../../domain/progression/presentation/formatReason';
import type { RuleSteps } from '../../../domain/progression/presentation/ruleSteps';
import { borderWidths, colors, getTint, iconSizes, radii, spacing } from '../../../theme';

interface RuleStepRowProps {
  steps: RuleSteps;
  tone: ReasonTone;
}

/** Decorative: the explanation beside it says the same in words. */
export function RuleStepRow({ steps, tone }: RuleStepRowProps): ReactElement {
  const { color } = REASON_APPEARANCES[tone];

  function renderStep(label: string, isReached: boolean, key?: number): ReactElement {
    return (
      <View key={key} style={[styles.step, isReached && getTint(color)]}>
        <AppText variant="captionStrong" color={isReached ? color : colors.textSecondary}>
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.row}>
      {steps.labels.map((label, index) => renderStep(label, index === steps.currentIndex, index))}
      <ArrowRight size={iconSizes.inline} color={colors.textSecondary} />
      {renderStep(steps.outcome, steps.isOutcomeReached)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  step: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.chip,
    borderWidth: borderWidths.thin,
    borderColor: colors.transparent,
    backgroundColor: colors.cardRaised,
  },
});
