import { StackActions, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { MenuSheet, type MenuAction } from '../../../components/sheets/MenuSheet';
import { updateProgram } from '../../../domain/program/editing/programEdits';
import type { Program } from '../../../domain/program/program';
import { nameSchema } from '../../../domain/program/programValidation';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useSheet } from '../../../hooks/useSheet';
import { deleteProgram, duplicateProgram, editProgram } from '../../../store/plan/programThunks';
import { ConfirmRemovalSheet } from './ConfirmRemovalSheet';
import { TextEntrySheet } from './TextEntrySheet';

export interface ProgramMenuProps {
  program: Pick<Program, 'id' | 'name' | 'active'>;
  /** Wraps navigation to a screen that can replace the active program. */
  onLeave?: (navigate: () => void) => void;
  onDeleted?: () => void;
}

export function ProgramMenu({
  program,
  onLeave = navigate => navigate(),
  onDeleted,
}: ProgramMenuProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runSave } = useSaveAction();
  const menuSheet = useSheet();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();

  async function openCopy(): Promise<void> {
    const programId = await dispatch(duplicateProgram(program.id));
    navigation.dispatch(StackActions.push('Program', { programId }));
  }

  const actions = compact<MenuAction | false>([
    { label: 'Rename', icon: Pencil, onPress: renameSheet.open },
    { label: 'Duplicate', icon: Copy, onPress: () => onLeave(() => runSave(openCopy)) },
    program.active && {
      label: 'Adjust my plan',
      caption: 'Ask the AI Planner for changes',
      icon: Sparkles,
      onPress: () => onLeave(() => navigation.navigate('Planner', { mode: 'adjust' })),
    },
    { label: 'Delete program', icon: Trash, isDestructive: true, onPress: deleteSheet.open },
  ]);

  return (
    <>
      <IconButton icon={Ellipsis} label="Program options" onPress={menuSheet.open} />
      <MenuSheet title={program.name} actions={actions} {...menuSheet.props} />
      <TextEntrySheet
        key={renameSheet.key}
        title="Rename program"
        label="Program name"
        submitLabel="Save name"
        initialText={program.name}
        schema={nameSchema}
        onSubmit={name =>
          dispatch(editProgram(program.id, [records => updateProgram(records, { name })]))
        }
        {...renameSheet.props}
      />
      <ConfirmRemovalSheet
        key={deleteSheet.key}
        title="Delete this program?"
        message={`“${program.name}” and its days will be deleted. Workouts you have logged stay in your history.`}
        confirmLabel="Delete"
        onConfirm={() => dispatch(deleteProgram(program.id)).then(onDeleted)}
        {...deleteSheet.props}
      />
    </>
  );
}
