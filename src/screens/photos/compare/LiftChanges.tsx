import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { listMainLifts, type Comparison } from '../../../domain/photos/comparison';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectMovementLibrary, selectTrainingSummary } from '../../../store/log/logSelectors';
import { LiftChangeRow } from './LiftChangeRow';

interface LiftChangesProps {
  comparison: Comparison;
}

export function LiftChanges({ comparison }: LiftChangesProps): ReactElement | null {
  const summary = useAppSelector(selectTrainingSummary);
  const library = useAppSelector(selectMovementLibrary);
  const movements = listMainLifts(summary, library, comparison);
  if (movements.length === 0) {
    return null;
  }
  return (
    <ListGroup title="Main lifts" caption="Estimated 1RM">
      {movements.map(movement => (
        <LiftChangeRow key={movement.id} movement={movement} comparison={comparison} />
      ))}
    </ListGroup>
  );
}
