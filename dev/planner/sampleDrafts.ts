import { getCatalogMovement } from '../../src/data/movements/catalog';
import type { DraftExercise, PlanDraft } from '../../src/domain/planner/planDraft';
import { getDefaultExerciseSettings } from '../../src/domain/program/exerciseDefaults';
import type { WeightUnit } from '../../src/domain/weight/weight';
import type { ApiSchemas } from '../../src/services/api/apiClient';

const SAMPLE_DAYS = [
  {
    weekday: 1,
    name: 'Full Body A',
    movementIds: ['back-squat', 'bench-press', 'barbell-row', 'dumbbell-curl', 'triceps-pushdown'],
  },
  {
    weekday: 3,
    name: 'Full Body B',
    movementIds: ['deadlift', 'overhead-press', 'lat-pulldown', 'plank'],
  },
  {
    weekday: 5,
    name: 'Full Body C',
    movementIds: ['leg-press', 'incline-dumbbell-press', 'pull-up', 'lateral-raise'],
  },
];
const PAIRED_MOVEMENT_IDS = ['dumbbell-curl', 'triceps-pushdown'];

export function buildSampleExercise(movementId: string, unit: WeightUnit): DraftExercise {
  const movement = getCatalogMovement(movementId);
  const settings = getDefaultExerciseSettings(movement, 'muscle', unit);
  return {
    ...settings,
    movementName: movement.name,
    muscleGroup: movement.muscleGroup ?? 'core',
    equipment: movement.equipment,
    loadType: movement.loadType,
    unit,
    increment: settings.increment.value,
    pairLabel: PAIRED_MOVEMENT_IDS.includes(movementId) ? 'A' : null,
    startingWeight: null,
  };
}

/** Changes the first lift's sets and rest, and swaps the first day's last lift if it is unpaired. */
function buildAdjustment(plan: ApiSchemas['CurrentPlan'], unit: WeightUnit): PlanDraft {
  const days = plan.days
    .filter(day => day.exercises.length > 0)
    .map(day => ({
      ...day,
      exercises: day.exercises.map((exercise): DraftExercise => ({
        ...exercise,
        muscleGroup: exercise.muscleGroup ?? 'core',
        startingWeight: null,
      })),
    }));
  const exercises = days[0]?.exercises ?? [];
  Object.assign(exercises[0] ?? {}, { setCount: 4, restSec: 150 });
  if (exercises.length > 1 && exercises.at(-1)?.pairLabel === null) {
    exercises.pop();
  }
  exercises.push(buildSampleExercise('face-pull', unit));
  return {
    name: plan.name,
    rationale: `${exercises[0]?.movementName} gets a fourth set and a longer rest to keep it moving. Face pulls balance the extra work. Everything else stays.`,
    days,
  };
}

/** Returns a fixed plan, or a fixed change to the context's current plan. */
export function buildSampleDraft({ unit, currentPlan }: ApiSchemas['TrainingContext']): PlanDraft {
  if (currentPlan) {
    return buildAdjustment(currentPlan, unit);
  }
  return {
    name: 'Three-Day Full Body',
    rationale:
      'Three full-body days train each muscle often, with a rest day between them. The big lift comes first, while you are fresh.',
    days: SAMPLE_DAYS.map(({ movementIds, ...day }) => ({
      ...day,
      exercises: movementIds.map(movementId => buildSampleExercise(movementId, unit)),
    })),
  };
}
