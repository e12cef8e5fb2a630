import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, spacing } from '../../theme';
import { AppText } from './AppText';

interface TrendLabelProps {
  /** Only the sign is used: it selects the arrow. */
  change: number;
  /** The unsigned amount, such as `8% vs prior week`. */
  text: string;
}

const UP = { Icon: ArrowUp, labelPrefix: 'Up ' };
const DOWN = { Icon: ArrowDown, labelPrefix: 'Down ' };
const UNCHANGED = { Icon: ArrowRight, labelPrefix: '' };

export function TrendLabel({ change, text }: TrendLabelProps): ReactElement {
  const direction = change > 0 ? UP : DOWN;
  const { Icon, labelPrefix } = change === 0 ? UNCHANGED : direction;
  return (
    <View accessible role="img" aria-label={labelPrefix + text} style={styles.row}>
      <Icon size={iconSizes.inline} color={colors.textData} />
      <AppText variant="footnoteStrong" color={colors.textData} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
