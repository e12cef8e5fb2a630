import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroupCell } from '../../../components/lists/ListGroupCell';
import { StateMessage } from '../../../components/states/StateMessage';
import { SectionHeader } from '../../../components/text/SectionHeader';
import type { Movement } from '../../../domain/movement/movement';
import {
  EMPTY_MOVEMENT_FILTER,
  type MovementFilter,
  type MovementSection,
} from '../../../domain/movement/movementSections';
import { spacing } from '../../../theme';
import {
  useMovementList,
  type MovementListItem,
  type MovementListOptions,
} from '../useMovementList';
import { MovementFilters } from './MovementFilters';

interface MovementBrowserProps extends MovementListOptions {
  /** An icon button at the end of the search row. */
  action?: ReactNode;
  renderRow: (movement: Movement) => ReactElement;
  /** Receives the search text that matched nothing. */
  onCreate: (name: string) => void;
}

const SECTION_TITLES: Record<MovementSection['kind'], string> = {
  similar: 'Same muscles',
  recent: 'Recent',
  all: 'A to Z',
  results: 'Results',
  archived: 'Archived',
};

export function MovementBrowser({
  action,
  renderRow,
  onCreate,
  ...listOptions
}: MovementBrowserProps): ReactElement {
  const [filter, setFilter] = useState(EMPTY_MOVEMENT_FILTER);
  const listRef = useRef<FlashListRef<MovementListItem>>(null);
  const items = useMovementList(filter, listOptions);

  function changeFilter(changes: Partial<MovementFilter>): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderItem({ item }: { item: MovementListItem }): ReactElement {
    return item.type === 'header' ? (
      <SectionHeader
        title={SECTION_TITLES[item.section.kind]}
        caption={String(item.section.movements.length)}
        style={styles.header}
      />
    ) : (
      <ListGroupCell isFirst={item.isFirst} isLast={item.isLast}>
        {renderRow(item.movement)}
      </ListGroupCell>
    );
  }

  const emptyState = (
    <StateMessage
      icon={SearchX}
      title="No exercise matches"
      message="Try fewer words or another filter, or add it as your own."
      action={{ label: 'Create it', icon: Plus, onPress: () => onCreate(filter.query.trim()) }}
    />
  );

  return (
    <View style={styles.fill}>
      <MovementFilters filter={filter} action={action} onChange={changeFilter} />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingBottom: spacing.sm },
  content: { paddingBottom: spacing.lg },
});
