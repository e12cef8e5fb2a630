import { compact, upperFirst } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StateMessage } from '../../../components/states/StateMessage';
import { parseBarcode } from '../../../domain/nutrition/foodId';
import {
  getLastPortion,
  listItemPortions,
  searchFoodLibrary,
  type FoodLibrary,
  type LibraryItem,
} from '../../../domain/nutrition/foodLibrary';
import { spacing } from '../../../theme';
import { ActionRow } from '../components/ActionRow';
import { GroupedList, type GroupedRow, type RowGroup } from '../components/GroupedList';
import { DatabaseStatus } from './DatabaseStatus';
import { listItemGroups } from './libraryCategories';
import { LibraryItemRow } from './LibraryItemRow';
import type { AddFoodState } from './useAddFoodScreen';

interface FoodResultsProps extends Pick<
  AddFoodState,
  'slot' | 'isOnline' | 'search' | 'category' | 'addedEntries' | 'sheets' | 'openItem' | 'addItem'
> {
  library: FoodLibrary;
}

/** Leaves the database's group in view under the offline matches. */
const COLLAPSED_MATCH_COUNT = 5;

/** The selected category, or the matches of the query. */
export function FoodResults({
  library,
  slot,
  isOnline,
  search,
  category,
  addedEntries,
  sheets,
  openItem,
  addItem,
}: FoodResultsProps): ReactElement {
  const [expandedQuery, setExpandedQuery] = useState<string>();
  const query = search.query.trim();
  const isExpanded = query === expandedQuery;
  const isTextQuery = parseBarcode(query) === null;
  const newFoodName = isTextQuery ? upperFirst(query) : '';
  const addedFoodIds = new Set(addedEntries.map(entry => entry.foodId));
  const newFoodRow = {
    key: 'create',
    content: (
      <ActionRow
        icon={Plus}
        label="Create a food"
        onPress={() => sheets.customFood.open({ name: newFoodName })}
      />
    ),
  };

  function createRows(items: readonly LibraryItem[], isSearchResult = false): GroupedRow[] {
    return items.map(item => ({
      key: 'portions' in item ? item.id : item.foodId,
      content: (
        <LibraryItemRow
          item={item}
          isAdded={listItemPortions(item).every(portion => addedFoodIds.has(portion.foodId))}
          onOpen={() => openItem(item, isSearchResult)}
          onAdd={() => addItem(item)}
        />
      ),
    }));
  }

  function createMatchGroup(): RowGroup | null {
    const matches = searchFoodLibrary(library, query);
    const rows = createRows(
      isExpanded || !isOnline ? matches : matches.slice(0, COLLAPSED_MATCH_COUNT),
    );
    if (rows.length < matches.length) {
      const label = `Show ${matches.length - rows.length} more`;
      rows.push({
        key: 'more',
        content: (
          <ActionRow icon={ChevronDown} label={label} onPress={() => setExpandedQuery(query)} />
        ),
      });
    }
    return rows.length > 0 ? { title: 'Your foods and basics', rows } : null;
  }

  function createDatabaseGroup(): RowGroup | null {
    const foods = search.state.status === 'completed' ? search.state.foods : [];
    const portions = foods.map(food => getLastPortion(food, library.recents));
    const footer = <DatabaseStatus search={search} />;
    return isOnline || foods.length > 0
      ? { title: 'Open Food Facts', rows: createRows(portions, isTextQuery), footer }
      : null;
  }

  if (query === '' && category === 'savedMeals' && library.savedMeals.length === 0) {
    return (
      <StateMessage
        icon={Utensils}
        title="No saved meals"
        message="Open the options of a logged meal and choose “Save as a meal”."
      />
    );
  }
  const leadingRows = category === 'customFoods' ? [newFoodRow] : [];
  const groups =
    query === ''
      ? listItemGroups(library, category, slot.meal).map(({ items, ...header }) => ({
          ...header,
          rows: [...leadingRows, ...createRows(items)],
        }))
      : compact([
          createMatchGroup(),
          createDatabaseGroup(),
          { title: 'Not listed', rows: [newFoodRow] },
        ]);
  return (
    <GroupedList
      groups={groups}
      scrollResetKey={`${category}:${query}`}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});
