import { isEqual } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import type { FoodEntry } from '../../../domain/nutrition/food';
import type { FoodDetails } from '../../../domain/nutrition/foodForm';
import { extractPortion } from '../../../domain/nutrition/portion';
import { useSheet, type SheetVisibility } from '../../../hooks/useSheet';
import { deleteFoodEntries, updateFoodEntry } from '../../../store/food/foodThunks';
import { colors } from '../../../theme';
import { DateSwitcher } from '../components/DateSwitcher';
import { formatNonBreakingDate } from '../components/formatNonBreakingDate';
import { FieldRow } from '../forms/FieldRow';
import { FoodFormSheet } from '../forms/FoodFormSheet';
import { useUndoableAction } from '../hooks/useUndoableAction';
import { PortionSheet } from './PortionSheet';
import { usePortionDraft } from './usePortionDraft';

interface EditEntrySheetProps extends SheetVisibility {
  entry: FoodEntry;
}

export function EditEntrySheet({ entry, ...sheetProps }: EditEntrySheetProps): ReactElement {
  const draft = usePortionDraft(extractPortion(entry), { date: entry.date, meal: entry.meal });
  const { runThunk, isSaving, errorMessage } = useUndoableAction('inline');
  const valuesSheet = useSheet();
  const changes = { ...draft.portion, ...draft.slot };

  function saveEntry(): void {
    const message =
      changes.date === entry.date
        ? `Updated ${changes.name}`
        : `Moved ${changes.name} to ${formatNonBreakingDate(changes.date)}`;
    void runThunk(updateFoodEntry(entry, changes), message, sheetProps.onClose);
  }

  function applyValues({ name, kcal, protein, carbs, fat }: FoodDetails): void {
    draft.setPortion({ ...draft.portion, name, kcal, protein, carbs, fat });
    valuesSheet.props.onClose();
  }

  return (
    <PortionSheet
      draft={draft}
      entryId={entry.id}
      submitLabel="Save"
      isDirty={!isEqual({ ...entry, ...changes }, entry)}
      isSaving={isSaving}
      error={errorMessage}
      onSubmit={saveEntry}
      {...sheetProps}
    >
      <DateSwitcher
        date={changes.date}
        periodName="day for this entry"
        onChange={date => draft.setSlot({ ...draft.slot, date })}
      />
      <FieldRow>
        <Button
          isCompact
          variant="secondary"
          color={colors.textChart}
          icon={Pencil}
          label="Edit values"
          onPress={() => valuesSheet.open()}
        />
        <Button
          isCompact
          variant="secondary"
          color={colors.textDanger}
          icon={Trash}
          label="Delete"
          onPress={() =>
            runThunk(deleteFoodEntries([entry]), `Deleted ${entry.name}`, sheetProps.onClose)
          }
        />
      </FieldRow>
      <FoodFormSheet
        key={valuesSheet.key}
        title="Edit values"
        caption={`For ${changes.servingLabel}. Other entries stay as they are.`}
        submitLabel="Use these values"
        initialFood={draft.portion}
        onSubmit={applyValues}
        {...valuesSheet.props}
      />
    </PortionSheet>
  );
}
