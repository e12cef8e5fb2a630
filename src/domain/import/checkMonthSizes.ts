import { groupBy, sumBy } from 'es-toolkit';
import { formatDate } from '../calendar/formatDate';
import { getMonth } from '../calendar/localDate';
import { refuseFile, type ImportedWorkout, type ImportRefusal } from './importedHistory';

/** A month is one stored value, and Android cannot read back a value of about 2 MB. */
const MAX_MONTH_BYTES = 512_000;
const ESTIMATED_BYTES = { workout: 350, exercise: 250, set: 115 };

function estimateByteCount({ note, exercises }: ImportedWorkout): number {
  const exerciseBytes = sumBy(
    exercises,
    ({ notes, sets }) =>
      ESTIMATED_BYTES.exercise + [...notes].join().length + sets.length * ESTIMATED_BYTES.set,
  );
  return ESTIMATED_BYTES.workout + note.length + exerciseBytes;
}

/** Refuses `workouts` when one month of them is too large to store. */
export function checkMonthSizes(workouts: ImportedWorkout[]): ImportRefusal | null {
  const [month] =
    Object.entries(groupBy(workouts, ({ date }) => getMonth(date))).find(
      ([, monthWorkouts]) => sumBy(monthWorkouts, estimateByteCount) > MAX_MONTH_BYTES,
    ) ?? [];
  return month
    ? refuseFile(
        `${formatDate(`${month}-01`, 'monthAndYear')} holds more than fits in one month, which is about 2,500 sets. Check the file’s dates.`,
      )
    : null;
}
