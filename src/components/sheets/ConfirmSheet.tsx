import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { Button } from '../buttons/Button';
import { FieldError } from '../forms/FieldError';
import { AppText } from '../text/AppText';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetContent';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'isScrollable'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string | null;
  /** The sheet stays open until the caller hides it, so that a failure can be shown in `error`. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        variant="tertiary"
        label={cancelLabel}
        isDisabled={isBusy}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      <AppText color={colors.textSecondary}>{message}</AppText>
      {children}
      <FieldError message={error} />
    </Sheet>
  );
}
