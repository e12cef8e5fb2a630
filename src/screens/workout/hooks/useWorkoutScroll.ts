import { useEffect, useRef, type ComponentProps } from 'react';
import { useWindowDimensions, type ScrollViewInstance, type ViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScrollBody } from '../../../components/layout/ScrollBody';
import { maxFontScales, spacing } from '../../../theme';
import { workoutSizes } from '../../../theme/workoutSizes';

export interface WorkoutScroll {
  scrollProps: ComponentProps<typeof ScrollBody>;
  scrollIntoView(view: ViewInstance | null): void;
}

const SCROLL_THROTTLE_MS = 16;

/** Keeps the content clear of the rest bar, and scrolls to the top when `groupId` changes. */
export function useWorkoutScroll(groupId: string | undefined): WorkoutScroll {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const scrollOffset = useRef(0);
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const animated = !useReducedMotion();
  // The space is reserved while the bar is hidden too, so that the end of a rest moves no row.
  const restBarHeight = workoutSizes.restBar * Math.min(fontScale, maxFontScales.display);
  const paddingBottom = restBarHeight + useSafeAreaInsets().bottom + spacing.sm;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [groupId]);

  return {
    scrollProps: {
      ref: scrollRef,
      contentContainerStyle: { paddingBottom },
      scrollEventThrottle: SCROLL_THROTTLE_MS,
      onScroll: event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      },
    },
    scrollIntoView: view =>
      view?.measureInWindow((_x, y, _width, height) => {
        const hiddenHeight = y + height + paddingBottom - windowHeight;
        if (hiddenHeight > 0) {
          scrollRef.current?.scrollTo({ y: scrollOffset.current + hiddenHeight, animated });
        }
      }),
  };
}
