import { compact } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { ListRow } from '../../../components/lists/ListRow';
import type { LibraryItem } from '../../../domain/nutrition/foodLibrary';
import { sumNutrients } from '../../../domain/nutrition/nutrients';
import { formatKcal, formatPortionAmount } from '../../../domain/nutrition/portion';
import { colors } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';

interface LibraryItemRowProps {
  item: LibraryItem;
  onOpen: () => void;
  onAdd: () => void;
}

function describeItem(item: LibraryItem): string {
  const isMeal = 'portions' in item;
  const amountText = isMeal ? formatCount(item.portions.length, 'food') : formatPortionAmount(item);
  const kcalText = formatKcal(sumNutrients(isMeal ? item.portions : [item]).kcal);
  // A no-break space keeps each number on the line of its unit.
  const figures = [amountText, kcalText].map(text => text.replace(' ', '\u00a0'));
  return compact([!isMeal && item.brand, ...figures]).join(' · ');
}

export function LibraryItemRow({ item, onOpen, onAdd }: LibraryItemRowProps): ReactElement {
  return (
    <ListRow
      label={item.name}
      caption={describeItem(item)}
      control={
        <IconButton
          variant="plain"
          icon={Plus}
          color={colors.action}
          label={`Add ${item.name}`}
          onPress={onAdd}
        />
      }
      onPress={onOpen}
    />
  );
}
