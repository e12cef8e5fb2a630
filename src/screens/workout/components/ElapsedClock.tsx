import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '../../../components/text/AppText';
import { formatClock } from '../../../utils/formatDuration';
import { useElapsedSec } from '../hooks/workoutClocks';

interface ElapsedClockProps extends Pick<AppTextProps, 'variant' | 'color'> {
  startedAt: number;
}

/** A component of its own, so that a tick renders nothing but this text. */
export function ElapsedClock({ startedAt, ...textProps }: ElapsedClockProps): ReactElement {
  return (
    <AppText role="timer" {...textProps}>
      {formatClock(useElapsedSec(startedAt), { padMinutes: true })}
    </AppText>
  );
}
