import { z } from 'zod';
import { formatTopSet } from '../../src/domain/statistics/personalRecords';
import { escapeControlCharacters, formatTable } from '../formatTable';
import { buildHistories } from '../TrainingLog';
import { filterByDate, listSchema, selectPage } from './filters';
import { findMovement } from './findMovement';
import { toEstimateNumber, toVolumeNumber, toWeightNumber } from './measures';
import type { Query } from './Query';

const inputSchema = listSchema.extend({
  name: z
    .string()
    .trim()
    .min(1)
    .max(200)
    .describe('The name of the exercise, or a unique part of it'),
});

export const exerciseQuery: Query<typeof inputSchema> = {
  command: 'exercise',
  toolName: 'get_exercise_history',
  description:
    'List the top set, estimated 1RM and volume of one exercise per workout, newest first. Reps are seconds for a timed exercise.',
  inputSchema,
  run(log, input) {
    const unit = log.preferences.units;
    const { id, name, loadType } = findMovement(log, input.name);
    const entries = (buildHistories(filterByDate(log.sessions, input))[id] ?? [])
      .filter(entry => entry.setCount > 0)
      .reverse();
    const history = selectPage(entries, input).map(entry => ({
      date: entry.date,
      setCount: entry.setCount,
      totalReps: entry.totalReps,
      topSet: formatTopSet(entry, loadType, unit),
      topWeight: toWeightNumber(entry.topWeight, unit),
      topReps: entry.topReps,
      estimatedOneRepMax: entry.oneRepMax && toEstimateNumber(entry.oneRepMax, unit),
      volume: toVolumeNumber(entry.volume, unit),
    }));

    function formatText(): string {
      const table = formatTable(
        ['Date', 'Sets', 'Top set', `Est. 1RM (${unit})`, `Volume (${unit})`],
        history.map(row => [
          row.date,
          row.setCount,
          row.topSet,
          row.estimatedOneRepMax,
          row.volume,
        ]),
        entries.length,
      );
      return `${escapeControlCharacters(name)}\n\n${table}`;
    }
    return { data: { name, loadType, unit, totalCount: entries.length, history }, formatText };
  },
};
