import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { formatSet } from '../../../domain/session/formatSet';
import type { SessionExercise } from '../../../domain/session/session';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectUnits } from '../../../store/log/logSelectors';
import { ExerciseStripe } from '../../workout/components/ExerciseStripe';

interface UnplannedExercisesProps {
  exercises: SessionExercise[];
}

export function UnplannedExercises({ exercises }: UnplannedExercisesProps): ReactElement {
  const units = useAppSelector(selectUnits);
  return (
    <ListGroup title="Outside your plan">
      {exercises.map(exercise => (
        <ListRow
          key={exercise.id}
          leading={<ExerciseStripe exercise={exercise} />}
          label={exercise.name}
          caption={exercise.sets.map(set => formatSet(set, exercise.loadType, units)).join(' · ')}
        />
      ))}
    </ListGroup>
  );
}
