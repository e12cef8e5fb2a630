import MoveRight from 'lucide-react-native/icons/move-right';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import type { LiftInsights } from '../../../domain/statistics/liftInsights';
import { formatMetricValue } from '../../../domain/statistics/metrics';
import { formatTopSet } from '../../../domain/statistics/personalRecords';
import type { WeightUnit } from '../../../domain/weight/weight';
import { colors } from '../../../theme';

interface LiftInsightGroupsProps {
  insights: LiftInsights;
  unit: WeightUnit;
  onSelectMovement: (movementId: string) => void;
}

const MAX_NEAR_RECORD_COUNT = 3;

export function LiftInsightGroups({
  insights: { nearRecords, stalls },
  unit,
  onSelectMovement,
}: LiftInsightGroupsProps): ReactElement {
  return (
    <>
      {nearRecords.length > 0 && (
        <ListGroup title="Close to a record">
          {nearRecords
            .slice(0, MAX_NEAR_RECORD_COUNT)
            .map(({ trend: { movement, metric }, best, gap }) => (
              <ListRow
                key={movement.id}
                icon={Target}
                label={movement.name}
                caption={`${metric.label} is ${formatMetricValue(gap, metric, unit)} from your best, ${formatMetricValue(best, metric, unit)}`}
                onPress={() => onSelectMovement(movement.id)}
              />
            ))}
        </ListGroup>
      )}
      {stalls.length > 0 && (
        <ListGroup title="Stalled">
          {stalls.map(({ trend: { movement, latestEntry }, sessionCount }) => (
            <ListRow
              key={movement.id}
              icon={MoveRight}
              iconColor={colors.textChart}
              label={movement.name}
              caption={`${formatTopSet(latestEntry, movement.loadType, unit)} · no gain over ${sessionCount} sessions`}
              onPress={() => onSelectMovement(movement.id)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
