import { clamp } from 'es-toolkit';
import type { ViewProps } from 'react-native';

/** Limits `progress` to the range 0 to 1. NaN, from a goal of 0, becomes 0. */
export function clampProgress(progress: number): number {
  return clamp(progress || 0, 0, 1);
}

/** Without `label` the indicator is decorative, for when adjacent text gives the same value. */
export function getProgressAccessibilityProps(progress: number, label?: string): ViewProps {
  if (label === undefined) {
    return {};
  }
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  };
}
