import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { findSide, formatInterval, type Comparison } from '../../../domain/photos/comparison';
import type { PhotoSetReference, Pose } from '../../../domain/photos/photoSet';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { photoSizes, spacing } from '../../../theme';
import { BodyWeightChange } from '../components/BodyWeightChange';
import { FilmstripTile } from './FilmstripTile';

interface FilmstripProps {
  /** Newest first. */
  sets: PhotoSetReference[];
  comparison: Comparison;
  pose: Pose;
  onSelect: (set: PhotoSetReference) => void;
}

export function Filmstrip({ sets, comparison, pose, onSelect }: FilmstripProps): ReactElement {
  const today = useCurrentDate();
  const chronologicalSets = useMemo(() => [...sets].reverse(), [sets]);
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="overline" role="heading">{`${formatInterval(comparison)} apart`}</AppText>
        <BodyWeightChange {...comparison} />
      </View>
      <View style={styles.list}>
        <FlashList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={chronologicalSets}
          keyExtractor={set => set.id}
          renderItem={({ item }) => (
            <FilmstripTile
              set={item}
              pose={pose}
              today={today}
              side={findSide(comparison, item)}
              onPress={() => onSelect(item)}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: spacing.xxs,
  },
  list: { height: photoSizes.filmstripTileHeight + spacing.xxl, marginHorizontal: -spacing.xs },
});
