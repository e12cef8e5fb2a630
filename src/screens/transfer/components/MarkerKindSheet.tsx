import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { quoteCell } from '../../../domain/import/csv/parseSetRow';
import type { MarkerKind } from '../../../domain/import/setMarkers';
import type { SheetVisibility } from '../../../hooks/useSheet';

interface MarkerKindSheetProps extends SheetVisibility {
  marker: string;
  onChange: (kind: MarkerKind) => void;
}

const CHOICES = [
  { kind: 'warmup', icon: Flame, label: 'Warm-up', caption: 'Left out of volume and targets' },
  {
    kind: 'drop',
    icon: ChevronsDown,
    label: 'Drop set',
    caption: 'Counts for volume, not targets',
  },
  { kind: 'working', icon: Dumbbell, label: 'Working set', caption: 'Includes sets to failure' },
] as const;

export function MarkerKindSheet({
  marker,
  onChange,
  ...sheetProps
}: MarkerKindSheetProps): ReactElement {
  return (
    <MenuSheet
      title={`What does ${quoteCell(marker)} mean?`}
      caption="Your other app shows it in place of a set’s number."
      actions={CHOICES.map(({ kind, ...action }) => ({ ...action, onPress: () => onChange(kind) }))}
      {...sheetProps}
    />
  );
}
