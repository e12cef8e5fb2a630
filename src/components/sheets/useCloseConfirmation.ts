import { useState } from 'react';
import type { DiscardChangesSheetProps } from './DiscardChangesSheet';

interface CloseConfirmation {
  requestClose(): void;
  /** Spread on a `DiscardChangesSheet` among the children of the sheet that closes. */
  discardSheetProps: DiscardChangesSheetProps;
}

/** While `isDirty`, asks before calling a sheet's `onClose`. */
export function useCloseConfirmation(isDirty: boolean, onClose: () => void): CloseConfirmation {
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    requestClose: () => (isDirty ? setIsConfirming(true) : onClose()),
    discardSheetProps: {
      isVisible: isConfirming,
      onClose: () => setIsConfirming(false),
      onConfirm: () => {
        setIsConfirming(false);
        onClose();
      },
    },
  };
}
