import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabScrollProps } from '../../../components/layout/TabScreen';
import { ListGroupCell } from '../../../components/lists/ListGroupCell';
import { spacing } from '../../../theme';

interface GroupedListProps<Item> extends Partial<TabScrollProps> {
  items: readonly Item[];
  /** Cards above the rows. */
  header: ReactNode;
  renderRow: (item: Item) => ReactElement;
  onEndReached?: () => void;
}

/** A virtualised list group that scrolls with the cards above it. */
export function GroupedList<Item extends { id: string }>({
  items,
  header,
  renderRow,
  ...scrollProps
}: GroupedListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ item, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListGroupCell>
      )}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  header: { gap: spacing.cardGap, paddingBottom: spacing.sm },
});
