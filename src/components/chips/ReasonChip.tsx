import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing, type Color } from '../../theme';
import { OptionalPressable } from '../buttons/OptionalPressable';
import { Tag } from './Tag';

interface ReasonChipProps {
  text: string;
  tone: keyof typeof REASON_APPEARANCES;
  /** Omit inside a row that is itself pressable. */
  onPress?: () => void;
}

export const REASON_APPEARANCES = {
  increase: { icon: TrendingUp, color: colors.action },
  hold: { icon: Repeat, color: colors.textChart },
  comeback: { icon: Sunrise, color: colors.warmup },
  reset: { icon: RotateCcw, color: colors.deload },
  start: { icon: Flag, color: colors.textData },
} satisfies Record<string, { icon: LucideIcon; color: Color }>;

export function ReasonChip({ text, tone, onPress }: ReasonChipProps): ReactElement {
  return (
    <OptionalPressable onPress={onPress} style={[styles.target, onPress && styles.pressable]}>
      <Tag text={text} {...REASON_APPEARANCES[tone]} />
    </OptionalPressable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center' },
  // Large text outgrows the minimum target, which otherwise provides this space.
  pressable: { paddingVertical: spacing.xs },
});
