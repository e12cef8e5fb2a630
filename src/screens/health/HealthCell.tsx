import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Figure } from '../../components/text/Figure';
import { TrendLabel } from '../../components/text/TrendLabel';
import { formatHealthValue } from '../../domain/health/formatHealthValue';
import type { HealthMetric, HealthReading } from '../../domain/health/healthContext';
import type { WeightUnit } from '../../domain/weight/weight';
import { borderWidths, colors, iconSizes, spacing } from '../../theme';

interface HealthCellProps {
  reading: HealthReading;
  unit: WeightUnit;
  hasSeparator: boolean;
}

const APPEARANCES: Record<HealthMetric, { Icon: LucideIcon; label: string }> = {
  sleep: { Icon: Moon, label: 'Sleep' },
  restingHeartRate: { Icon: HeartPulse, label: 'Resting HR' },
  steps: { Icon: Footprints, label: 'Steps' },
  bodyWeight: { Icon: Scale, label: 'Weight' },
  averageHeartRate: { Icon: Heart, label: 'Workout HR' },
  peakHeartRate: { Icon: Activity, label: 'Peak HR' },
};

export function HealthCell({ reading, unit, hasSeparator }: HealthCellProps): ReactElement {
  const { metric, value, change } = reading;
  const { Icon, label } = APPEARANCES[metric];
  const changeText = formatHealthValue(metric, Math.abs(change ?? 0), unit);
  const isUnchanged = changeText === formatHealthValue(metric, 0, unit);
  return (
    <View accessible style={[styles.cell, hasSeparator && styles.separated]}>
      <View style={styles.label}>
        <Icon size={iconSizes.inline} color={colors.textChart} />
        <AppText variant="footnote">{label}</AppText>
      </View>
      <Figure variant="smallFigure" value={formatHealthValue(metric, value, unit)} />
      {change !== null && (
        <TrendLabel
          change={isUnchanged ? 0 : change}
          text={isUnchanged ? 'As usual' : changeText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.rowPadding },
  separated: { borderLeftWidth: borderWidths.thin, borderColor: colors.divider },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
});
