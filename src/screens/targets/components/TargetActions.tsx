import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { FieldError } from '../../../components/forms/FieldError';
import { buildSkipRampOverride } from '../../../domain/progression/overrides';
import type { ExercisePlan } from '../../../domain/progression/progression';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices } from '../../../hooks/useServices';
import { saveTargetOverride } from '../../../store/schedule/scheduleThunks';
import { colors } from '../../../theme';

interface TargetActionsProps {
  name: string;
  plan: ExercisePlan;
  exerciseId: string;
}

export function TargetActions({ plan, exerciseId }: TargetActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { save, errorMessage } = useSaveAction('inline');
  return (
    <>
      <FieldError message={errorMessage} />
      {plan.state.rampStep !== null && (
        <Button
          variant="secondary"
          color={colors.warmup}
          label="Skip ramp"
          onPress={() =>
            save(() =>
              dispatch(saveTargetOverride(exerciseId, buildSkipRampOverride(plan, clock.now()))),
            )
          }
        />
      )}
    </>
  );
}
