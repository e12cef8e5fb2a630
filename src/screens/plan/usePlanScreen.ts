import { useNavigation } from '@react-navigation/native';
import { useIsWideLayout } from '../../components/layout/useIsWideLayout';
import type { DiscardChangesSheetProps } from '../../components/sheets/DiscardChangesSheet';
import { sortByWeekday } from '../../domain/program/program';
import type { ProgramRecords } from '../../domain/program/programOutline';
import { useAppSelector } from '../../hooks/storeHooks';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { selectActiveProgramRecords } from '../../store/plan/planSelectors';
import { useDayDraft, type DayDraft } from './dayEditor/useDayDraft';
import { useDaySelection } from './useDaySelection';

interface PlanScreenState {
  isWide: boolean;
  records: ProgramRecords | undefined;
  /** The day in the detail pane. It is held here so that its edits survive a window resize. */
  draft: DayDraft | null;
  discardSheetProps: DiscardChangesSheetProps;
  openDay(dayId: string): void;
  clearSelection(): void;
  /** Runs `action` once the detail pane has no unsaved edits, asking to discard any. */
  leaveDraft(action: () => void): void;
}

export function usePlanScreen(): PlanScreenState {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const records = useAppSelector(selectActiveProgramRecords);
  const programId = records?.program.id;
  const [selectedDayId, selectDay] = useDaySelection(records);
  const draft = useDayDraft(
    records,
    selectedDayId ?? sortByWeekday(records?.program.days ?? [])[0]?.id,
  );
  const guard = useUnsavedChangesGuard(draft?.isDirty ?? false);

  // Pins the default day once it is edited, because a new weekday can change which day is first.
  if (draft?.isDirty && !selectedDayId) {
    selectDay(draft.day.id);
  }

  function leaveDraft(action: () => void): void {
    guard.confirmDiscard(() => {
      draft?.discardEdits();
      action();
    });
  }

  function openDay(dayId: string): void {
    if (!programId) {
      return;
    }
    if (!isWide) {
      navigation.navigate('DayEditor', { programId, dayId });
    } else if (dayId !== draft?.day.id) {
      leaveDraft(() => selectDay(dayId));
    }
  }

  return {
    isWide,
    records,
    draft,
    discardSheetProps: guard.sheetProps,
    openDay,
    clearSelection: () => selectDay(undefined),
    leaveDraft,
  };
}
