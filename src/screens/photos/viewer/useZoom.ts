import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  cancelAnimation,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampOffset,
  getMaxOffset,
  INITIAL_ZOOM,
  isZoomedScale,
  type Point,
  type Zoom,
  type ZoomLayout,
} from '../../../domain/photos/zoom';
import { durations } from '../../../theme';

/** Each member is a worklet. */
export interface ZoomControls {
  getZoom(): Zoom;
  setZoom(zoom: Zoom): void;
  animateZoom(zoom: Zoom): void;
  /** `velocity` is in points per second. */
  startDecay(velocity: Point): void;
  stopDecay(): void;
}

interface ZoomState {
  isZoomed: boolean;
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  controls: ZoomControls;
}

export function useZoom(layout: ZoomLayout): ZoomState {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(INITIAL_ZOOM.scale);
  const offsetX = useSharedValue(INITIAL_ZOOM.x);
  const offsetY = useSharedValue(INITIAL_ZOOM.y);

  useAnimatedReaction(
    () => isZoomedScale(scale.get()),
    (current, previous) => {
      if (current !== (previous ?? false)) {
        scheduleOnRN(setIsZoomed, current);
      }
    },
  );
  const zoomStyle = useAnimatedStyle<ViewStyle>(() => {
    // A rotation changes `layout` without a gesture.
    const zoom = clampOffset({ scale: scale.get(), x: offsetX.get(), y: offsetY.get() }, layout);
    return { transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }] };
  });

  const controls: ZoomControls = {
    getZoom: () => {
      'worklet';
      return { scale: scale.get(), x: offsetX.get(), y: offsetY.get() };
    },
    setZoom: zoom => {
      'worklet';
      scale.set(zoom.scale);
      offsetX.set(zoom.x);
      offsetY.set(zoom.y);
    },
    animateZoom: zoom => {
      'worklet';
      const config = { duration: durations.cardSlide };
      scale.set(withTiming(zoom.scale, config));
      offsetX.set(withTiming(zoom.x, config));
      offsetY.set(withTiming(zoom.y, config));
    },
    startDecay: velocity => {
      'worklet';
      const maxOffset = getMaxOffset(scale.get(), layout);
      offsetX.set(withDecay({ velocity: velocity.x, clamp: [-maxOffset.x, maxOffset.x] }));
      offsetY.set(withDecay({ velocity: velocity.y, clamp: [-maxOffset.y, maxOffset.y] }));
    },
    stopDecay: () => {
      'worklet';
      cancelAnimation(offsetX);
      cancelAnimation(offsetY);
    },
  };
  return { isZoomed, zoomStyle, controls };
}
