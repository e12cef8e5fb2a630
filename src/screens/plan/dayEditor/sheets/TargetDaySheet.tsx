import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { MenuSheet, type MenuAction } from '../../../../components/sheets/MenuSheet';
import { formatWeekday } from '../../../../domain/calendar/formatDate';
import { moveExercise, shareExercise } from '../../../../domain/program/editing/programEdits';
import type { DraftSheetProps } from './DraftSheetProps';

export type TransferMode = 'move' | 'share';

interface TargetDaySheetProps extends DraftSheetProps {
  mode: TransferMode;
  exerciseId: string;
}

const HEADINGS: Record<TransferMode, { title: string; caption: string }> = {
  move: { title: 'Move to', caption: 'It keeps its settings and its targets.' },
  share: {
    title: 'Share with',
    caption: 'Each workout sets the target for the next, on either day.',
  },
};

export function TargetDaySheet({
  draft,
  mode,
  exerciseId,
  ...sheetProps
}: TargetDaySheetProps): ReactElement {
  const actions = draft.otherDays.map((day): MenuAction => {
    const weekdayName = formatWeekday(day.weekday, 'weekday');
    const isListed = day.exerciseIds.includes(exerciseId);
    return {
      label: day.name,
      caption: isListed ? `${weekdayName} · Already has it` : weekdayName,
      icon: CalendarDays,
      isDisabled: isListed,
      onPress: () =>
        draft.applyEdit(records =>
          mode === 'move'
            ? moveExercise(records, exerciseId, draft.day.id, day.id)
            : shareExercise(records, exerciseId, day.id),
        ),
    };
  });
  return <MenuSheet actions={actions} {...HEADINGS[mode]} {...sheetProps} />;
}
