import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { borderWidths, colors, radii, spacing } from '../../theme';
import { OptionalPressable, type OptionalPressableProps } from '../buttons/OptionalPressable';
import { GradientFill } from '../graphics/GradientFill';
import { CARD_APPEARANCES, type CardVariant } from './cardAppearances';
import { SurfaceContext } from './SurfaceContext';

interface CardProps extends OptionalPressableProps {
  variant?: CardVariant;
  isPadded?: boolean;
}

export function Card({
  variant = 'plain',
  isPadded = true,
  style,
  children,
  ...containerProps
}: CardProps): ReactElement {
  const { surface, gradient } = CARD_APPEARANCES[variant];
  return (
    <OptionalPressable
      style={[styles.card, isPadded && styles.padded, surface, style]}
      {...containerProps}
    >
      {gradient && <GradientFill {...gradient} />}
      <SurfaceContext value={variant === 'well' ? 'page' : 'card'}>{children}</SurfaceContext>
    </OptionalPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.cardPadding },
});
