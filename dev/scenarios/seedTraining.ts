import {
  countDaysBetween,
  getWeekday,
  listDates,
  toTimestamp,
} from '../../src/domain/calendar/localDate';
import type { Movement } from '../../src/domain/movement/movement';
import { createPlannedSession } from '../../src/domain/session/createSession';
import type { TrainingContext } from '../../src/domain/session/plannedExercise';
import type { Session } from '../../src/domain/session/session';
import { collections } from '../../src/storage/records/collections';
import { savePreferences } from '../../src/storage/records/preferencesRepository';
import { saveRecords } from '../../src/storage/records/writeRecords';
import { selectTrainingContext } from '../../src/store/log/logSelectors';
import { buildSampleProgram } from './sampleProgram';
import type { SeedContext } from './SeedContext';
import { performSession } from './simulateLifter';

const ACCESSORY_COUNT = 41;
const ACCESSORY_BLOCK_DAYS = 75;
const CURRENT_PLAN_DAYS = 365;

/** Gives an old session's last exercise another movement, so that a long history has 60 of them. */
function rotateAccessory(session: Session, daysAgo: number, accessories: Movement[]): Session {
  const movement = accessories[Math.floor(daysAgo / ACCESSORY_BLOCK_DAYS) % ACCESSORY_COUNT];
  const exercise = session.exercises.at(-1);
  if (daysAgo <= CURRENT_PLAN_DAYS || !movement || exercise?.loadType !== 'external') {
    return session;
  }
  const { id: movementId, name } = movement;
  const accessory = { ...exercise, exerciseId: null, plan: null, movementId, name };
  return { ...session, exercises: [...session.exercises.slice(0, -1), accessory] };
}

/** Saves the sample program and every workout that it schedules before `endDate`. */
export async function seedTraining(seed: SeedContext): Promise<void> {
  const { database, startDate, endDate, today, getRandom } = seed;
  const { createId } = seed.services;
  const { program, exercises } = buildSampleProgram(startDate, today, createId);
  const context: TrainingContext = {
    ...selectTrainingContext(seed.getState()),
    exercises: new Map(exercises.map(exercise => [exercise.id, exercise])),
    summary: { exerciseResults: {}, movements: {} },
  };
  const plannedIds = new Set(exercises.map(exercise => exercise.movementId));
  const accessories = [...context.movements.values()].filter(
    (movement, index) =>
      index % 2 === 0 && movement.loadType === 'external' && !plannedIds.has(movement.id),
  );

  const sessions: Session[] = [];
  listDates(startDate, countDaysBetween(startDate, endDate)).forEach((date, dayIndex) => {
    const day = program.days.find(({ weekday }) => weekday === getWeekday(date));
    if (!day) {
      return;
    }
    const options = { now: toTimestamp(date, '18:00'), scheduledFor: date, createId };
    const session = performSession(
      createPlannedSession(context, day, options),
      dayIndex,
      getRandom,
    );
    for (const exercise of session.exercises) {
      const result = { id: session.id, date, startedAt: session.startedAt, exercise };
      context.summary.exerciseResults[exercise.exerciseId ?? ''] = result;
    }
    sessions.push(rotateAccessory(session, countDaysBetween(date, today), accessories));
  });

  await database.transact(async transaction => {
    await savePreferences(transaction, { gymDays: program.days.map(day => day.weekday) });
    await saveRecords(transaction, collections.exercises, exercises);
    await saveRecords(transaction, collections.programs, [program]);
    await saveRecords(transaction, collections.sessions, sessions);
  });
}
