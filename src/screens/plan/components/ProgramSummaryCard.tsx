import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { Tag } from '../../../components/chips/Tag';
import { AppText } from '../../../components/text/AppText';
import { formatWeekday } from '../../../domain/calendar/formatDate';
import { sortByWeekday, type ProgramDay } from '../../../domain/program/program';
import { colors, iconSizes, radii, spacing } from '../../../theme';

interface ProgramSummaryCardProps {
  name: string;
  description: string;
  days: readonly Pick<ProgramDay, 'weekday'>[];
  onPress: () => void;
}

export function ProgramSummaryCard({
  name,
  description,
  days,
  onPress,
}: ProgramSummaryCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="exerciseName">{name}</AppText>
        <AppText variant="caption" numberOfLines={3}>
          {description}
        </AppText>
        <View style={styles.weekdays}>
          {sortByWeekday(days).map(({ weekday }) => (
            <Tag
              key={weekday}
              text={formatWeekday(weekday, 'shortWeekday')}
              color={colors.textChart}
            />
          ))}
        </View>
      </View>
      <ChevronRight size={iconSizes.row} color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, borderRadius: radii.frame },
  text: { flex: 1, gap: spacing.xxs },
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
