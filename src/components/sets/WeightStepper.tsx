import { useState, type ReactElement } from 'react';
import { stepWeight } from '../../domain/session/setInput';
import { formatWeight, formatWeightValue } from '../../domain/weight/formatWeight';
import { MAX_WEIGHT, type Weight } from '../../domain/weight/weight';
import { parseWeightInput } from '../../domain/weight/weightInput';
import { Stepper } from '../forms/Stepper';
import { KeypadSheet } from '../sheets/KeypadSheet';

interface WeightStepperProps {
  label: string;
  weight: Weight | null;
  /** Its unit is the one that `weight` is shown and typed in. */
  step: Weight;
  error?: string | null;
  onChange: (weight: Weight) => void;
}

export function WeightStepper({
  label,
  weight,
  step,
  error,
  onChange,
}: WeightStepperProps): ReactElement {
  const [isKeypadVisible, setIsKeypadVisible] = useState(false);
  const { unit } = step;
  const valueText = weight ? formatWeightValue(weight, unit) : '';

  function submitText(text: string): string | null {
    const input = parseWeightInput(text, unit);
    if (input.status !== 'valid') {
      return input.message;
    }
    // Confirming a converted value must not replace the weight that was entered in the other unit.
    if (text !== valueText) {
      onChange(input.weight);
    }
    return null;
  }

  return (
    <>
      <Stepper
        label={label}
        caption={`Steps of ${formatWeight(step)}`}
        value={valueText || '–'}
        unit={unit}
        error={error}
        canDecrement={Number(valueText) > 0}
        canIncrement={Number(valueText) < MAX_WEIGHT[unit]}
        onDecrement={() => onChange(stepWeight(weight, step, -1))}
        onIncrement={() => onChange(stepWeight(weight, step, 1))}
        onPressValue={() => setIsKeypadVisible(true)}
      />
      <KeypadSheet
        hasLargeCloseButton
        isVisible={isKeypadVisible}
        title={label}
        unit={unit}
        initialValue={valueText}
        onSubmit={submitText}
        onClose={() => setIsKeypadVisible(false)}
      />
    </>
  );
}
