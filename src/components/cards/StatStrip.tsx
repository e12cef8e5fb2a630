import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, maxFontScales, spacing, type Color } from '../../theme';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
import { AppText } from '../text/AppText';
import { Figure } from '../text/Figure';
import { Card } from './Card';

interface StatStripProps {
  stats: readonly { label: string; value: string | number; unit?: string; color?: Color }[];
}

export function StatStrip({ stats }: StatStripProps): ReactElement {
  const figureVariant = useIsNarrowLayout() ? 'smallFigure' : 'stepperValue';
  return (
    <Card isPadded={false} style={styles.strip}>
      {stats.map(({ label, ...figure }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.separated]}>
          <Figure
            variant={figureVariant}
            align="center"
            maxFontSizeMultiplier={maxFontScales.display}
            {...figure}
          />
          <AppText variant="overline" align="center" maxFontSizeMultiplier={maxFontScales.fixed}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: spacing.md },
  stat: { flex: 1, gap: spacing.xxs, paddingHorizontal: spacing.xs },
  separated: { borderLeftWidth: borderWidths.thin, borderColor: colors.divider },
});
