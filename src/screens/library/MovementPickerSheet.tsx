import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { CheckDisc } from '../../components/graphics/CheckDisc';
import { Sheet } from '../../components/sheets/Sheet';
import type { Movement } from '../../domain/movement/movement';
import { useSheet } from '../../hooks/useSheet';
import { MovementBrowser } from './components/MovementBrowser';
import { MovementRow } from './components/MovementRow';
import { CustomMovementSheet } from './CustomMovementSheet';

interface MovementPickerSheetProps {
  isVisible: boolean;
  title?: string;
  caption?: string;
  /** Omits this movement and lists its alternatives first. */
  replacedMovementId?: string;
  /** Turns the rows into checkboxes, for a caller that collects several movements. */
  selectedIds?: readonly string[];
  /** Shown above the search field. */
  children?: ReactNode;
  footer?: ReactNode;
  /** Also receives a movement that was just created. The sheet stays open until it is hidden. */
  onSelect: (movement: Movement) => void;
  onClose: () => void;
}

export function MovementPickerSheet({
  replacedMovementId,
  title = replacedMovementId ? 'Swap exercise' : 'Add exercise',
  selectedIds,
  children,
  onSelect,
  ...sheetProps
}: MovementPickerSheetProps): ReactElement {
  const customSheet = useSheet<string>();

  function renderRow(movement: Movement): ReactElement {
    const isChecked = selectedIds?.includes(movement.id);
    return (
      <MovementRow
        movement={movement}
        role={selectedIds ? 'checkbox' : 'button'}
        aria-checked={isChecked}
        hasChevron={false}
        trailing={isChecked !== undefined && <CheckDisc isChecked={isChecked} />}
        onPress={() => onSelect(movement)}
      />
    );
  }

  return (
    <Sheet title={title} isScrollable={false} {...sheetProps}>
      {children}
      <MovementBrowser
        replacedMovementId={replacedMovementId}
        action={
          <IconButton icon={Plus} label="New exercise" onPress={() => customSheet.open('')} />
        }
        renderRow={renderRow}
        onCreate={customSheet.open}
      />
      <CustomMovementSheet
        key={customSheet.key}
        initialName={customSheet.value}
        onCreated={onSelect}
        {...customSheet.props}
      />
    </Sheet>
  );
}
