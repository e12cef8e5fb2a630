import { sumBy, uniq } from 'es-toolkit';
import { getSessionTotals } from '../../src/domain/statistics/sessionDigest';
import { formatRows, formatTable } from '../formatTable';
import { dateRangeSchema, filterByDate } from './filters';
import { toVolumeNumber } from './measures';
import type { Query } from './Query';

const MAX_LISTED_SKIPPED_ROWS = 50;

export const summaryQuery: Query<typeof dateRangeSchema> = {
  command: 'summary',
  toolName: 'get_summary',
  description:
    'Count the workouts, sets, reps and volume. Set and rep counts include warm-ups; volume does not.',
  inputSchema: dateRangeSchema,
  run(log, input) {
    const unit = log.preferences.units;
    const sessions = filterByDate(log.sessions, input);
    const exercises = sessions.flatMap(session => session.exercises);
    const sets = exercises.flatMap(exercise => exercise.sets);
    const repSets = sets.filter(set => set.reps > 0);
    const volume = sumBy(sessions, session => getSessionTotals(session).volume);
    const data = {
      source: log.source,
      unit,
      workoutCount: sessions.length,
      movementCount: uniq(exercises.map(exercise => exercise.movementId)).length,
      repSetCount: repSets.length,
      warmupSetCount: repSets.filter(set => set.kind === 'warmup').length,
      timedSetCount: sets.filter(set => set.seconds).length,
      totalReps: sumBy(repSets, set => set.reps),
      totalVolume: toVolumeNumber(volume, unit),
      firstDate: sessions[0]?.date ?? null,
      lastDate: sessions.at(-1)?.date ?? null,
      skippedRowCount: log.skippedRows.length,
      skippedRows: log.skippedRows.slice(0, MAX_LISTED_SKIPPED_ROWS),
    };

    function formatText(): string {
      const totals = formatRows([
        ['Source', data.source],
        ['Workouts', data.workoutCount],
        ['First workout', data.firstDate],
        ['Last workout', data.lastDate],
        ['Exercises', data.movementCount],
        ['Sets with reps', data.repSetCount],
        ['Of which warm-up', data.warmupSetCount],
        ['Timed sets', data.timedSetCount],
        ['Reps', data.totalReps],
        [`Volume (${unit})`, data.totalVolume],
        ['Skipped rows', data.skippedRowCount],
      ]);
      const skippedRows = data.skippedRows.map(row => [row.lineNumber, row.cause]);
      return skippedRows.length > 0
        ? `${totals}\n\n${formatTable(['Line', 'Cause'], skippedRows, data.skippedRowCount)}`
        : totals;
    }
    return { data, formatText };
  },
};
