import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { MenuSheet, type MenuAction } from '../../../components/sheets/MenuSheet';
import type { Movement } from '../../../domain/movement/movement';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useSheet } from '../../../hooks/useSheet';
import { deleteCustomMovement, setMovementArchived } from '../../../store/plan/movementThunks';
import { selectIsMovementLogged, selectIsMovementPlanned } from '../../../store/plan/planSelectors';
import { ConfirmRemovalSheet } from '../../plan/components/ConfirmRemovalSheet';
import { CustomMovementSheet } from '../CustomMovementSheet';

interface CustomMovementMenuProps {
  movement: Movement;
}

export function CustomMovementMenu({ movement }: CustomMovementMenuProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isLogged = useAppSelector(state => selectIsMovementLogged(state, movement.id));
  const isPlanned = useAppSelector(state => selectIsMovementPlanned(state, movement.id));
  const { runSave } = useSaveAction();
  const menuSheet = useSheet();
  const editSheet = useSheet();
  const deleteSheet = useSheet();

  function getRemovalAction(): MenuAction {
    const toggleArchived = (): Promise<boolean> =>
      runSave(() => dispatch(setMovementArchived(movement.id, !movement.isArchived)));
    if (movement.isArchived) {
      return { label: 'Restore', icon: ArchiveRestore, onPress: toggleArchived };
    }
    return isLogged
      ? { label: 'Archive', caption: 'Keeps its history', icon: Archive, onPress: toggleArchived }
      : { label: 'Delete exercise', icon: Trash, isDestructive: true, onPress: deleteSheet.open };
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="Exercise options" onPress={menuSheet.open} />
      <MenuSheet
        title={movement.name}
        actions={[{ label: 'Edit', icon: Pencil, onPress: editSheet.open }, getRemovalAction()]}
        {...menuSheet.props}
      />
      <CustomMovementSheet
        key={editSheet.key}
        movement={movement}
        isLoadTypeLocked={isLogged || isPlanned}
        {...editSheet.props}
      />
      <ConfirmRemovalSheet
        key={deleteSheet.key}
        title="Delete this exercise?"
        message={
          isPlanned
            ? 'It leaves the library and every program that has it.'
            : 'It leaves the library.'
        }
        confirmLabel="Delete"
        onConfirm={() => dispatch(deleteCustomMovement(movement.id)).then(navigation.goBack)}
        {...deleteSheet.props}
      />
    </>
  );
}
