import type { ReactElement } from 'react';
import { StatStrip } from '../../../components/cards/StatStrip';
import type { Session } from '../../../domain/session/session';
import { getSessionTotals } from '../../../domain/statistics/sessionDigest';
import { formatVolume } from '../../../domain/weight/formatWeight';
import { getElapsedSec } from '../../../domain/workout/timers';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectUnits } from '../../../store/log/logSelectors';
import { formatDuration } from '../../../utils/formatDuration';

interface SummaryStatsProps {
  session: Session;
}

export function SummaryStats({ session }: SummaryStatsProps): ReactElement {
  const units = useAppSelector(selectUnits);
  const { volume, setCount } = getSessionTotals(session);
  const durationSec = getElapsedSec(session.startedAt, session.endedAt ?? session.startedAt);
  return (
    <StatStrip
      stats={[
        { label: 'Time', value: formatDuration(durationSec) },
        { label: 'Volume', value: formatVolume(volume, units) },
        { label: 'Sets', value: setCount },
      ]}
    />
  );
}
