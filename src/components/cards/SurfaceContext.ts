import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { borderWidths, colors } from '../../theme';

/** What a control is drawn on. Cards and sheets provide `card`. */
export const SurfaceContext = createContext<'page' | 'card'>('page');

/** Returns a fill and border that stand out from the surface: a card on the page, a well on a card. */
export function useControlSurface(): ViewStyle {
  const isOnCard = useContext(SurfaceContext) === 'card';
  return {
    backgroundColor: isOnCard ? colors.background : colors.card,
    borderColor: isOnCard ? colors.background : colors.divider,
    borderWidth: borderWidths.thin,
  };
}
