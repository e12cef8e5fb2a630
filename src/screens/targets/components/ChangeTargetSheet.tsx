import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { FieldError } from '../../../components/forms/FieldError';
import { SetFields } from '../../../components/sets/SetFields';
import { Sheet } from '../../../components/sheets/Sheet';
import type { ExercisePlan } from '../../../domain/progression/progression';
import { getTargetErrors, type TargetValues } from '../../../domain/progression/targetValidation';
import type { SetLog } from '../../../domain/session/session';
import { toSetAmount } from '../../../domain/session/setInput';
import { getRepsOrSeconds } from '../../../domain/statistics/setMeasures';

interface ChangeTargetSheetProps {
  isVisible: boolean;
  name: string;
  plan: ExercisePlan;
  error: string | null;
  onSave: (values: TargetValues) => void;
  onClose: () => void;
}

function toEditableSet({ target, prescription }: ExercisePlan): SetLog {
  const amount = toSetAmount(target.reps, prescription.loadType);
  return {
    id: 'target',
    kind: 'working',
    weight: target.weight,
    ...amount,
    rpe: null,
    done: false,
  };
}

export function ChangeTargetSheet({
  isVisible,
  name,
  plan,
  error,
  onSave,
  onClose,
}: ChangeTargetSheetProps): ReactElement {
  const [draft, setDraft] = useState<{ set: SetLog; isSubmitted: boolean } | null>(null);
  if (draft && !isVisible) {
    setDraft(null);
  }
  const set = draft?.set ?? toEditableSet(plan);
  const values = { weight: set.weight, reps: getRepsOrSeconds(set) };
  const errors = getTargetErrors(values, plan.prescription);
  const visibleErrors = draft?.isSubmitted ? errors : null;

  function submitTarget(): void {
    setDraft({ set, isSubmitted: true });
    if (!errors.weight && !errors.reps) {
      onSave(values);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      overline={name}
      title="Change target"
      caption="Progression carries on from what you set."
      footer={<Button label="Save target" onPress={submitTarget} />}
      onClose={onClose}
    >
      <SetFields
        exercise={{ loadType: plan.prescription.loadType, plan }}
        set={set}
        unit={plan.prescription.unit}
        weightError={visibleErrors?.weight ?? null}
        onChange={changes => setDraft({ set: { ...set, ...changes }, isSubmitted: false })}
      />
      <FieldError message={visibleErrors?.reps ?? error} />
    </Sheet>
  );
}
