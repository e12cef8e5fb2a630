import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { DiscardChangesSheetProps } from '../components/sheets/DiscardChangesSheet';
import { waitForSheetDismissal } from '../components/sheets/modalQueue';

export interface UnsavedChangesGuard {
  /** Spread on a `DiscardChangesSheet`. */
  sheetProps: DiscardChangesSheetProps;
  /** Runs `action`, after asking if there are unsaved changes. */
  confirmDiscard(action: () => void): void;
  /** Goes back without asking, such as after a save. */
  leaveScreen(): void;
}

/** While `isDirty`, asks before the screen is left by a button, Android's back or the iOS swipe. */
export function useUnsavedChangesGuard(isDirty: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [pending, setPending] = useState<{ action: () => void } | null>(null);
  const isLeaving = useRef(false);

  function confirmDiscard(action: () => void): void {
    if (isDirty) {
      setPending({ action });
    } else {
      action();
    }
  }

  usePreventRemove(isDirty, ({ data }) => {
    const removeScreen = (): void => navigation.dispatch(data.action);
    if (isLeaving.current) {
      removeScreen();
    } else {
      confirmDiscard(() => waitForSheetDismissal().then(removeScreen));
    }
  });

  return {
    sheetProps: {
      isVisible: pending !== null,
      onClose: () => setPending(null),
      onConfirm: () => {
        setPending(null);
        pending?.action();
      },
    },
    confirmDiscard,
    leaveScreen: () => {
      isLeaving.current = true;
      navigation.goBack();
    },
  };
}
