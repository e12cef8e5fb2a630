import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { findNearestIndex } from '../geometry/axes';

interface ChartScrubberProps {
  label: string;
  /** What screen readers say for the selected item. */
  valueText?: string;
  /** The x coordinate of each item, ascending. */
  positions: readonly number[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const DRAG_ACTIVATION_DISTANCE = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Covers a chart and selects an item on a tap, a horizontal drag or a screen reader's adjustment. */
export function ChartScrubber({
  label,
  valueText,
  positions,
  selectedIndex,
  onSelect,
}: ChartScrubberProps): ReactElement {
  const lastIndex = positions.length - 1;

  function selectNearest({ x }: { x: number }): void {
    onSelect(findNearestIndex(positions, x));
  }

  const tap = useTapGesture({ disableReanimated: true, onActivate: selectNearest });
  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    failOffsetY: [-2 * DRAG_ACTIVATION_DISTANCE, 2 * DRAG_ACTIVATION_DISTANCE],
    onUpdate: selectNearest,
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSelect(clamp(selectedIndex + step, 0, lastIndex));
        }}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
