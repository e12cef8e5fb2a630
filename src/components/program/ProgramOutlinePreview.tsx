import type { ReactElement } from 'react';
import { sortByWeekday } from '../../domain/program/program';
import type { ProgramOutline } from '../../domain/program/programOutline';
import { OutlineDayCard, type OutlineDayCardProps } from './OutlineDayCard';

interface ProgramOutlinePreviewProps extends Omit<OutlineDayCardProps, 'day'> {
  outline: ProgramOutline;
}

/** One card per day, spaced by the screen or sheet that contains it. */
export function ProgramOutlinePreview({
  outline,
  ...cardProps
}: ProgramOutlinePreviewProps): ReactElement {
  return (
    <>
      {sortByWeekday(outline.days).map(day => (
        <OutlineDayCard key={day.weekday} day={day} {...cardProps} />
      ))}
    </>
  );
}
