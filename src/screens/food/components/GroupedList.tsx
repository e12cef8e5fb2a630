import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListGroupCell } from '../../../components/lists/ListGroupCell';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { spacing } from '../../../theme';

export interface GroupedRow {
  key: string;
  content: ReactElement;
}

export interface RowGroup {
  title: string;
  caption?: string;
  rows: GroupedRow[];
  /** Drawn under the rows, outside their card. */
  footer?: ReactElement;
}

interface Cell extends GroupedRow {
  type: 'header' | 'row' | 'footer';
}

interface GroupedListProps extends Omit<FlashListProps<Cell>, 'data' | 'renderItem'> {
  groups: RowGroup[];
  /** The list scrolls to its top when this changes. Unlike `key`, it keeps the rows' views. */
  scrollResetKey?: string;
}

function createCells({ title, caption, rows, footer }: RowGroup): Cell[] {
  const header = <SectionHeader title={title} caption={caption} style={styles.header} />;
  const rowCells = rows.map((row, index): Cell => ({
    type: 'row',
    key: `${title}:row:${row.key}`,
    content: (
      <ListGroupCell isFirst={index === 0} isLast={index === rows.length - 1}>
        {row.content}
      </ListGroupCell>
    ),
  }));
  const cells: Cell[] = [{ type: 'header', key: `${title}:header`, content: header }, ...rowCells];
  return footer ? [...cells, { type: 'footer', key: `${title}:footer`, content: footer }] : cells;
}

/** Titled list groups on one FlashList. */
export function GroupedList({
  groups,
  scrollResetKey,
  ...listProps
}: GroupedListProps): ReactElement {
  const listRef = useRef<FlashListRef<Cell>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <FlashList
      ref={listRef}
      data={groups.flatMap(createCells)}
      keyExtractor={cell => cell.key}
      getItemType={cell => cell.type}
      renderItem={({ item }) => item.content}
      // Anchoring to a visible row would scroll a better search result out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
