import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import type { DayEntry } from '../../../../domain/program/dayEntries';
import {
  buildExerciseFormValues,
  createExerciseFormSchema,
  pickEditedSettings,
  type ExerciseFormValues,
  type UnitChoice,
} from '../../../../domain/program/editing/exerciseForm';
import {
  replaceExercise,
  replaceProgramExercise,
  setExerciseSettings,
} from '../../../../domain/program/editing/programEdits';
import type { ExerciseSettings } from '../../../../domain/program/exercise';
import type { WeightUnit } from '../../../../domain/weight/weight';
import { useAppSelector } from '../../../../hooks/storeHooks';
import { useServices } from '../../../../hooks/useServices';
import { selectUnits } from '../../../../store/log/logSelectors';
import { selectIsExerciseTrained } from '../../../../store/plan/planSelectors';
import type { DayDraft } from '../useDayDraft';

interface ExerciseForm {
  control: Control<ExerciseFormValues, unknown, ExerciseSettings>;
  defaultUnit: WeightUnit;
  unitChoice: UnitChoice;
  isDirty: boolean;
  isTrained: boolean;
  /** The other days that list the exercise. */
  sharedDayNames: string[];
  staysShared: boolean;
  setStaysShared(staysShared: boolean): void;
  changeUnit(choice: UnitChoice): void;
  submitForm(): void;
}

const WEIGHT_FIELDS = ['startingWeight', 'increment'] as const;

export function useExerciseForm(
  { day, otherDays, applyEdit }: DayDraft,
  { exercise, movement }: DayEntry,
  onApplied: () => void,
): ExerciseForm {
  const { createId } = useServices();
  const defaultUnit = useAppSelector(selectUnits);
  const isTrained = useAppSelector(state => selectIsExerciseTrained(state, exercise));
  // The starting weight of a trained exercise is obsolete, so the form omits it.
  const initial = isTrained ? { ...exercise, startingWeight: null } : exercise;
  const [staysShared, setStaysShared] = useState(true);
  const form = useForm<ExerciseFormValues, unknown, ExerciseSettings>({
    resolver: zodResolver(createExerciseFormSchema(movement.loadType, defaultUnit)),
    defaultValues: buildExerciseFormValues(initial, defaultUnit),
  });
  const unitChoice = useWatch({ control: form.control, name: 'unit' });

  /** Converts the stored weights. A number that the lifter typed stays as typed. */
  function changeUnit(choice: UnitChoice): void {
    const previousValues = buildExerciseFormValues(initial, defaultUnit, unitChoice);
    const nextValues = buildExerciseFormValues(initial, defaultUnit, choice);
    for (const name of WEIGHT_FIELDS) {
      if (form.getValues(name) === previousValues[name]) {
        form.resetField(name, { defaultValue: nextValues[name] });
      }
    }
    form.setValue('unit', choice, { shouldDirty: true });
  }

  function applySettings(settings: ExerciseSettings): void {
    const changes = pickEditedSettings(initial, form.getValues(), settings, defaultUnit);
    const copy = { ...initial, ...changes, id: createId(), override: null };
    if (!staysShared) {
      applyEdit(edited => replaceExercise(edited, day.id, exercise.id, copy));
    } else if (changes.startingWeight && (isTrained || exercise.override)) {
      // Only an exercise without progression state reads its starting weight.
      applyEdit(edited => replaceProgramExercise(edited, exercise.id, copy));
    } else {
      applyEdit(edited => setExerciseSettings(edited, exercise.id, changes));
    }
    onApplied();
  }

  const sharingDays = otherDays.filter(other => other.exerciseIds.includes(exercise.id));
  return {
    control: form.control,
    defaultUnit,
    unitChoice,
    isDirty: form.formState.isDirty || !staysShared,
    isTrained,
    sharedDayNames: sharingDays.map(({ name }) => name),
    staysShared,
    setStaysShared,
    changeUnit,
    submitForm: () => form.handleSubmit(applySettings)(),
  };
}
