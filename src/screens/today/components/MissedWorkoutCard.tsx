import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { PlannedWorkout } from '../../../domain/schedule/plannedWorkouts';
import { useStartWorkout } from '../../../hooks/useStartWorkout';
import { useSkipWorkout } from '../useSkipWorkout';

interface MissedWorkoutCardProps {
  workout: PlannedWorkout;
}

/** Offers a missed workout on a day that has its own. */
export function MissedWorkoutCard({ workout }: MissedWorkoutCardProps): ReactElement {
  const { day, date } = workout;
  const { startWorkout } = useStartWorkout();
  const skipWorkout = useSkipWorkout();
  return (
    <ListGroup>
      <ListRow
        label={day.name}
        caption={`Missed on ${formatDate(date, 'weekday')}`}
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
