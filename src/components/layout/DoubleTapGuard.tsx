import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { durations } from '../../theme';

/**
 * Intercepts touches on its parent for a moment after it mounts, so that the second tap of a double
 * tap misses the control that replaced the first one's.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  // On Android, Gesture Handler passes touches through a transparent view that has no gesture.
  const gesture = useTapGesture({});
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), durations.doubleTap);
    return () => clearTimeout(timeout);
  }, []);
  return isActive ? (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  ) : null;
}
