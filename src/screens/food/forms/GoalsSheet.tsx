import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormTextField } from '../../../components/forms/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { AppText } from '../../../components/text/AppText';
import {
  calculateMacroKcal,
  createGoalsFormSchema,
  createGoalsFormValues,
} from '../../../domain/nutrition/goalsForm';
import { MACROS, NUTRIENT_LABELS, type NutritionGoals } from '../../../domain/nutrition/nutrients';
import { formatKcal } from '../../../domain/nutrition/portion';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { selectNutritionGoals, selectWaterUnit } from '../../../store/food/foodSelectors';
import { updatePreferences } from '../../../store/log/logThunks';
import { FieldRow } from './FieldRow';

export function GoalsSheet(sheetProps: SheetVisibility): ReactElement {
  const dispatch = useAppDispatch();
  const goals = useAppSelector(selectNutritionGoals);
  const waterUnit = useAppSelector(selectWaterUnit);
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const { control, formState, handleSubmit } = useForm({
    defaultValues: createGoalsFormValues(goals, waterUnit),
    resolver: zodResolver(createGoalsFormSchema(waterUnit)),
  });
  const { isDirty, dirtyFields } = formState;
  const macroKcal = calculateMacroKcal(useWatch({ control }));
  const fieldProps = { control, inputMode: 'decimal', selectTextOnFocus: true } as const;

  async function saveGoals(typedGoals: NutritionGoals): Promise<void> {
    // An unedited field may be rounded to fluid ounces, or older than a synced goal.
    const nutritionGoals = {
      ...goals,
      ...pickBy(typedGoals, (_goal, name) => name in dirtyFields),
    };
    if (await runSave(() => dispatch(updatePreferences({ nutritionGoals })))) {
      sheetProps.onClose();
    }
  }

  return (
    <FormSheet
      title="Nutrition goals"
      caption="Leave a field empty for no goal."
      submitLabel="Save goals"
      isDirty={isDirty}
      isSaving={isSaving}
      error={errorMessage}
      onSubmit={handleSubmit(saveGoals)}
      {...sheetProps}
    >
      <FormTextField name="kcal" label="Calories" unit="kcal" {...fieldProps} />
      <FieldRow>
        {MACROS.map(macro => (
          <FormTextField
            key={macro}
            name={macro}
            label={NUTRIENT_LABELS[macro]}
            unit="g"
            {...fieldProps}
          />
        ))}
      </FieldRow>
      {macroKcal !== null && (
        <AppText variant="footnote">{`These macros add up to ${formatKcal(macroKcal)}.`}</AppText>
      )}
      <FormTextField name="waterMl" label="Water" unit={waterUnit.label} {...fieldProps} />
    </FormSheet>
  );
}
