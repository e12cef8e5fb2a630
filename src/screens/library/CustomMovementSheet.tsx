import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { getDefaultLoadType } from '../../domain/movement/equipment';
import {
  equipmentSchema,
  loadTypeSchema,
  MUSCLE_GROUP_BY_MUSCLE,
  muscleSchema,
  type Equipment,
} from '../../domain/movement/movement';
import {
  EQUIPMENT_LABELS,
  LOAD_TYPE_LABELS,
  MUSCLE_LABELS,
} from '../../domain/movement/movementLabels';
import { getMuscleGroupColor } from '../../theme';
import { ChipField } from './components/ChipField';
import { useCustomMovementForm, type CustomMovementFormOptions } from './useCustomMovementForm';

interface CustomMovementSheetProps extends CustomMovementFormOptions {
  isVisible: boolean;
  /** Set once logged sets or planned rep ranges depend on the load type. */
  isLoadTypeLocked?: boolean;
}

export function CustomMovementSheet({
  isVisible,
  isLoadTypeLocked,
  ...options
}: CustomMovementSheetProps): ReactElement {
  const { form, submitForm, isSaving, errorMessage } = useCustomMovementForm(options);
  const { control } = form;
  const muscles = useController({ control, name: 'primaryMuscles' });
  const equipment = useController({ control, name: 'equipment' }).field;
  const loadType = useController({ control, name: 'loadType' }).field;

  function selectEquipment(selected: Equipment): void {
    if (!isLoadTypeLocked && loadType.value === getDefaultLoadType(equipment.value)) {
      loadType.onChange(getDefaultLoadType(selected));
    }
    equipment.onChange(selected);
  }

  return (
    <FormSheet
      isVisible={isVisible}
      title={options.movement ? 'Edit exercise' : 'New exercise'}
      submitLabel="Save exercise"
      isDirty={form.formState.isDirty}
      isSaving={isSaving}
      error={errorMessage}
      onSubmit={submitForm}
      onClose={options.onClose}
    >
      <FormTextField control={control} name="name" label="Exercise name" autoCapitalize="words" />
      <ChipField
        role="checkbox"
        label="Muscles"
        caption="Main one first"
        options={muscleSchema.options}
        optionLabels={MUSCLE_LABELS}
        selection={muscles.field.value}
        error={muscles.fieldState.error?.message}
        getSelectedColor={muscle => getMuscleGroupColor(MUSCLE_GROUP_BY_MUSCLE[muscle])}
        onPress={muscle => muscles.field.onChange(xor(muscles.field.value, [muscle]))}
      />
      <ChipField
        role="radio"
        label="Equipment"
        options={equipmentSchema.options}
        optionLabels={EQUIPMENT_LABELS}
        selection={[equipment.value]}
        onPress={selectEquipment}
      />
      <ChipField
        role="radio"
        label="Logged as"
        caption={isLoadTypeLocked ? 'Fixed once it’s in use' : undefined}
        options={isLoadTypeLocked ? [loadType.value] : loadTypeSchema.options}
        optionLabels={LOAD_TYPE_LABELS}
        selection={[loadType.value]}
        onPress={loadType.onChange}
      />
      <FormTextField
        control={control}
        name="cue"
        label="Cue (optional)"
        placeholder="What to think about during a rep"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
