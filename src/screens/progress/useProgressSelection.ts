import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useIsWideLayout } from '../../components/layout/useIsWideLayout';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectMovementTrends } from '../../store/progress/progressSelectors';

export interface ItemSelection {
  /** The row to highlight. Undefined while the detail pane is hidden. */
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

interface ProgressSelection {
  movement: ItemSelection;
  session: ItemSelection;
  /** What the detail pane holds, also while it is hidden. */
  detail: { movementId: string | undefined; sessionId: string | undefined };
  /** Returns the detail pane to the latest session. */
  clearSession(): void;
}

/** Selecting an item fills the detail pane on a wide screen, and pushes its screen on a phone. */
export function useProgressSelection(): ProgressSelection {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const [latestTrend] = useAppSelector(selectMovementTrends);
  const [selectedMovementId, setMovementId] = useState<string>();
  const [sessionId, setSessionId] = useState<string>();
  const movementId = selectedMovementId ?? latestTrend?.movement.id;

  // Fixing the default keeps the pane on its session when an edit makes another one the latest.
  if (isWide && sessionId === undefined && latestTrend) {
    setSessionId(latestTrend.latestEntry.id);
  }

  return {
    movement: isWide
      ? { selectedId: movementId, onSelect: setMovementId }
      : {
          selectedId: undefined,
          onSelect: id => navigation.navigate('ExerciseProgress', { movementId: id }),
        },
    session: isWide
      ? { selectedId: sessionId, onSelect: setSessionId }
      : {
          selectedId: undefined,
          onSelect: id => navigation.navigate('SessionDetail', { sessionId: id }),
        },
    detail: { movementId, sessionId },
    clearSession: () => setSessionId(undefined),
  };
}
