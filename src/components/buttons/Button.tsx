import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  borderWidths,
  colors,
  getTint,
  iconSizes,
  maxFontScales,
  radii,
  sizes,
  spacing,
  type Color,
} from '../../theme';
import { AppText } from '../text/AppText';
import { AppPressable, type AppPressableProps } from './AppPressable';

type ButtonVariant = 'primary' | 'secondary' | 'tertiary' | 'danger';

/** A button described as data, for components that draw it themselves. */
export interface ButtonAction {
  label: string;
  icon?: LucideIcon;
  isBusy?: boolean;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction, Omit<AppPressableProps, 'children' | 'onPress'> {
  variant?: ButtonVariant;
  /** The hue of any variant but `danger`. */
  color?: Color;
  /** 44 tall instead of 52. */
  isCompact?: boolean;
  isIconFilled?: boolean;
  maxFontScale?: number;
}

function getAppearance(
  variant: ButtonVariant,
  color: Color,
): { surface: ViewStyle; labelColor: Color } {
  switch (variant) {
    case 'primary':
      return { surface: { backgroundColor: color }, labelColor: colors.textOnAction };
    case 'secondary':
      return { surface: { ...getTint(color), borderWidth: borderWidths.thin }, labelColor: color };
    case 'tertiary':
      return { surface: {}, labelColor: color };
    case 'danger':
      return { surface: { backgroundColor: colors.dangerFill }, labelColor: colors.textPrimary };
  }
}

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  color = variant === 'tertiary' ? colors.textData : colors.action,
  isCompact,
  isIconFilled,
  maxFontScale = maxFontScales.text,
  isBusy,
  isDisabled,
  onPress,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { surface, labelColor } = getAppearance(variant, color);
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, surface, style]}
      {...pressableProps}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {Icon && (
          <Icon
            size={isIconFilled ? iconSizes.row : iconSizes.button}
            color={labelColor}
            fill={isIconFilled ? labelColor : 'none'}
          />
        )}
        <AppText
          variant="button"
          color={labelColor}
          align="center"
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={labelColor} style={StyleSheet.absoluteFill} />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.largeTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.control },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
