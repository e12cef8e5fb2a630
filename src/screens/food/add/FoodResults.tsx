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
  searchFoodLibrary,
  type FoodLibrary,
  type LibraryItem,
} from '../../../domain/nutrition/foodLibrary';
import { spacing } from '../../../theme';
import { ActionRow } from '../components/ActionRow';
import { GroupedList, type GroupedRow, type RowGroup } from '../components/GroupedList';
import { DatabaseStatus } from './DatabaseStatus';
import { CATEGORY_TEXTS } from './libraryCategories';
import { LibraryItemRow } from './LibraryItemRow';
import type { AddFoodState } from './useAddFoodScreen';

interface FoodResultsProps extends Pick<
  AddFoodState,
  'isOnline' | 'search' | 'category' | 'sheets' | 'openItem' | 'addItem'
> {
  library: FoodLibrary;
}

/** Leaves the database's group in view under the offline matches. */
const COLLAPSED_MATCH_COUNT = 5;

/** The selected category, or the matches of the query. Remount it when either changes. */
export function FoodResults({
  library,
  isOnline,
  search,
  category,
  sheets,
  openItem,
  addItem,
}: FoodResultsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const query = search.query.trim();
  const isTextQuery = parseBarcode(query) === null;
  const newFoodName = isTextQuery ? upperFirst(query) : '';
  const createFoodRow = {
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
        content: <ActionRow icon={ChevronDown} label={label} onPress={() => setIsExpanded(true)} />,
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

  const { title, emptyState } = CATEGORY_TEXTS[category];
  if (query === '' && library[category].length === 0 && emptyState) {
    return <StateMessage icon={Utensils} {...emptyState} />;
  }
  const leadingRows = category === 'customFoods' ? [createFoodRow] : [];
  const groups =
    query === ''
      ? [{ title, rows: [...leadingRows, ...createRows(library[category])] }]
      : compact([
          createMatchGroup(),
          createDatabaseGroup(),
          { title: 'Not listed', rows: [createFoodRow] },
        ]);
  return <GroupedList groups={groups} contentContainerStyle={styles.content} />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});
