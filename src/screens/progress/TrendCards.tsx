import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../components/layout/useIsNarrowLayout';
import { SectionHeader } from '../../components/text/SectionHeader';
import { spacing } from '../../theme';
import { BodyWeightCard } from '../bodyWeight/BodyWeightCard';
import { VolumeTrendCard } from './components/VolumeTrendCard';

/** The body weight and weekly volume cards of Today. */
export function TrendCards(): ReactElement {
  const isStacked = useIsNarrowLayout();
  const cardStyle = !isStacked && styles.column;
  return (
    <>
      <SectionHeader title="Trends" />
      <View style={[styles.cards, !isStacked && styles.row]}>
        <View style={cardStyle}>
          <BodyWeightCard />
        </View>
        <View style={cardStyle}>
          <VolumeTrendCard />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.cardGap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
