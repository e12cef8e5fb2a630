import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHOTO_ASPECT_RATIO, radii, spacing } from '../../../theme';

interface PortraitFrameProps {
  /** Extends over the screen's gutters, with square corners. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** Takes the free height and is never wider than 3:4, so a covering image keeps head and feet. */
export function PortraitFrame({ isFullBleed, children }: PortraitFrameProps): ReactElement {
  return (
    <View style={[styles.container, isFullBleed && styles.fullBleed]}>
      <View style={[styles.frame, !isFullBleed && styles.rounded]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center' },
  fullBleed: { marginHorizontal: -spacing.gutter },
  frame: { flex: 1, aspectRatio: PHOTO_ASPECT_RATIO, maxWidth: '100%', overflow: 'hidden' },
  rounded: { borderRadius: radii.hero },
});
