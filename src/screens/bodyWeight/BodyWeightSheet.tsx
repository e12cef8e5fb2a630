import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/buttons/Button';
import { FieldError } from '../../components/forms/FieldError';
import { FormTextField } from '../../components/forms/FormTextField';
import { ListGroup } from '../../components/lists/ListGroup';
import { FormSheet } from '../../components/sheets/FormSheet';
import { showToast } from '../../components/states/showToast';
import type { BodyWeight } from '../../domain/bodyWeight/bodyWeight';
import { createBodyWeightFormSchema } from '../../domain/bodyWeight/bodyWeightForm';
import { getMonth } from '../../domain/calendar/localDate';
import { formatWeight, formatWeightValue } from '../../domain/weight/formatWeight';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useSaveAction } from '../../hooks/useSaveAction';
import { selectUnits } from '../../store/log/logSelectors';
import { useGetMonthBodyWeightsQuery } from '../../store/progress/bodyWeightApi';
import {
  deleteBodyWeight,
  restoreBodyWeight,
  saveBodyWeight,
} from '../../store/progress/bodyWeightThunks';
import { colors } from '../../theme';
import { DateRow } from '../progress/components/DateRow';

interface BodyWeightSheetProps {
  isVisible: boolean;
  /** The entry to edit; undefined logs a new one. */
  entry: BodyWeight | undefined;
  latestEntry: BodyWeight | undefined;
  onClose: () => void;
}

export function BodyWeightSheet({
  entry,
  latestEntry,
  ...sheetProps
}: BodyWeightSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const today = useCurrentDate();
  const unit = useAppSelector(selectUnits);
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const undoAction = useSaveAction();
  const initialText = entry ? formatWeightValue(entry.weight, unit) : '';
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { weight: initialText, date: entry?.date ?? today },
    resolver: zodResolver(createBodyWeightFormSchema(unit, today, entry?.date)),
  });
  const date = useController({ control, name: 'date' });
  const { data: monthLog } = useGetMonthBodyWeightsQuery(getMonth(date.field.value), {
    skip: !sheetProps.isVisible,
  });
  const replacedEntry = monthLog?.entries
    .filter(other => other.date === date.field.value && other.id !== entry?.id)
    .at(-1);

  const submitForm = handleSubmit(values =>
    runSave(async () => {
      // An unchanged field keeps the stored weight, which may be in the other unit.
      const weight = entry && values.weight.value === initialText ? entry.weight : values.weight;
      await dispatch(saveBodyWeight({ ...values, weight }, entry));
      sheetProps.onClose();
    }),
  );

  async function deleteEntry(deletedEntry: BodyWeight): Promise<void> {
    await dispatch(deleteBodyWeight(deletedEntry));
    sheetProps.onClose();
    showToast({
      message: 'Weigh-in deleted',
      action: {
        label: 'Undo',
        onPress: () => undoAction.runSave(() => dispatch(restoreBodyWeight(deletedEntry))),
      },
    });
  }

  return (
    <FormSheet
      title={entry ? 'Edit weigh-in' : 'Log weight'}
      submitLabel="Save"
      isDirty={formState.isDirty}
      isSaving={isSaving}
      error={errorMessage}
      onSubmit={submitForm}
      {...sheetProps}
    >
      <FormTextField
        control={control}
        name="weight"
        label="Weight"
        unit={unit}
        hint={
          replacedEntry &&
          `Replaces the ${formatWeight(replacedEntry.weight, unit)} logged on this date.`
        }
        placeholder={latestEntry && formatWeightValue(latestEntry.weight, unit)}
        autoFocus={!entry}
        inputMode="decimal"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ListGroup variant="raised">
        <DateRow value={date.field.value} onChange={date.field.onChange} />
      </ListGroup>
      <FieldError message={date.fieldState.error?.message} />
      {entry && (
        <Button
          isCompact
          variant="tertiary"
          color={colors.textDanger}
          icon={Trash2}
          label="Delete weigh-in"
          onPress={() => runSave(() => deleteEntry(entry))}
        />
      )}
    </FormSheet>
  );
}
