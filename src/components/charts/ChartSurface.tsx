import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface ChartSurfaceProps {
  height: number;
  children: (width: number) => ReactNode;
}

/** Measures the available width and draws `children` once it is known. */
export function ChartSurface({ height, children }: ChartSurfaceProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="chart-surface"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
