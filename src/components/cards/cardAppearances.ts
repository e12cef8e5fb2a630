import type { ViewStyle } from 'react-native';
import { applyOpacity, colors, opacities, radii } from '../../theme';
import type { GradientFillProps } from '../graphics/GradientFill';

export type CardVariant =
  'plain' | 'raised' | 'focused' | 'hero' | 'data' | 'record' | 'well' | 'dashed';

const ACTION_BORDER = applyOpacity(colors.action, opacities.tintBorder);

export const CARD_APPEARANCES: Record<
  CardVariant,
  { surface?: ViewStyle; gradient?: GradientFillProps }
> = {
  plain: {},
  raised: { surface: { backgroundColor: colors.cardRaised } },
  focused: {
    surface: {
      backgroundColor: colors.cardRaised,
      borderColor: ACTION_BORDER,
      borderRadius: radii.hero,
    },
  },
  hero: {
    surface: {
      backgroundColor: colors.actionDark,
      borderColor: ACTION_BORDER,
      borderRadius: radii.hero,
    },
    gradient: {
      diagonal: { from: colors.card, to: colors.actionDark },
      glow: { color: colors.action, opacity: 0.2, x: 0, y: 0, radius: 75 },
    },
  },
  data: {
    surface: {
      backgroundColor: colors.cardData,
      borderColor: applyOpacity(colors.chart, opacities.tintBorder),
    },
    gradient: { glow: { color: colors.chart, opacity: 0.25, x: 100, y: 0, radius: 120 } },
  },
  record: {
    surface: { borderColor: applyOpacity(colors.personalRecord, 0.15) },
    gradient: { glow: { color: colors.personalRecord, opacity: 0.1, x: 50, y: 50, radius: 75 } },
  },
  well: { surface: { backgroundColor: colors.background, borderColor: colors.background } },
  dashed: {
    surface: {
      backgroundColor: applyOpacity(colors.action, opacities.highlight),
      borderColor: applyOpacity(colors.action, 0.4),
      borderStyle: 'dashed',
    },
  },
};
