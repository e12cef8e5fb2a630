import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { PlannedWorkout } from '../../../domain/schedule/plannedWorkouts';
import { useStartWorkout } from '../../../hooks/useStartWorkout';
import { useSkipWorkout } from '../useSkipWorkout';

interface PendingWorkoutCardProps {
  workout: PlannedWorkout;
  today: LocalDate;
}

/** Offers a missed workout beside today's, or today's after the lifter did another. */
export function PendingWorkoutCard({ workout, today }: PendingWorkoutCardProps): ReactElement {
  const { day, date } = workout;
  const { startWorkout } = useStartWorkout();
  const skipWorkout = useSkipWorkout();
  return (
    <ListGroup>
      <ListRow
        label={day.name}
        caption={date === today ? 'Planned for today' : `Missed on ${formatDate(date, 'weekday')}`}
        control={
          <View style={styles.buttons}>
            <Button
              isCompact
              variant="tertiary"
              label="Skip it"
              onPress={() => skipWorkout(workout)}
            />
            <Button
              isCompact
              variant="secondary"
              label="Do it"
              onPress={() => startWorkout({ kind: 'day', programDayId: day.id })}
            />
          </View>
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
