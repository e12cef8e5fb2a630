import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, spacing } from '../../theme';
import { Card } from '../cards/Card';
import { Skeleton } from './Skeleton';

const STAT_COUNT = 3;

/** The shape of a `StatStrip`, for use inside a `SkeletonGroup`. */
export function SkeletonStatStrip(): ReactElement {
  return (
    <Card isPadded={false} style={styles.strip}>
      {range(STAT_COUNT).map(index => (
        <View key={index} style={[styles.stat, index > 0 && styles.separated]}>
          <Skeleton width="60%" height={spacing.xl} />
          <Skeleton width="45%" height={spacing.sm} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: spacing.md },
  stat: { flex: 1, alignItems: 'center', gap: spacing.cardGap, paddingVertical: spacing.xs },
  separated: { borderLeftWidth: borderWidths.thin, borderColor: colors.divider },
});
