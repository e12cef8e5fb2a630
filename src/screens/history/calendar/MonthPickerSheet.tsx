import { monthsInYear } from 'date-fns/constants';
import { chunk, range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { Stepper } from '../../../components/forms/Stepper';
import { Sheet } from '../../../components/sheets/Sheet';
import { AppText } from '../../../components/text/AppText';
import { formatDate } from '../../../domain/calendar/formatDate';
import { addMonths, type LocalMonth } from '../../../domain/calendar/localDate';
import { MIN_DATE } from '../../../domain/history/sessionDetails';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectTrainingSummary } from '../../../store/log/logSelectors';
import { colors, getTint, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';

interface MonthPickerSheetProps {
  isVisible: boolean;
  month: LocalMonth;
  lastMonth: LocalMonth;
  onChange: (month: LocalMonth) => void;
  onClose: () => void;
}

const COLUMN_COUNT = 3;

export function MonthPickerSheet({
  month: selectedMonth,
  lastMonth,
  onChange,
  ...sheetProps
}: MonthPickerSheetProps): ReactElement {
  const { workoutDatesByMonth } = useAppSelector(selectTrainingSummary);
  const [year, setYear] = useState(Number(selectedMonth.slice(0, 4)));
  const months = range(monthsInYear).map(index => addMonths(`${year}-01`, index));

  function renderMonth(month: LocalMonth): ReactElement {
    const workoutCount = workoutDatesByMonth[month]?.length ?? 0;
    return (
      <Card
        key={month}
        variant="raised"
        isPadded={false}
        isDisabled={month > lastMonth}
        onPress={() => {
          onChange(month);
          sheetProps.onClose();
        }}
        style={[styles.month, month === selectedMonth && styles.selected]}
      >
        <AppText variant="bodyStrong">{formatDate(`${month}-01`, 'month')}</AppText>
        <AppText variant="footnote" align="center">
          {workoutCount > 0 ? formatCount(workoutCount, 'workout') : '–'}
        </AppText>
      </Card>
    );
  }

  return (
    <Sheet title="Go to month" {...sheetProps}>
      <Stepper
        label="Year"
        value={year}
        canDecrement={`${year}-01-01` > MIN_DATE}
        canIncrement={`${year + 1}-01` <= lastMonth}
        onDecrement={() => setYear(year - 1)}
        onIncrement={() => setYear(year + 1)}
      />
      {chunk(months, COLUMN_COUNT).map(row => (
        <View key={row[0]} style={styles.row}>
          {row.map(renderMonth)}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.cardGap },
  month: { flex: 1, alignItems: 'center', paddingVertical: spacing.cardGap },
  selected: getTint(colors.action),
});
