import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { borderWidths, colors, iconSizes, radii, sizes, type Color } from '../../theme';
import { AppPressable, type AppPressableProps } from './AppPressable';

interface IconButtonProps extends Omit<AppPressableProps, 'children' | 'onPress'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: 'round' | 'plain';
  color?: Color;
  /** 52 across instead of 44. */
  isLarge?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'round',
  color = variant === 'round' ? colors.textPrimary : colors.textSecondary,
  isLarge,
  onPress,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <AppPressable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, variant === 'round' && styles.round, isLarge && styles.large, style]}
      {...pressableProps}
    >
      <Icon size={iconSizes.button} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.largeTouchTarget, height: sizes.largeTouchTarget },
  round: {
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
    backgroundColor: colors.cardRaised,
  },
});
