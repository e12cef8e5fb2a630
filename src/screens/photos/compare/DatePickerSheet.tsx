import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../../components/chips/Tag';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { formatDate } from '../../../domain/calendar/formatDate';
import {
  findSide,
  SIDE_LABELS,
  type Comparison,
  type ComparisonSide,
} from '../../../domain/photos/comparison';
import type { PhotoSetReference } from '../../../domain/photos/photoSet';
import { colors, radii, sizes } from '../../../theme';
import { Thumbnail } from '../components/Thumbnail';

interface DatePickerSheetProps {
  sets: PhotoSetReference[];
  comparison: Comparison;
  side: ComparisonSide;
  isVisible: boolean;
  onSelect: (set: PhotoSetReference, side: ComparisonSide) => void;
  onClose: () => void;
}

/** Up to this many rows, the sheet fits its content. A virtualized list takes the full height. */
const MAX_STATIC_ROW_COUNT = 8;

export function DatePickerSheet({
  sets,
  comparison,
  side,
  onSelect,
  ...sheetProps
}: DatePickerSheetProps): ReactElement {
  const isVirtualized = sets.length > MAX_STATIC_ROW_COUNT;

  function renderRow(set: PhotoSetReference): ReactElement {
    const currentSide = findSide(comparison, set);
    return (
      <ListRow
        isFlush
        hasChevron={false}
        label={formatDate(set.date, 'withYear')}
        caption={formatDate(set.date, 'weekday')}
        leading={
          <View aria-hidden style={styles.thumbnail}>
            <Thumbnail set={set} pose="front" isTorsoCrop />
          </View>
        }
        trailing={currentSide && <Tag text={SIDE_LABELS[currentSide]} color={colors.action} />}
        onPress={() => {
          onSelect(set, side);
          sheetProps.onClose();
        }}
      />
    );
  }

  return (
    <Sheet title={`Choose the ${side} date`} isScrollable={!isVirtualized} {...sheetProps}>
      {isVirtualized ? (
        <FlashList
          data={sets}
          keyExtractor={set => set.id}
          renderItem={({ item }) => renderRow(item)}
        />
      ) : (
        <View>
          {sets.map(set => (
            <Fragment key={set.id}>{renderRow(set)}</Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    overflow: 'hidden',
    borderRadius: radii.chip,
    backgroundColor: colors.cardRaised,
  },
});
