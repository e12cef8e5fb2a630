import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { AppText } from '../../../components/text/AppText';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { colors, iconSizes, spacing } from '../../../theme';

const FREE_FEATURES = [
  'Workout logging',
  'Progression engine',
  'Progress photos',
  'Food log',
  'Charts and sync',
  'AI with your own key',
];

export function FreeFeatures(): ReactElement {
  return (
    <>
      <SectionHeader title="Stays free" />
      <Card style={styles.grid}>
        {FREE_FEATURES.map(feature => (
          <View key={feature} style={styles.cell}>
            <Check size={iconSizes.inline} color={colors.action} />
            <AppText variant="caption" color={colors.textPrimary} style={styles.label}>
              {feature}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
