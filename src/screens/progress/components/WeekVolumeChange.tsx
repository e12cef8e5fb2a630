import type { ReactElement } from 'react';
import { TrendLabel } from '../../../components/text/TrendLabel';
import { formatPercentChange, getPercentChange } from '../../../domain/statistics/metrics';
import type { WeekTotals } from '../../../domain/statistics/weeklyTotals';

interface WeekVolumeChangeProps {
  week: WeekTotals;
}

/** An unfinished week is compared with the same weekdays of the week before. */
export function WeekVolumeChange({ week }: WeekVolumeChangeProps): ReactElement | null {
  const change = getPercentChange(week.previous.volume, week.volume);
  if (change === null || week.previous.volume === 0) {
    return null;
  }
  const baseline = week.isCurrent ? 'a week ago' : 'prior week';
  return <TrendLabel change={change} text={`${formatPercentChange(change)} vs ${baseline}`} />;
}
