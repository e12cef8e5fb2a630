import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  INITIAL_ZOOM,
  isZoomedScale,
  scaleZoom,
  toggleZoom,
  translateZoom,
  type ZoomLayout,
} from '../../../domain/photos/zoom';
import { durations, sizes } from '../../../theme';
import type { ZoomControls } from './useZoom';

interface ViewerGestureOptions {
  layout: ZoomLayout;
  controls: ZoomControls;
  isZoomable: boolean;
  onSwipe: (offset: number) => void;
}

const MIN_SWIPE_DISTANCE = 48;
/** Leaves the screen's left edge to the iOS back swipe. */
const PAN_HIT_SLOP = { left: -20 };

export function useViewerGesture({
  layout,
  controls: { getZoom, setZoom, animateZoom, startDecay, stopDecay },
  isZoomable,
  onSwipe,
}: ViewerGestureOptions): ComposedGesture {
  const isSwipe = useSharedValue(false);

  const doubleTapGesture = useTapGesture({
    enabled: isZoomable,
    numberOfTaps: 2,
    maxDelay: durations.doubleTap,
    maxDistance: sizes.touchTarget,
    onActivate: event => {
      'worklet';
      animateZoom(toggleZoom(getZoom(), { x: event.x, y: event.y }, layout));
    },
  });
  const pinchGesture = usePinchGesture({
    enabled: isZoomable,
    onActivate: () => {
      'worklet';
      // The pan does not count a pointer that lands outside `PAN_HIT_SLOP`.
      isSwipe.set(false);
    },
    onUpdate: event => {
      'worklet';
      const focalPoint = { x: event.focalX, y: event.focalY };
      setZoom(scaleZoom(getZoom(), event.scaleChange, focalPoint, layout));
    },
    onDeactivate: () => {
      'worklet';
      if (!isZoomedScale(getZoom().scale)) {
        animateZoom(INITIAL_ZOOM);
      }
    },
  });
  const panGesture = usePanGesture({
    hitSlop: PAN_HIT_SLOP,
    // Android otherwise follows the last pointer, which moves the photo during a centred pinch.
    averageTouches: true,
    onTouchesDown: event => {
      'worklet';
      stopDecay();
      isSwipe.set(event.numberOfTouches === 1 && !isZoomedScale(getZoom().scale));
    },
    onUpdate: event => {
      'worklet';
      if (!isSwipe.get()) {
        setZoom(translateZoom(getZoom(), { x: event.changeX, y: event.changeY }, layout));
      }
    },
    onDeactivate: ({ canceled, translationX, translationY, velocityX, velocityY }) => {
      'worklet';
      if (canceled) {
        return;
      }
      if (!isSwipe.get()) {
        startDecay({ x: velocityX, y: velocityY });
      } else if (Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY))) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });

  // Competing, not exclusive: a pan or pinch starts without waiting for the double tap to fail.
  return useCompetingGestures(doubleTapGesture, useSimultaneousGestures(pinchGesture, panGesture));
}
