import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { StateMessage } from '../../../components/states/StateMessage';
import { formatDate } from '../../../domain/calendar/formatDate';
import { getMonth, type LocalMonth } from '../../../domain/calendar/localDate';
import { listWorkoutDates } from '../../../domain/statistics/trainingSummary';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectTrainingSummary } from '../../../store/log/logSelectors';

interface EmptyMonthProps {
  month: LocalMonth;
  onChangeMonth: (month: LocalMonth) => void;
}

/** Offers the nearest earlier month that has a workout. */
export function EmptyMonth({ month, onChangeMonth }: EmptyMonthProps): ReactElement {
  const workoutDates = listWorkoutDates(useAppSelector(selectTrainingSummary));
  const previousDate = workoutDates.filter(date => getMonth(date) < month).at(-1);
  const action = previousDate
    ? {
        label: `Show ${formatDate(previousDate, 'monthAndYear')}`,
        onPress: (): void => onChangeMonth(getMonth(previousDate)),
      }
    : undefined;
  return (
    <StateMessage
      icon={CalendarDays}
      title="No workouts this month"
      message="Trained without your phone? Tap the day to add it."
      action={action}
    />
  );
}
