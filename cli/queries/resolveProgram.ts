import type { LocalDate } from '../../src/domain/calendar/localDate';
import { buildHistoryOutline } from '../../src/domain/import/plan/buildHistoryOutline';
import { findActiveProgram } from '../../src/domain/program/program';
import { buildProgramRecords, type ProgramRecords } from '../../src/domain/program/programOutline';
import type { TrainingContext } from '../../src/domain/session/plannedExercise';
import type { Session } from '../../src/domain/session/session';
import { hasDoneSet } from '../../src/domain/statistics/movementHistory';
import { summarizeMovement } from '../../src/domain/statistics/movementSummary';
import { buildHistories, createIdGenerator, type TrainingLog } from '../TrainingLog';
import { UsageError } from '../UsageError';

interface ResolvedProgram {
  program: ProgramRecords['program'];
  context: TrainingContext;
  isBuiltFromHistory: boolean;
}

function summarizeSessions(sessions: Session[]): TrainingContext['summary'] {
  const summary: TrainingContext['summary'] = { movements: {}, exerciseResults: {} };
  for (const [movementId, history] of Object.entries(buildHistories(sessions))) {
    const movementSummary = summarizeMovement(history);
    if (movementSummary) {
      summary.movements[movementId] = movementSummary;
    }
  }
  for (const { id, date, startedAt, exercises } of sessions.toReversed()) {
    for (const exercise of exercises.filter(hasDoneSet)) {
      if (exercise.exerciseId) {
        summary.exerciseResults[exercise.exerciseId] ??= { id, date, startedAt, exercise };
      }
    }
  }
  return summary;
}

function buildHistoryProgram(log: TrainingLog, startsOn: LocalDate): ProgramRecords {
  const outline = buildHistoryOutline(log.sessions, log.library, log.preferences);
  if (!outline) {
    throw new UsageError('The log has no active program, and no workouts to build one from.');
  }
  const createId = createIdGenerator();
  return buildProgramRecords(outline, { createId, source: 'manual', active: true, startsOn });
}

/** Returns the active program or, without one, the program that the app offers after an import. */
export function resolveProgram(log: TrainingLog, date: LocalDate): ResolvedProgram {
  const activeProgram = findActiveProgram(log.programs);
  const { program, exercises } = activeProgram
    ? { program: activeProgram, exercises: log.exercises }
    : buildHistoryProgram(log, date);
  const context = {
    preferences: log.preferences,
    exercises: new Map(exercises.map(exercise => [exercise.id, { ...exercise, updatedAt: 0 }])),
    movements: log.library,
    summary: summarizeSessions(log.sessions),
  };
  return { program, context, isBuiltFromHistory: !activeProgram };
}
