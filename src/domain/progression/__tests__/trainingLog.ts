import { addDays, toTimestamp } from '../../calendar/localDate';
import type { Equipment, LoadType } from '../../movement/movement';
import { DEFAULT_PREFERENCES } from '../../preferences/preferences';
import type { Exercise } from '../../program/exercise';
import type { SetKind, SetLog } from '../../session/session';
import { buildHistoryEntries } from '../../statistics/movementHistory';
import { summarizeMovement } from '../../statistics/movementSummary';
import type { ExerciseResult } from '../../statistics/trainingSummary';
import type { Weight, WeightUnit } from '../../weight/weight';
import { resolveExercisePlan, type ExercisePlanInput } from '../resolveExercisePlan';

/*
 * Notation: `60x8` is kg × reps, `135lbx8` is in pounds and `-x8` has no weight. `@8` is the RPE,
 * `*3` repeats a set, and `w:`, `d:` and `+:` mark warm-up, drop and added sets. `;` separates
 * sessions. `20d` is the gap before a session or the target, which is otherwise 3 days.
 * `justToday` and `imported` mark a session.
 */

export interface LogOptions {
  loadType?: LoadType;
  equipment?: Equipment;
  increment?: number;
  minWeight?: number;
  repMin?: number;
  repMax?: number;
}

export type TrainingLog = ExercisePlanInput & { exercise: Exercise };

const DEFAULT_GAP = 3;
const SET_PATTERN = /^(?:(.):)?([\d.]+|-)(lb)?x(\d+)(?:@([\d.]+))?(?:\*(\d+))?$/;
const SET_KINDS: Record<string, SetKind> = { w: 'warmup', d: 'drop', '+': 'added' };

export const ASSISTED: LogOptions = { loadType: 'assisted', increment: 5 };
export const BODYWEIGHT: LogOptions = { loadType: 'bodyweight' };
export const TIMED: LogOptions = { loadType: 'timed', repMin: 30, repMax: 60 };

export function buildWeight(value: number | string, unit: WeightUnit = 'kg'): Weight {
  return { value: String(value), unit };
}

function parseSets(token: string, loadType: LoadType): SetLog[] {
  const [, kind = '', weight, unit, reps, rpe, count = 1] = SET_PATTERN.exec(token) ?? [];
  if (!weight) {
    throw new Error(`token must be a set; received ${token}`);
  }
  return Array.from({ length: Number(count) }, (_, index) => ({
    id: `${token}-${index}`,
    kind: SET_KINDS[kind] ?? 'working',
    weight: weight === '-' ? null : buildWeight(weight, unit ? 'lb' : 'kg'),
    reps: loadType === 'timed' ? 0 : Number(reps),
    seconds: loadType === 'timed' ? Number(reps) : null,
    rpe: rpe ? Number(rpe) : null,
    done: true,
  }));
}

function buildResult(
  log: TrainingLog,
  tokens: string[],
  plan = resolveExercisePlan(log),
): ExerciseResult {
  const { loadType } = log.movement;
  const isImported = tokens.includes('imported');
  return {
    id: log.date,
    date: log.date,
    startedAt: toTimestamp(log.date, '18:00'),
    exercise: {
      id: 'performed',
      exerciseId: isImported ? null : log.exercise.id,
      movementId: 'movement',
      name: 'Bench Press',
      loadType,
      plan: isImported ? null : plan,
      restSec: 90,
      pairId: null,
      isJustToday: tokens.includes('justToday'),
      note: '',
      sets: tokens
        .filter(token => token.includes('x'))
        .flatMap(token => parseSets(token, loadType)),
    },
  };
}

function appendSession(previousLog: TrainingLog, session: string): TrainingLog {
  const gap = Number(/(\d+)d\b/.exec(session)?.[1] ?? DEFAULT_GAP);
  const log = { ...previousLog, date: addDays(previousLog.date, gap - DEFAULT_GAP) };
  const result = buildResult(log, session.split(' '));
  const entry = buildHistoryEntries({ ...result, exercises: [result.exercise] }).get('movement');
  if (!entry) {
    return log;
  }
  const history = [...(log.movementSummary?.recentEntries ?? []), entry];
  const movementSummary = summarizeMovement(history) ?? undefined;
  return { ...log, result, movementSummary, date: addDays(log.date, DEFAULT_GAP) };
}

export function appendSessions(log: TrainingLog, sessions: string): TrainingLog {
  return sessions.split(';').reduce(appendSession, log);
}

/** Builds the engine's input for an exercise whose target was `start` before `sessions`. */
export function buildLog(start: string, sessions = '', options: LogOptions = {}): TrainingLog {
  const { loadType = 'external', equipment = 'barbell', repMin = 8, repMax = 12 } = options;
  const bar = { barWeight: String(options.minWeight ?? 20), plates: [] };
  const log: TrainingLog = {
    exercise: {
      id: 'exercise',
      updatedAt: 0,
      movementId: 'movement',
      setCount: 3,
      repMin,
      repMax,
      startingWeight: null,
      increment: buildWeight(options.increment ?? 2.5),
      unit: null,
      restSec: 90,
      override: null,
    },
    movement: { loadType, equipment },
    preferences: { units: 'kg', barbell: { ...DEFAULT_PREFERENCES.barbell, kg: bar } },
    result: null,
    movementSummary: undefined,
    date: '2027-01-11',
  };
  const [startSet] = parseSets(start, 'external');
  if (startSet?.weight) {
    // A result without sets passes its stored state on unchanged.
    const plan = resolveExercisePlan(log);
    const lastDone = addDays(log.date, -DEFAULT_GAP);
    const state = {
      ...plan.state,
      workingWeight: startSet.weight,
      targetReps: startSet.reps,
      lastDone,
    };
    log.result = buildResult({ ...log, date: lastDone }, [], { ...plan, state });
    log.preferences.units = startSet.weight.unit;
  }
  return appendSessions(log, sessions);
}

export function editExercise(log: TrainingLog, changes: Partial<Exercise>): TrainingLog {
  return { ...log, exercise: { ...log.exercise, ...changes } };
}

export function switchUnits(log: TrainingLog, units: WeightUnit): TrainingLog {
  return { ...log, preferences: { ...log.preferences, units } };
}

/** Resolves the next target and writes it in the notation. */
export function resolveTarget(log: TrainingLog): string {
  const { weight, reps } = resolveExercisePlan(log).target;
  return `${weight?.value ?? '-'}${weight?.unit === 'lb' ? 'lb' : ''}x${reps}`;
}
