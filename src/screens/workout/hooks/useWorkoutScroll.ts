import { useCallback, useLayoutEffect, useRef, type ComponentProps } from 'react';
import { useWindowDimensions, type ScrollViewInstance, type ViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScrollBody } from '../../../components/layout/ScrollBody';
import { maxFontScales, spacing, workoutSizes } from '../../../theme';

export interface WorkoutScroll {
  scrollProps: ComponentProps<typeof ScrollBody>;
  scrollIntoView(view: ViewInstance | null): void;
}

const SCROLL_THROTTLE_MS = 16;

/** Keeps the content clear of the rest bar, and scrolls to the top when `exerciseId` changes. */
export function useWorkoutScroll(exerciseId: string | null | undefined): WorkoutScroll {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const viewport = useRef({ offset: 0, height: Infinity });
  const { fontScale } = useWindowDimensions();
  const animated = !useReducedMotion();
  // The space is reserved while the bar is hidden too, so that the end of a rest moves no row.
  const restBarHeight = workoutSizes.restBar * Math.min(fontScale, maxFontScales.display);
  const paddingBottom = restBarHeight + useSafeAreaInsets().bottom + spacing.sm;

  useLayoutEffect(() => {
    viewport.current.offset = 0;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [exerciseId]);

  const scrollIntoView = useCallback(
    (view: ViewInstance | null) => {
      const content = scrollRef.current?.getInnerViewRef();
      if (!view || !content) {
        return;
      }
      view.measureLayout(content, (_left, top, _width, height) => {
        const { offset, height: viewportHeight } = viewport.current;
        const y = Math.max(Math.min(offset, top), top + height + paddingBottom - viewportHeight);
        if (y !== offset) {
          scrollRef.current?.scrollTo({ y, animated });
        }
      });
    },
    [paddingBottom, animated],
  );

  return {
    scrollIntoView,
    scrollProps: {
      ref: scrollRef,
      contentContainerStyle: { paddingBottom },
      scrollEventThrottle: SCROLL_THROTTLE_MS,
      onLayout: event => {
        viewport.current.height = event.nativeEvent.layout.height;
      },
      onScroll: event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      },
    },
  };
}
