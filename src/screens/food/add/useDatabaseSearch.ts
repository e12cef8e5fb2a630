import { useState } from 'react';
import { useAppDispatch } from '../../../hooks/storeHooks';
import type { FoodSearchResult } from '../../../services/food/FoodSearch';
import { searchFoodDatabase } from '../../../store/food/searchFoodDatabase';

export type DatabaseSearchState = FoodSearchResult | { status: 'idle' } | { status: 'searching' };

export interface DatabaseSearch {
  query: string;
  state: DatabaseSearchState;
  /** Discards the last result and any reply that is still on its way. */
  changeQuery(query: string): void;
  submitQuery(): void;
}

/** Searches on submit only, because the database forbids search-as-you-type. */
export function useDatabaseSearch(isOnline: boolean): DatabaseSearch {
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const [state, setState] = useState<DatabaseSearchState>({ status: 'idle' });

  return {
    query,
    state,
    changeQuery(nextQuery) {
      setQuery(nextQuery);
      setState({ status: 'idle' });
    },
    submitQuery() {
      if (!isOnline || query.trim() === '' || state.status === 'searching') {
        return;
      }
      const pendingState: DatabaseSearchState = { status: 'searching' };
      setState(pendingState);
      void dispatch(searchFoodDatabase(query.trim())).then(result => {
        // Each search has its own state object, so a late reply finds that it was replaced.
        setState(currentState => (currentState === pendingState ? result : currentState));
      });
    },
  };
}
