import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { TrendLabel } from '../../../components/text/TrendLabel';
import type { Movement } from '../../../domain/movement/movement';
import {
  COMPARISON_SIDES,
  describeWeightChange,
  findNearestOneRepMax,
  type Comparison,
} from '../../../domain/photos/comparison';
import { toEstimateWeight } from '../../../domain/weight/convertWeight';
import { formatWeight } from '../../../domain/weight/formatWeight';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectUnits } from '../../../store/log/logSelectors';
import { useGetMovementHistoryQuery } from '../../../store/progress/movementHistoryApi';

interface LiftChangeRowProps {
  movement: Movement;
  comparison: Comparison;
}

export function LiftChangeRow({ movement, comparison }: LiftChangeRowProps): ReactElement {
  const units = useAppSelector(selectUnits);
  const { data: history, isError } = useGetMovementHistoryQuery(movement.id);
  if (!history) {
    return (
      <ListRow label={movement.name} caption={isError ? 'Couldn’t read its history' : undefined} />
    );
  }
  const [before, after] = COMPARISON_SIDES.map(side => {
    const oneRepMax = findNearestOneRepMax(history, comparison[side].date);
    return oneRepMax === null ? null : toEstimateWeight(oneRepMax, units);
  });
  if (!before || !after) {
    return <ListRow label={movement.name} caption="No estimate near one of these dates" />;
  }
  const { sign, text } = describeWeightChange(before, after);
  return (
    <ListRow
      label={movement.name}
      caption={`${formatWeight(before)} to ${formatWeight(after)}`}
      trailing={<TrendLabel change={sign} text={text} />}
    />
  );
}
