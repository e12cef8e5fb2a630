import type { ReactElement } from 'react';
import { Button, type ButtonAction } from '../../../components/buttons/Button';
import { Banner } from '../../../components/states/Banner';

interface StepFooterProps extends ButtonAction {
  errorMessage: string | null;
  isDisabled?: boolean;
}

/** A step's main button, under the reason that its last press failed. */
export function StepFooter({ errorMessage, ...buttonProps }: StepFooterProps): ReactElement {
  return (
    <>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <Button {...buttonProps} />
    </>
  );
}
