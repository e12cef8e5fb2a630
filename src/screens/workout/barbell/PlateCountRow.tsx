import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { ListItem } from '../../../components/lists/ListItem';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { MAX_PAIR_COUNT } from '../../../domain/weight/plateInventory';
import { colors, sizes, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';

interface PlateCountRowProps {
  /** Such as `20 kg`. */
  label: string;
  pairCount: number;
  onChange: (pairCount: number) => void;
}

export function PlateCountRow({ label, pairCount, onChange }: PlateCountRowProps): ReactElement {
  const color = pairCount > 0 ? colors.textPrimary : colors.textTertiary;
  return (
    <ListItem style={styles.row}>
      <Figure value={label} color={color} style={styles.label} />
      <IconButton
        icon={Minus}
        label={`Fewer ${label} plates`}
        isDisabled={pairCount === 0}
        onPress={() => onChange(pairCount - 1)}
      />
      <AppText
        variant="bodyStrong"
        color={color}
        align="center"
        aria-live="polite"
        style={styles.count}
      >
        {pairCount > 0 ? formatCount(pairCount, 'pair') : 'None'}
      </AppText>
      <IconButton
        icon={Plus}
        color={colors.action}
        label={`More ${label} plates`}
        isDisabled={pairCount >= MAX_PAIR_COUNT}
        onPress={() => onChange(pairCount + 1)}
      />
    </ListItem>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.iconGap },
  label: { flex: 1 },
  count: { minWidth: sizes.tileLarge },
});
