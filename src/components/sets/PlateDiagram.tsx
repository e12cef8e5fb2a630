import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWeight } from '../../domain/weight/formatWeight';
import { findPlateLoad, type Barbell } from '../../domain/weight/plates';
import type { Weight } from '../../domain/weight/weight';
import { colors, maxFontScales, spacing, workoutSizes } from '../../theme';
import { Card } from '../cards/Card';
import { AppText } from '../text/AppText';
import { Figure } from '../text/Figure';
import { BarbellSleeve } from './BarbellSleeve';

interface PlateDiagramProps {
  weight: Weight;
  barbell: Barbell;
  variant: 'well' | 'raised';
}

/** Draws the plates per side for `weight`, or for the nearest weight that can be loaded. */
export function PlateDiagram({ weight, barbell, variant }: PlateDiagramProps): ReactElement {
  const load = useMemo(() => findPlateLoad(weight, barbell), [weight, barbell]);
  const { plates } = load;
  const { unit, barWeight } = barbell;
  return (
    <Card variant={variant} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="overline">Plates per side</AppText>
        <Figure
          value={plates.length > 0 ? `${plates.join(' + ')} ${unit}` : 'Empty bar'}
          style={styles.plateList}
        />
      </View>
      <View style={styles.barbell}>
        <BarbellSleeve side="left" plates={plates} unit={unit} />
        <View style={styles.middle}>
          <View style={styles.shaft} />
          <AppText
            variant="footnote"
            align="center"
            maxFontSizeMultiplier={maxFontScales.fixed}
            style={styles.barLabel}
          >
            {`${barWeight} ${unit} bar`}
          </AppText>
        </View>
        <BarbellSleeve side="right" plates={plates} unit={unit} />
      </View>
      {!load.isExact && (
        <AppText variant="footnoteStrong" color={colors.textChart} align="center">
          {`Nearest you can load: ${formatWeight(load.weight)}`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.rowPadding,
    paddingVertical: spacing.cardGap,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  plateList: { flexShrink: 1 },
  barbell: { height: workoutSizes.maxPlateHeight, flexDirection: 'row' },
  middle: { flexGrow: 1, minWidth: workoutSizes.minShaftWidth, justifyContent: 'center' },
  shaft: { height: workoutSizes.shaftHeight, backgroundColor: colors.controlBorder },
  barLabel: { position: 'absolute', left: 0, right: 0, bottom: spacing.sm },
});
