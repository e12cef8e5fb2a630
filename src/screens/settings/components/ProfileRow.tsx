import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../components/graphics/Logo';
import { ListItem } from '../../../components/lists/ListItem';
import { AppText } from '../../../components/text/AppText';
import { formatDate } from '../../../domain/calendar/formatDate';
import { listWorkoutDates } from '../../../domain/statistics/trainingSummary';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectTrainingSummary } from '../../../store/log/logSelectors';
import { colors, sizes, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';

export function ProfileRow(): ReactElement {
  const dates = listWorkoutDates(useAppSelector(selectTrainingSummary));
  const [firstDate] = dates;
  return (
    <ListItem style={styles.row}>
      <Logo size={sizes.largeTouchTarget} />
      <View style={styles.text}>
        <AppText variant="exerciseName">Your training</AppText>
        <AppText variant="caption" color={colors.textData}>
          {firstDate
            ? `${formatCount(dates.length, 'workout')} since ${formatDate(firstDate, 'monthAndYear')}`
            : 'No workouts yet'}
        </AppText>
      </View>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.cardPadding },
  text: { flex: 1, gap: spacing.xxs },
});
