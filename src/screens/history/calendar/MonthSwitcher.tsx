import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { IconButton } from '../../../components/buttons/IconButton';
import { AppText } from '../../../components/text/AppText';
import { formatDate } from '../../../domain/calendar/formatDate';
import { addMonths, type LocalMonth } from '../../../domain/calendar/localDate';
import { useSheet } from '../../../hooks/useSheet';
import { colors, iconSizes, spacing } from '../../../theme';
import { MonthPickerSheet } from './MonthPickerSheet';

interface MonthSwitcherProps {
  month: LocalMonth;
  lastMonth: LocalMonth;
  onChange: (month: LocalMonth) => void;
}

export function MonthSwitcher(props: MonthSwitcherProps): ReactElement {
  const { month, lastMonth, onChange } = props;
  const sheet = useSheet();
  return (
    <View style={styles.row}>
      <AppPressable
        accessibilityHint="Jumps to another month"
        onPress={() => sheet.open()}
        style={styles.month}
      >
        <AppText variant="title" role={undefined} style={styles.title}>
          {formatDate(`${month}-01`, 'monthAndYear')}
        </AppText>
        <ChevronDown size={iconSizes.row} color={colors.textSecondary} />
      </AppPressable>
      <IconButton
        variant="plain"
        color={colors.textPrimary}
        icon={ChevronLeft}
        label="Previous month"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        variant="plain"
        color={colors.textPrimary}
        icon={ChevronRight}
        label="Next month"
        isDisabled={month >= lastMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
      <MonthPickerSheet key={sheet.key} {...props} {...sheet.props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.cardPadding,
    paddingRight: spacing.xs,
  },
  month: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
