import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Figure } from '../../../components/text/Figure';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { formatPastDate } from '../../../domain/history/formatHistoryDate';
import { formatRecordValue, RECORD_LABELS } from '../../../domain/statistics/personalRecords';
import type { RecordResult } from '../../../domain/statistics/recordResults';
import type { WeightUnit } from '../../../domain/weight/weight';
import { colors } from '../../../theme';
import { useIsListNarrow } from '../useIsListNarrow';

interface RecentRecordsProps {
  /** Oldest first. */
  results: readonly RecordResult[];
  today: LocalDate;
  unit: WeightUnit;
  onSelectMovement: (movementId: string) => void;
}

const MAX_ROW_COUNT = 5;

export function RecentRecords({
  results,
  today,
  unit,
  onSelectMovement,
}: RecentRecordsProps): ReactElement | null {
  const isNarrow = useIsListNarrow();
  if (results.length === 0) {
    return null;
  }
  return (
    <ListGroup title="Recent records" variant="record">
      {results
        .slice(-MAX_ROW_COUNT)
        .reverse()
        .map(({ movement, record }) => (
          <ListRow
            key={record.entry.id + movement.id}
            icon={isNarrow ? undefined : Trophy}
            iconColor={colors.personalRecord}
            label={movement.name}
            caption={`${formatPastDate(record.entry.date, today)} · ${RECORD_LABELS[record.kind]}`}
            trailing={
              <Figure
                variant="bodyStrong"
                color={colors.personalRecord}
                value={formatRecordValue(record, unit)}
              />
            }
            hasChevron={false}
            onPress={() => onSelectMovement(movement.id)}
          />
        ))}
    </ListGroup>
  );
}
