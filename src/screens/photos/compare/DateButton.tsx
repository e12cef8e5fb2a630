import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { SIDE_LABELS, type ComparisonSide } from '../../../domain/photos/comparison';
import { formatWeight } from '../../../domain/weight/formatWeight';
import {
  colors,
  iconSizes,
  maxFontScales,
  PHOTO_LABEL_COLOR,
  radii,
  spacing,
} from '../../../theme';
import { useBodyWeight } from '../components/useBodyWeight';

interface DateButtonProps {
  side: ComparisonSide;
  date: LocalDate;
  onPress: () => void;
}

export function DateButton({ side, date, onPress }: DateButtonProps): ReactElement {
  const bodyWeight = useBodyWeight(date);
  const dateText = formatDate(date, 'withYear');
  const weightText = bodyWeight && formatWeight(bodyWeight);
  return (
    <AppPressable
      aria-label={[`${SIDE_LABELS[side]} date`, dateText, weightText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.button, side === 'after' && styles.rightAligned]}
    >
      <View style={styles.date}>
        <AppText
          variant="footnoteStrong"
          color={colors.textData}
          maxFontSizeMultiplier={maxFontScales.fixed}
        >
          {dateText}
        </AppText>
        <ChevronDown size={iconSizes.inline} color={colors.textData} />
      </View>
      {weightText ? (
        <Figure variant="setValue" value={weightText} maxFontSizeMultiplier={maxFontScales.fixed} />
      ) : null}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.iconGap,
    borderRadius: radii.field,
    backgroundColor: PHOTO_LABEL_COLOR,
  },
  rightAligned: { alignItems: 'flex-end' },
  date: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
