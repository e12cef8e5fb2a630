import { differenceBy, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { listDayEntries, type DayEntry } from '../../../domain/program/dayEntries';
import { groupDayExercises } from '../../../domain/program/dayGroups';
import {
  ensureDay,
  findDay,
  removeMovement,
  updateDay,
  type ProgramEdit,
} from '../../../domain/program/editing/programEdits';
import { sortByWeekday, type ProgramDay } from '../../../domain/program/program';
import type { ProgramRecords } from '../../../domain/program/programOutline';
import { nameSchema } from '../../../domain/program/programValidation';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useSaveAction, type SaveAction } from '../../../hooks/useSaveAction';
import { selectMovementLibrary, selectPreferences } from '../../../store/log/logSelectors';
import { editProgram } from '../../../store/plan/programThunks';

/** A day of a program with the edits that have not been saved. */
export interface DayDraft extends Pick<SaveAction, 'isSaving' | 'errorMessage'> {
  records: ProgramRecords;
  day: ProgramDay;
  otherDays: ProgramDay[];
  /** Single exercises and pairs, in order. */
  groups: DayEntry[][];
  isNew: boolean;
  isDirty: boolean;
  nameError: string | undefined;
  applyEdit(edit: ProgramEdit): void;
  applyDayEdit(edit: (day: ProgramDay) => ProgramDay): void;
  discardEdits(): void;
  /** Resolves whether the day was valid and saved. */
  saveDay(): Promise<boolean>;
}

interface PendingEdits {
  dayId: string;
  edits: ProgramEdit[];
  result: ProgramRecords;
}

/** Edits the day `dayId` of `stored`, or a new day if the program has none with that id. */
export function useDayDraft(
  stored: ProgramRecords | undefined,
  dayId: string | undefined,
): DayDraft | null {
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectMovementLibrary);
  const { gymDays } = useAppSelector(selectPreferences);
  const { runSave, isSaving, errorMessage, clearError } = useSaveAction('inline');
  const [pending, setPending] = useState<PendingEdits | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  if (!stored || !dayId) {
    return null;
  }

  const addDay: ProgramEdit = records => ensureDay(records, dayId, gymDays);
  const initial: PendingEdits = { dayId, edits: [addDay], result: addDay(stored) };
  const resolveEdits = (state: PendingEdits | null): PendingEdits =>
    state?.dayId === dayId ? state : initial;
  const { edits, result: records } = resolveEdits(pending);
  const day = findDay(records, dayId);
  if (!day) {
    return null;
  }
  const name = nameSchema.safeParse(day.name);

  const applyEdit = (edit: ProgramEdit): void =>
    setPending(state => {
      const current = resolveEdits(state);
      const result = edit(current.result);
      return isEqual(result, initial.result)
        ? null
        : { dayId, edits: [...current.edits, edit], result };
    });

  const discardEdits = (): void => {
    setPending(null);
    setWasSubmitted(false);
    clearError();
  };

  const saveDay = async (): Promise<boolean> => {
    setWasSubmitted(true);
    if (!name.success) {
      return false;
    }
    const trimName: ProgramEdit = edited =>
      updateDay(edited, dayId, editedDay => ({ ...editedDay, name: name.data }));
    // A custom movement can be deleted from its page after an edit has added it.
    const deletedMovementIds = differenceBy(records.exercises, stored.exercises, ({ id }) => id)
      .map(({ movementId }) => movementId)
      .filter(movementId => !library.has(movementId));
    const removeDeleted: ProgramEdit = edited => deletedMovementIds.reduce(removeMovement, edited);
    return runSave(async () => {
      await dispatch(editProgram(stored.program.id, [...edits, trimName, removeDeleted]));
      discardEdits();
    });
  };

  return {
    records,
    day,
    otherDays: sortByWeekday(records.program.days).filter(other => other !== day),
    groups: groupDayExercises(day)
      .map(group => listDayEntries(group, records.exercises, library))
      .filter(group => group.length > 0),
    isNew: !findDay(stored, dayId),
    isDirty: pending?.dayId === dayId,
    nameError: wasSubmitted ? name.error?.issues[0]?.message : undefined,
    isSaving,
    errorMessage,
    applyEdit,
    applyDayEdit: edit => applyEdit(edited => updateDay(edited, dayId, edit)),
    discardEdits,
    saveDay,
  };
}
