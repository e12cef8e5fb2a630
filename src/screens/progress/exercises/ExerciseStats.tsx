import type { ReactElement } from 'react';
import { StatStrip } from '../../../components/cards/StatStrip';
import { formatSignedNumber } from '../../../domain/statistics/metrics';
import {
  formatRecordValue,
  type PersonalRecord,
  type RecordKind,
} from '../../../domain/statistics/personalRecords';
import { TIME_RANGE_LABELS, type TimeRange } from '../../../domain/statistics/timeRange';
import type { WeightUnit } from '../../../domain/weight/weight';
import { formatNumber } from '../../../utils/formatNumber';

interface ExerciseStatsProps {
  records: readonly PersonalRecord[];
  sessionCount: number;
  range: TimeRange;
  percentChange: number | null;
  unit: WeightUnit;
}

const HEADLINE_COUNT = 2;
const HEADLINE_LABELS: Array<[RecordKind, string]> = [
  ['oneRepMax', 'Best 1RM'],
  ['mostReps', 'Most reps'],
  ['heaviestWeight', 'Top set'],
  ['leastAssistance', 'Least help'],
  ['longestTime', 'Longest'],
];

export function ExerciseStats({
  records,
  sessionCount,
  range,
  percentChange,
  unit,
}: ExerciseStatsProps): ReactElement {
  const recordStats = HEADLINE_LABELS.flatMap(([kind, label]) =>
    records
      .filter(record => record.kind === kind)
      .map(record => ({ label, value: formatRecordValue(record, unit) })),
  );
  const headlineStats = [...recordStats, { label: 'Sessions', value: formatNumber(sessionCount) }];
  const change =
    percentChange === null
      ? { value: '–' }
      : { value: formatSignedNumber(percentChange), unit: '%' };
  return (
    <StatStrip
      stats={[
        ...headlineStats.slice(0, HEADLINE_COUNT),
        { label: TIME_RANGE_LABELS[range], ...change },
      ]}
    />
  );
}
