import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { maxFontScales, typography, type Color, type TextVariant } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to the colour of `variant`. */
  color?: Color;
  align?: 'left' | 'center' | 'right';
}

const HEADING_VARIANTS: readonly TextVariant[] = ['tabTitle', 'heroTitle', 'title'];

export function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const typeStyle = typography[variant];
  const isDisplaySize = typeStyle.fontSize > typography.title.fontSize;
  return (
    <Text
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={isDisplaySize ? maxFontScales.display : maxFontScales.text}
      style={[typeStyle, { color: color ?? typeStyle.color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
