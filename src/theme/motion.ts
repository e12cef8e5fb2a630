/** Milliseconds. Reanimated skips its animations while Reduce Motion is on. */
export const durations = {
  toggle: 150,
  sheet: 220,
  cardSlide: 250,
  /** The longest interval between the two taps of a double tap. */
  doubleTap: 350,
  ringFill: 600,
  skeletonPulse: 900,
  toast: 3000,
  toastWithAction: 6000,
} as const;
