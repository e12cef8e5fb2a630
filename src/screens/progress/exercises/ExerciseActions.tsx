import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { MenuSheet, type MenuAction } from '../../../components/sheets/MenuSheet';
import type { Movement } from '../../../domain/movement/movement';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { useSheet } from '../../../hooks/useSheet';
import { selectActiveProgram } from '../../../store/log/logSelectors';
import { selectNextTargets } from '../../../store/progress/progressSelectors';

interface ExerciseActionsProps {
  movement: Movement;
  /** Also shows Edit in plan as a button. */
  isExpanded: boolean;
}

export function ExerciseActions({ movement, isExpanded }: ExerciseActionsProps): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const menu = useSheet();
  const program = useAppSelector(selectActiveProgram);
  const targets = useAppSelector(state => selectNextTargets(state, today));
  const day = targets.find(target => target.movement.id === movement.id)?.day;
  const editAction: MenuAction | undefined = program &&
    day && {
      icon: Pencil,
      label: 'Edit in plan',
      onPress: () => navigation.navigate('DayEditor', { programId: program.id, dayId: day.id }),
    };
  const aboutAction: MenuAction = {
    icon: BookOpen,
    label: 'About this exercise',
    onPress: () => navigation.navigate('Movement', { movementId: movement.id }),
  };
  return (
    <>
      {isExpanded && editAction && <Button isCompact variant="secondary" {...editAction} />}
      <IconButton icon={Ellipsis} label="Exercise options" onPress={menu.open} />
      <MenuSheet
        title={movement.name}
        actions={editAction ? [editAction, aboutAction] : [aboutAction]}
        {...menu.props}
      />
    </>
  );
}
