import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { FieldError } from '../../../components/forms/FieldError';
import { Sheet } from '../../../components/sheets/Sheet';
import { AppText } from '../../../components/text/AppText';
import { SectionHeader } from '../../../components/text/SectionHeader';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { Meal } from '../../../domain/nutrition/food';
import { getDefaultCopyDates } from '../../../domain/nutrition/foodDates';
import { formatPortionsSummary } from '../../../domain/nutrition/portion';
import { useCurrentDate } from '../../../hooks/useClockValue';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { addFoodEntries } from '../../../store/food/foodThunks';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { ReadFailureBanner } from '../../recovery/ReadFailureBanner';
import { DateSwitcher } from '../components/DateSwitcher';
import { formatNonBreakingDate } from '../components/formatNonBreakingDate';
import { MealPicker } from '../components/MealPicker';
import { useFoodDay } from '../hooks/useFoodDay';
import { useUndoableAction } from '../hooks/useUndoableAction';

export interface CopyRequest {
  /** The day that is open. */
  date: LocalDate;
  /** Undefined copies the whole day. */
  meal?: Meal;
  /** Whether the open meal or day has entries. */
  hasEntries: boolean;
}

type CopySheetProps = SheetVisibility & CopyRequest;

export function CopySheet({ date, meal, hasEntries, ...sheetProps }: CopySheetProps): ReactElement {
  const today = useCurrentDate();
  const defaultDates = getDefaultCopyDates(date, hasEntries, today);
  const [sourceDate, setSourceDate] = useState(defaultDates.sourceDate);
  const [targetDate, setTargetDate] = useState(defaultDates.targetDate);
  const [sourceMeal, setSourceMeal] = useState(meal);
  const [targetMeal, setTargetMeal] = useState(meal);
  const { day, failure } = useFoodDay(sourceDate);
  const { runThunk, isSaving, errorMessage } = useUndoableAction('inline');
  const entries = day?.entries.filter(entry => !sourceMeal || entry.meal === sourceMeal) ?? [];
  const countText = formatCount(entries.length, 'food');
  const isSameSlot = sourceDate === targetDate && sourceMeal === targetMeal;
  const copyLabel = entries.length > 0 ? `Copy ${countText}` : 'Copy';

  function copyEntries(): void {
    const copies = entries.map(entry => ({
      ...entry,
      date: targetDate,
      meal: targetMeal ?? entry.meal,
    }));
    const message = `Copied ${countText} to ${formatNonBreakingDate(targetDate)}`;
    void runThunk(addFoodEntries(copies), message, sheetProps.onClose);
  }

  const footer = (
    <>
      <FieldError message={errorMessage} />
      <Button
        label={isSameSlot ? 'Choose another day' : copyLabel}
        isDisabled={isSameSlot || entries.length === 0}
        isBusy={isSaving}
        onPress={copyEntries}
      />
    </>
  );
  // The sheet grows upward, so the list comes first to keep the arrows still as it changes.
  return (
    <Sheet title={meal ? 'Copy a meal' : 'Copy a day'} footer={footer} {...sheetProps}>
      {failure ? (
        <ReadFailureBanner title="That day couldn’t be read" error={failure} />
      ) : (
        <Card variant="raised" style={styles.preview}>
          <AppText variant="bodyStrong">{formatPortionsSummary(entries)}</AppText>
          <AppText variant="caption" numberOfLines={3}>
            {day && entries.length === 0
              ? 'Nothing was logged then. Choose another day.'
              : entries.map(entry => entry.name).join(' · ')}
          </AppText>
        </Card>
      )}
      <SectionHeader title="From" />
      <DateSwitcher periodName="day to copy from" date={sourceDate} onChange={setSourceDate} />
      {sourceMeal && (
        <MealPicker label="Meal to copy from" meal={sourceMeal} onChange={setSourceMeal} />
      )}
      <SectionHeader title="To" />
      <DateSwitcher periodName="day to copy to" date={targetDate} onChange={setTargetDate} />
      {targetMeal && (
        <MealPicker label="Meal to copy to" meal={targetMeal} onChange={setTargetMeal} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xxs },
});
