import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetContent';

export interface MenuAction {
  label: string;
  caption?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Called after the menu's `onClose`, in the same event. */
  onPress: () => void;
}

interface MenuSheetProps extends Omit<SheetProps, 'children' | 'isScrollable'> {
  actions: readonly MenuAction[];
}

export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup variant="raised">
        {actions.map(({ isDestructive, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            hasChevron={false}
            iconColor={isDestructive ? colors.textDanger : colors.textChart}
            labelColor={isDestructive ? colors.textDanger : undefined}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
