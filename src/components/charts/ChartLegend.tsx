import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../text/AppText';

export interface ChartLegendProps {
  lineLabel: string;
  barLabel?: string;
  sampleLabel?: string;
}

export function ChartLegend({ lineLabel, barLabel, sampleLabel }: ChartLegendProps): ReactElement {
  const items = [
    { label: lineLabel, markStyle: styles.line },
    { label: barLabel, markStyle: styles.bar },
    { label: sampleLabel, markStyle: styles.sample },
  ].filter(item => item.label);
  return (
    <View style={styles.legend}>
      {items.map(({ label, markStyle }) => (
        <View key={label} style={styles.item}>
          <View style={markStyle} />
          <AppText variant="micro">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
  line: {
    width: spacing.md,
    height: sizes.stripe,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
  bar: {
    width: spacing.sm,
    height: spacing.cardGap,
    borderRadius: radii.bar / 2,
    backgroundColor: colors.chart,
  },
  sample: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.pill,
    backgroundColor: colors.textChart,
  },
});
