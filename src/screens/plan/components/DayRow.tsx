import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BodyThumbnail } from '../../../components/graphics/BodyThumbnail';
import { ListItem } from '../../../components/lists/ListItem';
import { AppText } from '../../../components/text/AppText';
import { formatWeekday } from '../../../domain/calendar/formatDate';
import type { Movement } from '../../../domain/movement/movement';
import { getTrainedMuscles, listMuscleLabels } from '../../../domain/movement/trainedMuscles';
import type { ProgramDay } from '../../../domain/program/program';
import { colors, iconSizes, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';

interface DayRowProps {
  day: ProgramDay;
  movements: Movement[];
  isToday: boolean;
  isHighlighted: boolean;
  onPress: () => void;
}

export function DayRow({ day, movements, isToday, ...itemProps }: DayRowProps): ReactElement {
  const weekdayName = formatWeekday(day.weekday, 'shortWeekday');
  return (
    <ListItem {...itemProps}>
      <BodyThumbnail {...getTrainedMuscles(movements)} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="exerciseName" numberOfLines={3} style={styles.name}>
            {day.name}
          </AppText>
          <AppText variant="overline" color={isToday ? colors.action : undefined}>
            {isToday ? `${weekdayName} · Today` : weekdayName}
          </AppText>
        </View>
        <AppText variant="footnote" numberOfLines={2}>
          {movements.length > 0 ? listMuscleLabels(movements).join(' · ') : 'No exercises yet'}
        </AppText>
      </View>
      <View style={styles.count}>
        <AppText variant="caption">{formatCount(movements.length, 'lift')}</AppText>
        <ChevronRight size={iconSizes.row} color={colors.textSecondary} />
      </View>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.xxs },
});
