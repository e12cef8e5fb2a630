const STEADY_DURATION_MS = 1000;
export const COUNTDOWN_SECONDS = 5;

/** About a 3° tilt: above sensor noise and footsteps, below a hand's movement. */
const MOVEMENT_THRESHOLD_G = 0.05;

/** In g, including gravity. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

/** `reference` is the sample at which the device came to rest, so a slow slide also counts. */
export function hasMoved(reference: Acceleration, sample: Acceleration): boolean {
  const change = Math.hypot(sample.x - reference.x, sample.y - reference.y, sample.z - reference.z);
  return change > MOVEMENT_THRESHOLD_G;
}

/** Returns the seconds left after `steadyMs` at rest: null before the countdown, 0 to fire. */
export function getCountdownSeconds(steadyMs: number): number | null {
  if (steadyMs < STEADY_DURATION_MS) {
    return null;
  }
  return Math.max(0, COUNTDOWN_SECONDS - Math.floor((steadyMs - STEADY_DURATION_MS) / 1000));
}
