import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, iconSizes, radii, sizes } from '../../theme';

interface CheckDiscProps {
  isChecked: boolean;
}

/** Decorative: the enclosing control carries `aria-checked`. */
export function CheckDisc({ isChecked }: CheckDiscProps): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, isChecked ? styles.checked : styles.unchecked]}>
      {isChecked && <Check size={iconSizes.row} color={colors.textOnAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.statusDisc,
    height: sizes.statusDisc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  checked: { backgroundColor: colors.action },
  unchecked: { borderWidth: borderWidths.medium, borderColor: colors.controlBorder },
});
