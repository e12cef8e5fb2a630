import type { Color } from './colors';

export const opacities = {
  highlight: 0.06,
  tintFill: 0.11,
  glow: 0.18,
  tintBorder: 0.28,
  disabled: 0.4,
  muted: 0.55,
  pressed: 0.65,
} as const;

/** Replaces the alpha channel of `color` with `opacity` (0 to 1). */
export function applyOpacity(color: Color, opacity: number): Color {
  const alpha = Math.round(opacity * 255).toString(16);
  return `#${color.slice(1, 7)}${alpha.padStart(2, '0')}`;
}

/** Returns the fill and border of a surface whose text or icon is drawn in `color`. */
export function getTint(color: Color): { backgroundColor: Color; borderColor: Color } {
  return {
    backgroundColor: applyOpacity(color, opacities.tintFill),
    borderColor: applyOpacity(color, opacities.tintBorder),
  };
}
