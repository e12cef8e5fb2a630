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
  const facts =
    'portions' in item
      ? [formatCount(item.portions.length, 'food'), formatKcal(sumNutrients(item.portions).kcal)]
      : [item.brand, formatPortionAmount(item), formatKcal(sumNutrients([item]).kcal)];
  return facts.filter(Boolean).join(' · ');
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
