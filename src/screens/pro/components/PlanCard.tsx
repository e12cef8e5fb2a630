import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { Tag } from '../../../components/chips/Tag';
import { CheckDisc } from '../../../components/graphics/CheckDisc';
import { AppText } from '../../../components/text/AppText';
import type { PlanPrice } from '../../../domain/entitlement/proOffer';
import { colors, radii, spacing } from '../../../theme';
import { PLAN_TEXTS } from '../proTexts';

interface PlanCardProps {
  price: PlanPrice;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard({
  price,
  savingPercent,
  isSelected,
  onPress,
}: PlanCardProps): ReactElement {
  const { title, period } = PLAN_TEXTS[price.plan];
  const hasTrial = price.trialDayCount > 0;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'hero' : 'plain'}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="exerciseName">{title}</AppText>
          {savingPercent > 0 && <Tag text={`Save ${savingPercent}%`} />}
        </View>
        <AppText variant="trendFigure">
          {price.displayPrice}
          <AppText variant="caption">{` ${period}`}</AppText>
        </AppText>
        <AppText variant="caption" color={hasTrial ? colors.action : undefined}>
          {hasTrial ? `Starts with a ${price.trialDayCount}-day free trial` : 'Cancel any time'}
        </AppText>
      </View>
      <CheckDisc isChecked={isSelected} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderRadius: radii.hero },
  selected: { borderColor: colors.action },
  details: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
