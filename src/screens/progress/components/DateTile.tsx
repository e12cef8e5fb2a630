import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { colors, maxFontScales, radii, sizes } from '../../../theme';

interface DateTileProps {
  date: LocalDate;
  /** What is written above the day of the month. */
  heading: 'month' | 'shortWeekday';
}

export function DateTile({ date, heading }: DateTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <AppText variant="micro" maxFontSizeMultiplier={maxFontScales.fixed}>
        {formatDate(date, heading)}
      </AppText>
      <AppText variant="exerciseName" maxFontSizeMultiplier={maxFontScales.fixed}>
        {formatDate(date, 'day')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tileMedium,
    minHeight: sizes.tileMedium,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
});
