import type { SessionExercise } from '../../src/domain/session/session';
import { getSessionTotals } from '../../src/domain/statistics/sessionDigest';
import { convertWeight } from '../../src/domain/weight/convertWeight';
import { formatDuration } from '../../src/utils/formatDuration';
import { formatTable } from '../formatTable';
import type { TrainingLog } from '../TrainingLog';
import { filterByDate, listSchema, selectPage } from './filters';
import { toVolumeNumber } from './measures';
import type { Query } from './Query';

function describeExercise(
  exercise: SessionExercise,
  { library, preferences }: TrainingLog,
): object {
  return {
    name: library.get(exercise.movementId)?.name ?? exercise.name,
    loadType: exercise.loadType,
    note: exercise.note,
    sets: exercise.sets.map(({ kind, weight, reps, seconds, rpe }) => ({
      kind,
      weight: weight && Number(convertWeight(weight, preferences.units).value),
      reps,
      seconds,
      rpe,
    })),
  };
}

export const sessionsQuery: Query<typeof listSchema> = {
  command: 'sessions',
  toolName: 'list_sessions',
  description: 'List the completed workouts, newest first. The JSON holds every set.',
  inputSchema: listSchema,
  run(log, input) {
    const unit = log.preferences.units;
    const matches = filterByDate(log.sessions, input).reverse();
    const sessions = selectPage(matches, input).map(session => {
      const { date, name, note, startedAt, endedAt } = session;
      const { setCount, volume } = getSessionTotals(session);
      return {
        date,
        name,
        durationSec: endedAt === null ? null : Math.round((endedAt - startedAt) / 1000),
        setCount,
        volume: toVolumeNumber(volume, unit),
        note,
        exercises: session.exercises.map(exercise => describeExercise(exercise, log)),
      };
    });
    return {
      data: { unit, totalCount: matches.length, sessions },
      formatText: () =>
        formatTable(
          ['Date', 'Workout', 'Time', 'Exercises', 'Sets', `Volume (${unit})`],
          sessions.map(({ date, name, durationSec, exercises, setCount, volume }) => [
            date,
            name,
            durationSec === null ? null : formatDuration(durationSec),
            exercises.length,
            setCount,
            volume,
          ]),
          matches.length,
        ),
    };
  },
};
