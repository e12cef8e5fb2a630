import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Link2 from 'lucide-react-native/icons/link-2';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { MenuSheet, type MenuAction } from '../../../../components/sheets/MenuSheet';
import type { DayEntry } from '../../../../domain/program/dayEntries';
import {
  findPair,
  pairExercises,
  removeExercise,
  shiftExercise,
} from '../../../../domain/program/editing/dayEdits';
import { useSheet } from '../../../../hooks/useSheet';
import type { DraftSheetProps } from './DraftSheetProps';
import { PairSheet } from './PairSheet';
import { SwapSheet } from './SwapSheet';
import { TargetDaySheet, type TransferMode } from './TargetDaySheet';

interface ExerciseMenuProps extends DraftSheetProps {
  entry: DayEntry;
  onEdit: (entry: DayEntry) => void;
}

export function ExerciseMenu({
  draft,
  entry,
  onEdit,
  ...sheetProps
}: ExerciseMenuProps): ReactElement {
  const navigation = useNavigation();
  const pairSheet = useSheet();
  const swapSheet = useSheet();
  const daySheet = useSheet<TransferMode>();
  const { id, movementId } = entry.exercise;
  const { groups, applyDayEdit } = draft;
  const pair = findPair(draft.day, id);
  const groupIndex = groups.findIndex(group => group.some(({ exercise }) => exercise.id === id));
  const hasOtherDays = draft.otherDays.length > 0;
  const unpairCaption = pair && 'Ends the superset';

  const actions = compact<MenuAction | false>([
    { label: 'Edit sets and reps', icon: Pencil, onPress: () => onEdit(entry) },
    { label: 'Swap exercise', icon: ArrowLeftRight, onPress: swapSheet.open },
    pair
      ? {
          label: 'Switch A and B',
          icon: ArrowUpDown,
          onPress: () => applyDayEdit(day => pairExercises(day, pair[1], pair[0])),
        }
      : { label: 'Pair as a superset', icon: Link2, onPress: pairSheet.open },
    groupIndex > 0 && {
      label: pair ? 'Move pair up' : 'Move up',
      icon: ArrowUp,
      onPress: () => applyDayEdit(day => shiftExercise(day, id, -1)),
    },
    groupIndex < groups.length - 1 && {
      label: pair ? 'Move pair down' : 'Move down',
      icon: ArrowDown,
      onPress: () => applyDayEdit(day => shiftExercise(day, id, 1)),
    },
    hasOtherDays && {
      label: 'Move to another day',
      caption: unpairCaption,
      icon: CalendarDays,
      onPress: () => daySheet.open('move'),
    },
    hasOtherDays && {
      label: 'Share with another day',
      icon: CalendarPlus,
      onPress: () => daySheet.open('share'),
    },
    {
      label: 'About this exercise',
      icon: BookOpen,
      onPress: () => navigation.navigate('Movement', { movementId }),
    },
    {
      label: 'Remove from this day',
      caption: unpairCaption,
      icon: Trash,
      isDestructive: true,
      onPress: () => applyDayEdit(day => removeExercise(day, id)),
    },
  ]);

  return (
    <>
      <MenuSheet title={entry.movement.name} actions={actions} {...sheetProps} />
      <PairSheet key={pairSheet.key} draft={draft} entry={entry} {...pairSheet.props} />
      <SwapSheet draft={draft} entry={entry} {...swapSheet.props} />
      {daySheet.value && (
        <TargetDaySheet draft={draft} mode={daySheet.value} exerciseId={id} {...daySheet.props} />
      )}
    </>
  );
}
