import { compact } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { CheckDisc } from '../../../components/graphics/CheckDisc';
import { ListRow } from '../../../components/lists/ListRow';
import { listItemPortions, type LibraryItem } from '../../../domain/nutrition/foodLibrary';
import { sumNutrients } from '../../../domain/nutrition/nutrients';
import { formatKcal, formatPortionAmount } from '../../../domain/nutrition/portion';
import { colors, sizes } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';

interface LibraryItemRowProps {
  item: LibraryItem;
  /** Replaces the add button with a check mark, so that a double tap logs once. */
  isAdded: boolean;
  onOpen: () => void;
  onAdd: () => void;
}

function describeItem(item: LibraryItem): string {
  const isMeal = 'portions' in item;
  const amountText = isMeal ? formatCount(item.portions.length, 'food') : formatPortionAmount(item);
  const kcalText = formatKcal(sumNutrients(listItemPortions(item)).kcal);
  // A no-break space keeps each number on the line of its unit.
  const figures = [amountText, kcalText].map(text => text.replace(' ', '\u00a0'));
  return compact([!isMeal && item.brand, ...figures]).join(' · ');
}

export function LibraryItemRow({
  item,
  isAdded,
  onOpen,
  onAdd,
}: LibraryItemRowProps): ReactElement {
  const control = isAdded ? (
    <View accessible role="img" aria-label={`${item.name} added`} style={styles.checkMark}>
      <CheckDisc isChecked />
    </View>
  ) : (
    <IconButton
      variant="plain"
      icon={Plus}
      color={colors.action}
      label={`Add ${item.name}`}
      onPress={onAdd}
    />
  );
  return (
    <ListRow label={item.name} caption={describeItem(item)} control={control} onPress={onOpen} />
  );
}

const styles = StyleSheet.create({
  checkMark: { width: sizes.touchTarget, alignItems: 'center' },
});
