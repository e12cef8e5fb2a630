import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { SegmentedControl } from '../../../../components/forms/SegmentedControl';
import { useIsNarrowLayout } from '../../../../components/layout/useIsNarrowLayout';
import { ListGroup } from '../../../../components/lists/ListGroup';
import { SwitchRow } from '../../../../components/lists/SwitchRow';
import { FormSheet } from '../../../../components/sheets/FormSheet';
import { AppText } from '../../../../components/text/AppText';
import { SectionHeader } from '../../../../components/text/SectionHeader';
import type { LoadType } from '../../../../domain/movement/movement';
import type { DayEntry } from '../../../../domain/program/dayEntries';
import { resolveUnit } from '../../../../domain/program/editing/exerciseForm';
import { spacing } from '../../../../theme';
import type { DraftSheetProps } from './DraftSheetProps';
import { useExerciseForm } from './useExerciseForm';

interface ExerciseFormSheetProps extends DraftSheetProps {
  entry: DayEntry;
}

const WEIGHT_TITLES: Record<LoadType, string> = {
  external: 'Weight',
  bodyweight: 'Added weight',
  assisted: 'Assistance',
  timed: 'Added weight',
};

export function ExerciseFormSheet({
  draft,
  entry,
  ...sheetProps
}: ExerciseFormSheetProps): ReactElement {
  const form = useExerciseForm(draft, entry, sheetProps.onClose);
  const isNarrow = useIsNarrowLayout();
  const { name, loadType } = entry.movement;
  const repNoun = loadType === 'timed' ? 'seconds' : 'reps';
  const countField = {
    control: form.control,
    inputMode: 'numeric',
    enterKeyHint: 'done',
    selectTextOnFocus: true,
    onSubmitEditing: form.submitForm,
    style: styles.field,
  } as const;
  const unit = resolveUnit(form.unitChoice, form.defaultUnit);
  const weightField = {
    ...countField,
    inputMode: 'decimal',
    unit,
    style: !isNarrow && styles.field,
  } as const;

  return (
    <FormSheet
      title={name}
      submitLabel="Done"
      isDirty={form.isDirty}
      onSubmit={form.submitForm}
      {...sheetProps}
    >
      <View style={styles.row}>
        <FormTextField name="setCount" label="Sets" {...countField} />
        <FormTextField name="restSec" label="Rest" unit="sec" {...countField} />
      </View>
      <View style={styles.row}>
        <FormTextField name="repMin" label={`Min ${repNoun}`} {...countField} />
        <FormTextField
          name="repMax"
          dependentName="repMin"
          label={`Max ${repNoun}`}
          {...countField}
        />
      </View>
      <SectionHeader title={WEIGHT_TITLES[loadType]} />
      <SegmentedControl
        label="Unit"
        options={[
          { value: 'default', label: `Default (${form.defaultUnit})` },
          { value: 'kg', label: 'kg' },
          { value: 'lb', label: 'lb' },
        ]}
        value={form.unitChoice}
        onChange={form.changeUnit}
      />
      <View style={[styles.row, isNarrow && styles.stacked]}>
        <FormTextField
          name="startingWeight"
          label="Starting weight"
          placeholder="Optional"
          {...weightField}
        />
        <FormTextField name="increment" label="Increment" {...weightField} />
      </View>
      <AppText variant="footnote">
        {form.isTrained
          ? 'Your workouts now set the weight. Enter a starting weight only to begin again from it.'
          : 'With no starting weight, you begin from your history or choose one on the first set.'}
      </AppText>
      {form.sharedDayNames.length > 0 && (
        <ListGroup variant="raised">
          <SwitchRow
            label={`Shared with ${form.sharedDayNames.join(', ')}`}
            caption="Same settings and targets. Turn off to give this day its own."
            value={form.staysShared}
            onChange={form.setStaysShared}
          />
        </ListGroup>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.cardGap },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  field: { flex: 1 },
});
