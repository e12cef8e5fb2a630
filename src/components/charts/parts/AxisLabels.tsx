import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chartSizes, colors, maxFontScales, typography, type Color } from '../../../theme';
import { AppText } from '../../text/AppText';
import type { AxisLabel } from '../geometry/axes';

interface AxisLabelsProps {
  side: 'left' | 'right' | 'bottom';
  labels: readonly AxisLabel[];
  color?: Color;
}

export function AxisLabels({ side, labels, color }: AxisLabelsProps): ReactElement {
  const sideStyle = { left: styles.left, right: styles.right, bottom: styles.bottom }[side];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {labels.map(({ text, position, isSelected }) => (
        <AppText
          key={position}
          variant="micro"
          color={isSelected ? colors.textPrimary : color}
          maxFontSizeMultiplier={maxFontScales.fixed}
          style={[
            sideStyle,
            side === 'bottom'
              ? { left: position - chartSizes.dateLabelWidth / 2 }
              : { top: position - typography.micro.lineHeight / 2 },
          ]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  left: { position: 'absolute', left: 0 },
  right: { position: 'absolute', right: 0 },
  bottom: {
    position: 'absolute',
    bottom: 0,
    width: chartSizes.dateLabelWidth,
    textAlign: 'center',
  },
});
