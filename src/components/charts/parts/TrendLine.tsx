import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { opacities, type Color } from '../../../theme';

interface TrendLineProps {
  linePath: string;
  /** Filled with a gradient that fades downwards. */
  areaPath?: string;
  color: Color;
  strokeWidth: number;
}

export function TrendLine({
  linePath,
  areaPath,
  color,
  strokeWidth,
}: TrendLineProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      {areaPath ? (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={color} stopOpacity={opacities.tintBorder} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={areaPath} fill={`url(#${gradientId})`} />
        </>
      ) : null}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
