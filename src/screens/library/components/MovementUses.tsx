import type { ReactElement } from 'react';
import { MuscleStripe } from '../../../components/graphics/MuscleStripe';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { formatWeekday } from '../../../domain/calendar/formatDate';
import type { Movement } from '../../../domain/movement/movement';
import { listMovementUses } from '../../../domain/program/dayEntries';
import { formatSetScheme } from '../../../domain/program/formatExercise';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectActiveProgramRecords } from '../../../store/plan/planSelectors';

interface MovementUsesProps {
  movement: Movement;
}

export function MovementUses({ movement }: MovementUsesProps): ReactElement | null {
  const records = useAppSelector(selectActiveProgramRecords);
  const uses = records ? listMovementUses(records, movement.id) : [];
  if (uses.length === 0) {
    return null;
  }
  return (
    <ListGroup title="In your plan">
      {uses.map(({ day, exercise }) => (
        <ListRow
          key={`${day.id}:${exercise.id}`}
          leading={<MuscleStripe muscleGroup={movement.muscleGroup} />}
          label={day.name}
          caption={formatWeekday(day.weekday, 'weekday')}
          value={formatSetScheme(exercise, movement.loadType)}
        />
      ))}
    </ListGroup>
  );
}
