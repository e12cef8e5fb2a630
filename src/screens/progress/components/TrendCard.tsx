import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { colors, iconSizes, spacing } from '../../../theme';

interface TrendCardProps {
  title: string;
  /** Null shows `emptyMessage` in place of the figure and the chart. */
  value: string | null;
  /** When `value` was measured. */
  caption?: string;
  emptyMessage: string;
  trend?: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

/** A half-width data card with a figure, its change and a small chart. */
export function TrendCard({
  title,
  value,
  caption,
  emptyMessage,
  trend,
  onPress,
  children,
}: TrendCardProps): ReactElement {
  return (
    <Card variant="data" onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="overline" color={colors.textChart} style={styles.title}>
          {title}
        </AppText>
        <ChevronRight size={iconSizes.inline} color={colors.textSecondary} />
      </View>
      {value === null ? (
        <AppText variant="caption">{emptyMessage}</AppText>
      ) : (
        <>
          <Figure variant="trendFigure" value={value} />
          {trend}
          <View style={styles.chart}>{children}</View>
          <AppText variant="micro" align="right">
            {caption}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xxs, padding: spacing.rowPadding },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  title: { flex: 1 },
  chart: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.sm },
});
