import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Target from 'lucide-react-native/icons/target';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { updateExercise } from '../../../domain/history/editSession';
import type { SessionExercise } from '../../../domain/session/session';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useSheet } from '../../../hooks/useSheet';
import { ExerciseNoteSheet } from './ExerciseNoteSheet';
import type { ApplySessionEdit } from './useSetEditor';

interface SessionExerciseMenuProps {
  exercise: SessionExercise;
  onEdit: ApplySessionEdit;
}

export function SessionExerciseMenu({ exercise, onEdit }: SessionExerciseMenuProps): ReactElement {
  const navigation = useNavigation();
  const { runSave } = useSaveAction();
  const menu = useSheet();
  const noteSheet = useSheet();
  const { name, movementId, plan, isJustToday } = exercise;

  function applyChanges(heading: string, changes: Partial<SessionExercise>): Promise<void> {
    return onEdit(heading, session => updateExercise(session, exercise, () => changes));
  }

  const progressionAction = {
    icon: Target,
    label: isJustToday ? 'Count towards targets' : 'Don’t count towards targets',
    caption: 'Charts and records still show it',
    onPress: (): Promise<boolean> =>
      runSave(() => applyChanges(`${name} saved`, { isJustToday: !isJustToday })),
  };
  return (
    <>
      <IconButton variant="plain" icon={Ellipsis} label={`${name} options`} onPress={menu.open} />
      <MenuSheet
        title={name}
        actions={[
          {
            icon: ChartLine,
            label: 'See progress',
            onPress: () => navigation.navigate('ExerciseProgress', { movementId }),
          },
          { icon: NotebookPen, label: 'Edit note', onPress: noteSheet.open },
          ...(plan ? [progressionAction] : []),
          {
            icon: Trash2,
            label: 'Remove exercise',
            isDestructive: true,
            onPress: () => runSave(() => applyChanges(`${name} removed`, { sets: [] })),
          },
        ]}
        {...menu.props}
      />
      <ExerciseNoteSheet
        key={noteSheet.key}
        exercise={exercise}
        onSave={note => applyChanges('Note saved', { note })}
        {...noteSheet.props}
      />
    </>
  );
}
