import { colors } from './colors';
import { applyOpacity } from './tint';

export const PHOTO_ASPECT_RATIO = 3 / 4;
export const GHOST_OPACITY = 0.4;

/** Keeps white text at 4.5:1 over any photo. */
export const PHOTO_LABEL_COLOR = applyOpacity(colors.background, 0.8);

export const photoSizes = {
  countdownRing: 112,
  countdownStroke: 9,
  countdownFont: 68,
  shutterPanel: 136,
  dividerLine: 2,
  maxComparisonWidth: 500,
  filmstripTileWidth: 83,
  filmstripTileHeight: 100,
  compareCardImageWidth: 220,
  compareCardImageHeight: 132,
  compareCardTextWidth: 136,
} as const;
