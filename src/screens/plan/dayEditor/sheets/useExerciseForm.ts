import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import type { DayEntry } from '../../../../domain/program/dayEntries';
import {
  buildExerciseFormValues,
  createExerciseFormSchema,
  type ExerciseFormValues,
  type UnitChoice,
} from '../../../../domain/program/editing/exerciseForm';
import {
  replaceExercise,
  setExerciseSettings,
} from '../../../../domain/program/editing/programEdits';
import type { ExerciseSettings } from '../../../../domain/program/exercise';
import { listExerciseIds } from '../../../../domain/program/program';
import type { WeightUnit } from '../../../../domain/weight/weight';
import { useAppSelector } from '../../../../hooks/storeHooks';
import { useServices } from '../../../../hooks/useServices';
import { selectPrograms, selectUnits } from '../../../../store/log/logSelectors';
import { selectIsExerciseTrained } from '../../../../store/plan/planSelectors';
import type { DayDraft } from '../useDayDraft';

interface ExerciseForm {
  control: Control<ExerciseFormValues, unknown, ExerciseSettings>;
  defaultUnit: WeightUnit;
  unitChoice: UnitChoice;
  isDirty: boolean;
  isTrained: boolean;
  /** The other days and programs that list the exercise. */
  sharedNames: string[];
  staysShared: boolean;
  setStaysShared(staysShared: boolean): void;
  changeUnit(choice: UnitChoice): void;
  submit(): void;
}

const WEIGHT_FIELDS = ['startingWeight', 'increment'] as const;

export function useExerciseForm(
  { records, day, otherDays, applyEdit }: DayDraft,
  { exercise, movement }: DayEntry,
  onApplied: () => void,
): ExerciseForm {
  const { createId } = useServices();
  const defaultUnit = useAppSelector(selectUnits);
  const programs = useAppSelector(selectPrograms);
  const isTrained = useAppSelector(state => selectIsExerciseTrained(state, exercise));
  const [staysShared, setStaysShared] = useState(true);
  const form = useForm<ExerciseFormValues, unknown, ExerciseSettings>({
    resolver: zodResolver(createExerciseFormSchema(movement.loadType, defaultUnit)),
    defaultValues: buildExerciseFormValues(exercise, defaultUnit),
  });
  const { isDirty, dirtyFields } = form.formState;
  const unitChoice = useWatch({ control: form.control, name: 'unit' });

  /** Converts the stored weights. A number that the lifter typed stays as typed. */
  function changeUnit(choice: UnitChoice): void {
    const previousValues = buildExerciseFormValues(exercise, defaultUnit, unitChoice);
    const nextValues = buildExerciseFormValues(exercise, defaultUnit, choice);
    for (const name of WEIGHT_FIELDS) {
      if (form.getValues(name) === previousValues[name]) {
        form.resetField(name, { defaultValue: nextValues[name] });
      }
    }
    form.setValue('unit', choice, { shouldDirty: true });
  }

  function applySettings(settings: ExerciseSettings): void {
    if (!staysShared) {
      // An old starting weight would take precedence over the weight reached since.
      const isOutdated = isTrained && !dirtyFields.startingWeight;
      const startingWeight = isOutdated ? null : settings.startingWeight;
      const copy = {
        ...settings,
        id: createId(),
        movementId: movement.id,
        startingWeight,
        override: null,
      };
      applyEdit(edited => replaceExercise(edited, day.id, exercise.id, copy));
    } else if (isDirty) {
      applyEdit(edited => setExerciseSettings(edited, exercise.id, settings));
    }
    onApplied();
  }

  const sharingDays = otherDays.filter(other => other.exerciseIds.includes(exercise.id));
  const sharingPrograms = programs.filter(
    program => program.id !== records.program.id && listExerciseIds(program).includes(exercise.id),
  );
  return {
    control: form.control,
    defaultUnit,
    unitChoice,
    isDirty: isDirty || !staysShared,
    isTrained,
    sharedNames: [...sharingDays, ...sharingPrograms].map(({ name }) => name),
    staysShared,
    setStaysShared,
    changeUnit,
    submit: () => form.handleSubmit(applySettings)(),
  };
}
