import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StatStrip } from '../../../components/cards/StatStrip';
import type { ImportReview } from '../../../domain/import/importReview';
import { formatNumber } from '../../../utils/formatNumber';

interface ImportStatsProps {
  review: ImportReview;
}

export function ImportStats({ review: { newWorkouts, lifts } }: ImportStatsProps): ReactElement {
  return (
    <StatStrip
      stats={[
        { label: 'Workouts', value: formatNumber(newWorkouts.length) },
        { label: 'Sets', value: formatNumber(sumBy(lifts, lift => lift.setCount)) },
        { label: 'Exercises', value: formatNumber(lifts.length) },
      ]}
    />
  );
}
