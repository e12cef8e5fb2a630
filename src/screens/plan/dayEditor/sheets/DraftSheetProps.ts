import type { DayDraft } from '../useDayDraft';

/** A sheet that applies its result to the day being edited. */
export interface DraftSheetProps {
  draft: DayDraft;
  isVisible: boolean;
  onClose: () => void;
}
