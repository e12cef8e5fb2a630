import { useState } from 'react';
import type { ProgramRecords } from '../../domain/program/programOutline';

interface DaySelection {
  programId: string | undefined;
  dayId: string | undefined;
  /** Distinguishes a deleted day from a new one, since the program lists neither. */
  wasStored: boolean;
}

/** Holds the id of a stored or new day, until that day is deleted or `records` is another program. */
export function useDaySelection(
  records: ProgramRecords | undefined,
  initialDayId?: string,
): [dayId: string | undefined, selectDay: (dayId: string | undefined) => void] {
  const programId = records?.program.id;
  const [selection, setSelection] = useState<DaySelection>({
    programId,
    dayId: initialDayId,
    wasStored: false,
  });
  const isStored = records?.program.days.some(day => day.id === selection.dayId);
  if (isStored && !selection.wasStored) {
    setSelection({ ...selection, wasStored: true });
  }
  const isValid = selection.programId === programId && (isStored || !selection.wasStored);
  return [
    isValid ? selection.dayId : undefined,
    dayId => setSelection({ programId, dayId, wasStored: false }),
  ];
}
