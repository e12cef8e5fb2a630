import Papa from 'papaparse';
import { toTimeOfDay } from '../calendar/timeOfDay';
import type { MovementLibrary } from '../movement/movementLibrary';
import { compareSessions, type Session } from '../session/session';
import { getSetWeight } from '../statistics/setMeasures';

type Cell = string | number | null;

const HEADER = [
  'Date',
  'Workout Name',
  'Duration (sec)',
  'Exercise Name',
  'Superset',
  'Set Order',
  'Set Type',
  'Weight',
  'Weight Unit',
  'Reps',
  'Seconds',
  'RPE',
  'Notes',
  'Workout Notes',
];

// PapaParse's default pattern misses a formula that follows a space or contains a line break.
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

function listRows(session: Session, library: MovementLibrary): Cell[][] {
  const { date, startedAt, endedAt, exercises } = session;
  const start = `${date} ${toTimeOfDay(startedAt)}`;
  const durationSec = endedAt === null ? null : Math.round((endedAt - startedAt) / 1000);
  return exercises.flatMap(({ id, pairId, movementId, name, note, sets }) => {
    const supersetNumber =
      pairId && exercises.findIndex(exercise => [id, pairId].includes(exercise.id)) + 1;
    return sets.map((set, index) => [
      start,
      session.name,
      durationSec,
      library.get(movementId)?.name ?? name,
      supersetNumber,
      index + 1,
      set.kind,
      ...(set.weight && getSetWeight(set) > 0 ? [set.weight.value, set.weight.unit] : [null, null]),
      set.seconds === null ? set.reps : null,
      set.seconds,
      set.rpe,
      index === 0 ? note : null,
      index === 0 && id === exercises[0]?.id ? session.note : null,
    ]);
  });
}

/** Writes one row per set, oldest first. Text that could run as a formula gets an apostrophe. */
export function serializeSetsCsv(sessions: Session[], library: MovementLibrary): string {
  const rows = [...sessions].sort(compareSessions).flatMap(session => listRows(session, library));
  // Excel decodes a CSV as UTF-8 only when it starts with a byte order mark.
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse([HEADER, ...rows], { escapeFormulae: FORMULA_PATTERN })
  );
}

/** Removes the apostrophe that `serializeSetsCsv` added to `cell`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}
