import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../../components/forms/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { showToast } from '../../../components/states/showToast';
import type { FoodEntry } from '../../../domain/nutrition/food';
import { savedMealFormSchema } from '../../../domain/nutrition/foodForm';
import { extractPortion } from '../../../domain/nutrition/portion';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices } from '../../../hooks/useServices';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { saveMeal } from '../../../store/food/foodThunks';
import { PortionList } from '../components/PortionList';

interface SaveMealSheetProps extends SheetVisibility {
  entries: FoodEntry[];
}

export function SaveMealSheet({ entries, ...sheetProps }: SaveMealSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const saveAction = useSaveAction('inline');
  const form = useForm({ defaultValues: { name: '' }, resolver: zodResolver(savedMealFormSchema) });

  async function submitMeal({ name }: { name: string }): Promise<void> {
    const meal = { id: createId(), name, portions: entries.map(extractPortion) };
    if (await saveAction.runSave(() => dispatch(saveMeal(meal)))) {
      sheetProps.onClose();
      showToast({ message: `Saved ${name} to your meals` });
    }
  }

  return (
    <FormSheet
      title="Save as a meal"
      caption="Next time, log these foods in one go."
      submitLabel="Save meal"
      isDirty={form.formState.isDirty}
      isSaving={saveAction.isSaving}
      error={saveAction.errorMessage}
      onSubmit={form.handleSubmit(submitMeal)}
      {...sheetProps}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Meal name"
        placeholder="Usual breakfast"
      />
      <PortionList portions={entries} />
    </FormSheet>
  );
}
