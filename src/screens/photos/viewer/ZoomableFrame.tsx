import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../../components/buttons/IconButton';
import { toggleZoom } from '../../../domain/photos/zoom';
import { spacing } from '../../../theme';
import { useViewerGesture } from './useViewerGesture';
import { useZoom } from './useZoom';

interface ZoomableFrameProps {
  /** Of the photo that `children` fits into the frame. */
  aspectRatio: number;
  /** False leaves only the swipe. */
  isZoomable: boolean;
  /** `offset` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (offset: number) => void;
  children: ReactNode;
}

/** Zooms and pans `children`, and reports a swipe while it is not zoomed. */
export function ZoomableFrame({
  aspectRatio,
  isZoomable,
  onSwipe,
  children,
}: ZoomableFrameProps): ReactElement {
  const [{ width, height }, setFrameSize] = useState({ width: 0, height: 0 });
  const layout = { frameWidth: width, frameHeight: height, aspectRatio };
  const { isZoomed, zoomStyle, controls } = useZoom(layout);
  const gesture = useViewerGesture({ layout, controls, isZoomable, onSwipe });

  function toggleZoomAtCenter(): void {
    controls.animateZoom(toggleZoom(controls.getZoom(), { x: width / 2, y: height / 2 }, layout));
  }

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={event => setFrameSize(event.nativeEvent.layout)}
          style={styles.frame}
        >
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      {isZoomable && (
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={toggleZoomAtCenter}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -spacing.gutter },
  frame: { flex: 1, overflow: 'hidden' },
  button: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
});
