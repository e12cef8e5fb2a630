import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import { parseDecimalInput } from '../../../utils/parseDecimalInput';
import type { LoadType } from '../../movement/movement';
import { convertIncrement } from '../../progression/prescription';
import { formatWeightValue } from '../../weight/formatWeight';
import type { WeightUnit } from '../../weight/weight';
import type { ExerciseSettings } from '../exercise';
import { createExerciseSettingsSchema } from '../exerciseValidation';

/** `default` follows the unit in the preferences. */
export type UnitChoice = WeightUnit | 'default';

/** The settings as typed text. */
export interface ExerciseFormValues extends Record<
  Exclude<keyof ExerciseSettings, 'unit'>,
  string
> {
  unit: UnitChoice;
}

export function resolveUnit(choice: UnitChoice, defaultUnit: WeightUnit): WeightUnit {
  return choice === 'default' ? defaultUnit : choice;
}

export function buildExerciseFormValues(
  settings: ExerciseSettings,
  defaultUnit: WeightUnit,
  unitChoice: UnitChoice = settings.unit ?? 'default',
): ExerciseFormValues {
  const unit = resolveUnit(unitChoice, defaultUnit);
  return {
    setCount: String(settings.setCount),
    repMin: String(settings.repMin),
    repMax: String(settings.repMax),
    startingWeight: settings.startingWeight ? formatWeightValue(settings.startingWeight, unit) : '',
    increment: convertIncrement(settings.increment, unit).value,
    restSec: String(settings.restSec),
    unit: unitChoice,
  };
}

/** Returns NaN for text that is not a decimal, which the settings schema rejects. */
function parseNumber(text: string): number {
  const input = parseDecimalInput(text);
  return input.status === 'valid' ? Number(input.value) : NaN;
}

export function createExerciseFormSchema(
  loadType: LoadType,
  defaultUnit: WeightUnit,
): z.ZodType<ExerciseSettings, ExerciseFormValues> {
  function parseValues(values: ExerciseFormValues): ExerciseSettings {
    const unit = resolveUnit(values.unit, defaultUnit);
    return {
      setCount: parseNumber(values.setCount),
      repMin: parseNumber(values.repMin),
      repMax: parseNumber(values.repMax),
      startingWeight: values.startingWeight.trim() ? { value: values.startingWeight, unit } : null,
      increment: { value: values.increment, unit },
      restSec: parseNumber(values.restSec),
      unit: values.unit === 'default' ? null : values.unit,
    };
  }
  return z
    .custom<ExerciseFormValues>()
    .transform(parseValues)
    .pipe(createExerciseSettingsSchema(loadType));
}

/**
 * Returns the `submitted` settings whose text in `values` was edited. A weight that was only shown
 * in another unit is omitted, because storing its rounded conversion would change it.
 */
export function pickEditedSettings(
  initial: ExerciseSettings,
  values: ExerciseFormValues,
  submitted: ExerciseSettings,
  defaultUnit: WeightUnit,
): Partial<ExerciseSettings> {
  const initialValues = buildExerciseFormValues(initial, defaultUnit, values.unit);
  return pickBy(submitted, (value, name) =>
    name === 'unit' ? value !== initial.unit : values[name] !== initialValues[name],
  );
}
