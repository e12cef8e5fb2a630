import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps, ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { quantityUnitSchema } from '../../../domain/nutrition/food';
import {
  createFoodFormValues,
  foodFormSchema,
  type FoodDetails,
} from '../../../domain/nutrition/foodForm';
import { MACROS, NUTRIENT_LABELS } from '../../../domain/nutrition/nutrients';
import { sizes } from '../../../theme';
import { FieldRow } from './FieldRow';

interface FoodFormSheetProps extends Omit<
  ComponentProps<typeof FormSheet>,
  'isDirty' | 'onSubmit'
> {
  initialFood: Partial<FoodDetails>;
  /** Shows the brand and the serving size, which a quick add does without. */
  hasServingFields?: boolean;
  onSubmit: (food: FoodDetails) => void;
}

const UNIT_OPTIONS = quantityUnitSchema.options.map(value => ({ value, label: value }));

export function FoodFormSheet({
  initialFood,
  hasServingFields,
  onSubmit,
  children,
  ...sheetProps
}: FoodFormSheetProps): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: createFoodFormValues(initialFood),
    resolver: zodResolver(foodFormSchema),
  });
  const { field: unitField } = useController({ control, name: 'servingUnit' });

  return (
    <FormSheet
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(food => onSubmit(food))}
      {...sheetProps}
    >
      <FormTextField control={control} name="name" label="Name" selectTextOnFocus />
      {hasServingFields && (
        <>
          <FormTextField control={control} name="brand" label="Brand" placeholder="Optional" />
          <SectionHeader title="One serving" />
          <FormTextField
            control={control}
            name="servingLabel"
            label="Serving name"
            placeholder="Optional, such as 1 bowl"
          />
          <FieldRow>
            <FormTextField
              control={control}
              name="servingAmount"
              label="Serving size"
              unit={unitField.value}
              placeholder="Optional"
              inputMode="decimal"
            />
            <SegmentedControl
              label="Serving unit"
              options={UNIT_OPTIONS}
              value={unitField.value}
              onChange={unitField.onChange}
              style={styles.unit}
            />
          </FieldRow>
        </>
      )}
      <FormTextField
        control={control}
        name="kcal"
        autoFocus={!hasServingFields && initialFood.kcal === undefined}
        label="Calories"
        unit="kcal"
        inputMode="decimal"
      />
      <FieldRow>
        {MACROS.map(macro => (
          <FormTextField
            key={macro}
            control={control}
            name={macro}
            label={NUTRIENT_LABELS[macro]}
            unit="g"
            inputMode="decimal"
          />
        ))}
      </FieldRow>
      {children}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  unit: { minHeight: sizes.listRow },
});
