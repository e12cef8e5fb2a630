import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '../../../components/text/AppText';
import { formatClock } from '../../../utils/formatDuration';
import { useElapsedSec } from '../hooks/workoutClocks';

interface ElapsedClockProps extends Pick<AppTextProps, 'variant' | 'color'> {
  startedAt: number;
}

/** Fits `1:02:03` beside the heart rate at 320 points wide and the largest text size. */
const MIN_FONT_SCALE = 0.7;

/** A component of its own, so that a tick renders nothing but this text. */
export function ElapsedClock({ startedAt, ...textProps }: ElapsedClockProps): ReactElement {
  return (
    <AppText
      role="timer"
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={MIN_FONT_SCALE}
      {...textProps}
    >
      {formatClock(useElapsedSec(startedAt), { padMinutes: true })}
    </AppText>
  );
}
