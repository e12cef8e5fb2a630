import { omit, uniqBy } from 'es-toolkit';
import { WEEKDAYS } from '../../../domain/calendar/localDate';
import type { ContextPart } from '../../../domain/planner/contextParts';
import { listPlannedDays, type PlannedDay } from '../../../domain/planner/plannedDays';
import type { TrainingState } from '../../../domain/planner/resolveDraft';
import {
  hasStallReset,
  listMissedDates,
  MIN_STALL_FAIL_STREAK,
} from '../../../domain/planner/setbacks';
import type { PlannedExercise } from '../../../domain/session/plannedExercise';
import type { Session } from '../../../domain/session/session';
import type { SessionDigest } from '../../../domain/statistics/sessionDigest';
import type { ApiSchemas } from '../../api/apiClient';
import { buildLifts } from './buildLifts';

export type PlannerContext = ApiSchemas['TrainingContext'];

interface PlannerContextInput extends TrainingState {
  /** The latest completed sessions, newest first. */
  sessions: readonly Session[];
  sessionDigests: readonly SessionDigest[];
  isAdjustment: boolean;
  excludedParts: readonly ContextPart[];
}

function buildPlanDay({
  weekday,
  name,
  exercises,
  pairs,
}: PlannedDay): ApiSchemas['CurrentPlanDay'] {
  return {
    weekday,
    name,
    exercises: exercises.map(({ exercise, movement, plan }) => {
      const { loadType, setCount, repMin, repMax, unit, increment } = plan.prescription;
      const pairIndex = pairs.findIndex(pair => pair.includes(exercise.id));
      return {
        movementName: movement.name,
        muscleGroup: movement.muscleGroup,
        equipment: movement.equipment,
        loadType,
        setCount,
        repMin,
        repMax,
        unit,
        increment,
        restSec: exercise.restSec,
        pairLabel: pairIndex < 0 ? null : String.fromCharCode('A'.charCodeAt(0) + pairIndex),
      };
    }),
  };
}

function listStalls(
  exercises: readonly PlannedExercise[],
  sessions: readonly Session[],
): ApiSchemas['Stall'][] {
  return exercises
    .map(planned => ({
      movementName: planned.movement.name,
      failStreak: planned.plan.state.failStreak,
      wasReset: hasStallReset(planned, sessions),
    }))
    .filter(({ failStreak, wasReset }) => failStreak >= MIN_STALL_FAIL_STREAK || wasReset);
}

/** Copies named fields only, so that notes, ids and anything added to a record later stay on the phone. */
export function buildPlannerContext(input: PlannerContextInput): PlannerContext {
  const { context, activeProgram, today, sessions, excludedParts } = input;
  const { units, goal, experience, gymDays, equipment } = context.preferences;
  const days = listPlannedDays(context, activeProgram, today);
  const exercises = uniqBy(
    days.flatMap(day => day.exercises),
    ({ exercise }) => exercise.id,
  );
  const parts = {
    profile: { goal, experience },
    schedule: { weekdays: WEEKDAYS.filter(weekday => gymDays.includes(weekday)) },
    equipment,
    lifts: buildLifts(context, exercises, sessions),
  };
  const plannerContext: PlannerContext = {
    unit: units,
    ...omit(
      parts,
      excludedParts.filter(part => part !== 'setbacks'),
    ),
  };
  if (input.isAdjustment && activeProgram) {
    const hasSetbacks = !excludedParts.includes('setbacks');
    const schedule = { program: activeProgram, sessions: input.sessionDigests };
    plannerContext.currentPlan = {
      name: activeProgram.name,
      days: days.map(buildPlanDay),
      stalls: hasSetbacks ? listStalls(exercises, sessions) : [],
      missedDays: hasSetbacks ? listMissedDates(schedule, today) : [],
    };
  }
  return plannerContext;
}
