import type { ReactElement } from 'react';
import { Sheet } from '../../components/sheets/Sheet';
import type { LocalDate } from '../../domain/calendar/localDate';
import type { ExercisePlan } from '../../domain/progression/progression';
import type { ExerciseResult } from '../../domain/statistics/trainingSummary';
import { LastSets } from './components/LastSets';
import { LookAhead } from './components/LookAhead';
import { RuleCard } from './components/RuleCard';
import { TargetActions } from './components/TargetActions';
import { TargetCard } from './components/TargetCard';

interface ExplainedTarget {
  name: string;
  plan: ExercisePlan;
  lastResult: ExerciseResult | null;
  /** The exercise that Change target and Skip ramp apply to. Null makes the sheet read-only. */
  exerciseId: string | null;
}

interface ReasonSheetProps {
  /** Null hides the sheet. */
  target: ExplainedTarget | null;
  /** The date on which the target will be attempted. */
  date: LocalDate;
  onClose: () => void;
}

export function ReasonSheet({ target, date, onClose }: ReasonSheetProps): ReactElement {
  return (
    <Sheet
      isVisible={target !== null}
      overline="Why this target"
      title={target?.name ?? ''}
      onClose={onClose}
      footer={
        target?.exerciseId ? (
          <TargetActions name={target.name} plan={target.plan} exerciseId={target.exerciseId} />
        ) : null
      }
    >
      {target && (
        <>
          <TargetCard plan={target.plan} previousPlan={target.lastResult?.exercise.plan} />
          {target.lastResult && (
            <LastSets result={target.lastResult} unit={target.plan.prescription.unit} />
          )}
          <RuleCard plan={target.plan} />
          <LookAhead plan={target.plan} date={date} />
        </>
      )}
    </Sheet>
  );
}
