import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { LoadType } from '../../domain/movement/movement';
import { SECONDS_INCREMENT } from '../../domain/progression/constants';
import { getMaxAmount, parseAmountInput } from '../../domain/session/setInput';
import { Stepper } from '../forms/Stepper';
import { KeypadSheet } from '../sheets/KeypadSheet';

interface AmountStepperProps {
  /** Seconds for a timed movement, and otherwise reps. */
  amount: number;
  target?: number;
  loadType: LoadType;
  onChange: (amount: number) => void;
}

const TIME_FIELD = { label: 'Time', unit: 's', step: SECONDS_INCREMENT };
const REPS_FIELD = { label: 'Reps', unit: undefined, step: 1 };

export function AmountStepper({
  amount,
  target,
  loadType,
  onChange,
}: AmountStepperProps): ReactElement {
  const [isKeypadVisible, setIsKeypadVisible] = useState(false);
  const { label, unit, step } = loadType === 'timed' ? TIME_FIELD : REPS_FIELD;
  const maxAmount = getMaxAmount(loadType);

  function submitText(text: string): string | null {
    const input = parseAmountInput(text, loadType);
    if (input.status === 'invalid') {
      return input.message;
    }
    onChange(input.amount);
    return null;
  }

  return (
    <>
      <Stepper
        label={label}
        caption={target === undefined ? undefined : `Target ${target}`}
        value={amount}
        unit={unit}
        canDecrement={amount > 0}
        canIncrement={amount < maxAmount}
        onDecrement={() => onChange(Math.max(amount - step, 0))}
        onIncrement={() => onChange(clamp(amount + step, maxAmount))}
        onPressValue={() => setIsKeypadVisible(true)}
      />
      <KeypadSheet
        hasLargeCloseButton
        allowsDecimal={false}
        isVisible={isKeypadVisible}
        title={label}
        unit={unit}
        initialValue={String(amount)}
        onSubmit={submitText}
        onClose={() => setIsKeypadVisible(false)}
      />
    </>
  );
}
