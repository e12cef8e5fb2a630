import { sortBy } from 'es-toolkit';
import {
  formatRecordValue,
  listCurrentRecords,
  listRecords,
  RECORD_LABELS,
  type PersonalRecord,
} from '../../src/domain/statistics/personalRecords';
import type { WeightUnit } from '../../src/domain/weight/weight';
import { formatTable } from '../formatTable';
import { buildHistories } from '../TrainingLog';
import { filterByDate, listSchema, selectPage } from './filters';
import { toEstimateNumber, toVolumeNumber, toWeightNumber } from './measures';
import type { Query } from './Query';

function getMeasure(
  { kind, value }: PersonalRecord,
  unit: WeightUnit,
): { value: number; unit: string } {
  switch (kind) {
    case 'mostReps':
      return { value, unit: 'reps' };
    case 'longestTime':
      return { value, unit: 's' };
    case 'setVolume':
      return { value: toVolumeNumber(value, unit), unit };
    case 'oneRepMax':
      return { value: toEstimateNumber(value, unit), unit };
    default:
      return { value: toWeightNumber(value, unit), unit };
  }
}

export const recordsQuery: Query<typeof listSchema> = {
  command: 'records',
  toolName: 'list_records',
  description:
    'List the personal records of each exercise, most trained first. With dates, the bests within them.',
  inputSchema: listSchema,
  run(log, input) {
    const unit = log.preferences.units;
    const histories = Object.entries(buildHistories(filterByDate(log.sessions, input)));
    const matches = sortBy(histories, [([, history]) => -history.length]).flatMap(
      ([movementId, history]) => {
        const movement = log.library.get(movementId);
        const firstEntry = history.find(entry => entry.setCount > 0);
        if (!movement || !firstEntry) {
          return [];
        }
        const { name, loadType } = movement;
        return listCurrentRecords(firstEntry, listRecords(history, loadType), loadType).map(
          record => ({
            exercise: name,
            kind: record.kind,
            ...getMeasure(record, unit),
            text: formatRecordValue(record, unit),
            date: record.entry.date,
          }),
        );
      },
    );
    const records = selectPage(matches, input);
    return {
      data: { totalCount: matches.length, records },
      formatText: () =>
        formatTable(
          ['Exercise', 'Record', 'Value', 'Date'],
          records.map(({ exercise, kind, text, date }) => [
            exercise,
            RECORD_LABELS[kind],
            text,
            date,
          ]),
          matches.length,
        ),
    };
  },
};
