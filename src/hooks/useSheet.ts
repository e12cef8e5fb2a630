import { useId, useState } from 'react';

export interface SheetVisibility {
  isVisible: boolean;
  onClose: () => void;
}

export interface SheetController<T> {
  /** The argument of the latest `open`. It outlives `onClose`, so the sheet can slide out. */
  value: T | undefined;
  /** Changes on each `open`. As the sheet's `key`, it resets the form inside. */
  key: string;
  props: SheetVisibility;
  open(value: T): void;
}

export function useSheet<T = void>(): SheetController<T> {
  const id = useId();
  const [state, setState] = useState<{ value?: T; openCount: number; isVisible: boolean }>({
    openCount: 0,
    isVisible: false,
  });
  return {
    value: state.value,
    key: `${id}${state.openCount}`,
    props: {
      isVisible: state.isVisible,
      onClose: () => setState(current => ({ ...current, isVisible: false })),
    },
    open: value =>
      setState(({ openCount }) => ({ value, openCount: openCount + 1, isVisible: true })),
  };
}
