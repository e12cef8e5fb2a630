import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { durations } from '../../theme';

/**
 * Intercepts touches on its parent for a moment after it mounts, so that the second tap of a double
 * tap misses the control that replaced the first one's.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), durations.doubleTap);
    return () => clearTimeout(timeout);
  }, []);
  return isActive ? <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
