import type { ReactElement } from 'react';
import type { MovementLibrary } from '../../domain/movement/movementLibrary';
import { sortByWeekday } from '../../domain/program/program';
import type { ProgramOutline } from '../../domain/program/programOutline';
import { OutlineDayCard } from './OutlineDayCard';

interface ProgramOutlinePreviewProps {
  outline: ProgramOutline;
  library: MovementLibrary;
}

/** One card per day, spaced by the screen or sheet that contains it. */
export function ProgramOutlinePreview({
  outline,
  library,
}: ProgramOutlinePreviewProps): ReactElement {
  return (
    <>
      {sortByWeekday(outline.days).map(day => (
        <OutlineDayCard key={day.weekday} day={day} library={library} />
      ))}
    </>
  );
}
