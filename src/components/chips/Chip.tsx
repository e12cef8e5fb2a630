import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  borderWidths,
  colors,
  getTint,
  iconSizes,
  radii,
  sizes,
  spacing,
  type Color,
} from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import { AppText } from '../text/AppText';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Tints the chip. Without it the chip is grey, and green when selected. */
  color?: Color;
  /** Omit for a chip that only triggers an action. */
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  isDisabled?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon: Icon,
  color,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  isDisabled,
  onPress,
}: ChipProps): ReactElement {
  const labelColor = isSelected ? colors.textOnAction : (color ?? colors.textData);
  return (
    <AppPressable
      role={role}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          color && getTint(color),
          isSelected && { backgroundColor: color ?? colors.action },
        ]}
      >
        {Icon && <Icon size={iconSizes.inline} color={labelColor} />}
        <AppText variant="captionStrong" color={labelColor} style={styles.label}>
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.iconGap,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
    backgroundColor: colors.fillSubtle,
  },
  label: { flexShrink: 1 },
});
