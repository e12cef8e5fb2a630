// Gestures call these functions on the UI thread, so each is a worklet and calls only worklets.
// Babel turns a worklet into a constant, so each is declared above its callers.

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the photo's centre from the frame's centre, in points. */
export interface Zoom extends Point {
  scale: number;
}

/** At scale 1, the photo is centred in the frame at the largest size that fits. */
export interface ZoomLayout {
  frameWidth: number;
  frameHeight: number;
  /** The photo's width divided by its height. */
  aspectRatio: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;
const TOGGLE_SCALE = 2.5;
/** A smaller scale is indistinguishable from 1. */
const MIN_ZOOMED_SCALE = 1.05;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function isZoomedScale(scale: number): boolean {
  'worklet';
  return scale >= MIN_ZOOMED_SCALE;
}

/** Returns the offset at which the photo's edge meets the frame's, or 0 on an axis that fits. */
export function getMaxOffset(scale: number, layout: ZoomLayout): Point {
  'worklet';
  const { frameWidth, frameHeight, aspectRatio } = layout;
  const photoWidth = Math.min(frameWidth, frameHeight * aspectRatio) * scale;
  const photoHeight = Math.min(frameHeight, frameWidth / aspectRatio) * scale;
  return {
    x: Math.max(0, photoWidth - frameWidth) / 2,
    y: Math.max(0, photoHeight - frameHeight) / 2,
  };
}

export function clampOffset({ scale, x, y }: Zoom, layout: ZoomLayout): Zoom {
  'worklet';
  const maxOffset = getMaxOffset(scale, layout);
  return {
    scale,
    x: clampValue(x, -maxOffset.x, maxOffset.x),
    y: clampValue(y, -maxOffset.y, maxOffset.y),
  };
}

export function translateZoom(zoom: Zoom, change: Point, layout: ZoomLayout): Zoom {
  'worklet';
  return clampOffset({ scale: zoom.scale, x: zoom.x + change.x, y: zoom.y + change.y }, layout);
}

/** Multiplies the scale by `factor` around `focalPoint`, measured from the frame's top left. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, INITIAL_ZOOM.scale, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  const focalX = focalPoint.x - layout.frameWidth / 2;
  const focalY = focalPoint.y - layout.frameHeight / 2;
  const x = focalX + (zoom.x - focalX) * appliedFactor;
  const y = focalY + (zoom.y - focalY) * appliedFactor;
  return clampOffset({ scale, x, y }, layout);
}

/** Resets a zoomed photo, and zooms any other in around `focalPoint`. */
export function toggleZoom(zoom: Zoom, focalPoint: Point, layout: ZoomLayout): Zoom {
  'worklet';
  return isZoomedScale(zoom.scale)
    ? INITIAL_ZOOM
    : scaleZoom(INITIAL_ZOOM, TOGGLE_SCALE, focalPoint, layout);
}
