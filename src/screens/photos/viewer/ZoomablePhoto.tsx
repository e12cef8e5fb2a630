import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { StateMessage } from '../../../components/states/StateMessage';
import { describePhoto } from '../../../domain/photos/photoLabels';
import type { PhotoSetReference, Pose } from '../../../domain/photos/photoSet';
import { colors, durations, spacing } from '../../../theme';
import { PhotoImage } from '../components/PhotoImage';
import { useStoredImage } from '../components/useStoredImage';

interface ZoomablePhotoProps {
  set: PhotoSetReference;
  pose: Pose;
  /** `offset` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (offset: number) => void;
}

const MAX_SCALE = 5;
const SWIPE_DISTANCE = 48;

export function ZoomablePhoto({ set, pose, onSwipe }: ZoomablePhotoProps): ReactElement {
  const result = useStoredImage(set, pose, 'full');
  const scale = useSharedValue(1);
  const focalPoint = useSharedValue<[number, number, number]>([0, 0, 0]);

  const pinchGesture = usePinchGesture({
    onUpdate: event => {
      'worklet';
      if (scale.get() === 1) {
        focalPoint.set([event.focalX, event.focalY, 0]);
      }
      scale.set(Math.min(MAX_SCALE, Math.max(1, event.scale)));
    },
    onDeactivate: () => {
      'worklet';
      scale.set(withTiming(1, { duration: durations.cardSlide }));
    },
  });
  const swipeGesture = usePanGesture({
    maxPointers: 1,
    onDeactivate: event => {
      'worklet';
      if (!event.canceled && Math.abs(event.translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    },
  });
  const gesture = useCompetingGestures(pinchGesture, swipeGesture);
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: focalPoint.value,
    transform: [{ scale: scale.value }],
  }));

  if (result?.status === 'damaged') {
    return (
      <StateMessage
        icon={ImageOff}
        iconColor={colors.textDanger}
        title="This photo can’t be opened"
        message="Its file was changed or is missing, or its key stayed on another phone."
      />
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <PhotoImage result={result} label={describePhoto(set, pose)} resizeMode="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', marginHorizontal: -spacing.gutter },
});
