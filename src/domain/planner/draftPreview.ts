import { comparePlans, createDayChange, type DayChange } from './planChanges';
import type { PlanDraft } from './planDraft';
import { listPlannedDays } from './plannedDays';
import { resolveDraft, type TrainingState } from './resolveDraft';

/** A draft with the targets that accepting it would give. */
export interface DraftPreview {
  name: string;
  rationale: string;
  /** Whether `days` are compared with the active program. */
  isAdjustment: boolean;
  days: DayChange[];
  newMovementNames: string[];
  replacesProgram: boolean;
}

/** Returns null when `draft` breaks a plan rule. */
export function buildDraftPreview(
  draft: PlanDraft,
  training: TrainingState,
  isAdjustment: boolean,
): DraftPreview | null {
  const { context, activeProgram, today } = training;
  let idCount = 0;
  const resolved = resolveDraft(draft, training, () => `preview-${idCount++}`);
  if (!resolved) {
    return null;
  }
  const days = listPlannedDays(resolved.context, resolved.program, today);
  return {
    name: resolved.program.name,
    rationale: draft.rationale,
    isAdjustment,
    days: isAdjustment
      ? comparePlans(days, listPlannedDays(context, activeProgram, today))
      : days.map(day => createDayChange(day, 'unchanged')),
    newMovementNames: resolved.newMovements.flatMap(({ definition }) => definition?.name ?? []),
    replacesProgram: activeProgram !== undefined,
  };
}
