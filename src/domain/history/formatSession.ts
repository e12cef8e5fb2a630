import { millisecondsInSecond } from 'date-fns/constants';
import { compact } from 'es-toolkit';
import { formatDuration } from '../../utils/formatDuration';
import { formatCount } from '../../utils/formatNumber';
import type { Session } from '../session/session';
import type { SessionDigest } from '../statistics/sessionDigest';
import { formatVolume } from '../weight/formatWeight';
import type { WeightUnit } from '../weight/weight';

/** Formats `52 min`. Returns null when the duration is unknown. */
export function formatSessionDuration({
  startedAt,
  endedAt,
}: Pick<Session, 'startedAt' | 'endedAt'>): string | null {
  return endedAt === null ? null : formatDuration((endedAt - startedAt) / millisecondsInSecond);
}

/** Formats `52 min · 18 sets · 6,879 kg`, without an unknown duration or a zero volume. */
export function formatSessionTotals(session: SessionDigest, unit: WeightUnit): string {
  return compact([
    formatSessionDuration(session),
    formatCount(session.setCount, 'set'),
    session.volume > 0 && formatVolume(session.volume, unit),
  ]).join(' · ');
}
