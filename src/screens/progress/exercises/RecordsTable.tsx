import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Figure } from '../../../components/text/Figure';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { formatPastDate } from '../../../domain/history/formatHistoryDate';
import {
  formatRecordValue,
  RECORD_LABELS,
  type PersonalRecord,
} from '../../../domain/statistics/personalRecords';
import type { WeightUnit } from '../../../domain/weight/weight';
import { colors } from '../../../theme';

interface RecordsTableProps {
  records: readonly PersonalRecord[];
  today: LocalDate;
  unit: WeightUnit;
}

export function RecordsTable({ records, today, unit }: RecordsTableProps): ReactElement | null {
  const navigation = useNavigation();
  if (records.length === 0) {
    return null;
  }
  return (
    <ListGroup title="Records" variant="record">
      {records.map(record => (
        <ListRow
          key={record.kind}
          label={RECORD_LABELS[record.kind]}
          caption={formatPastDate(record.entry.date, today)}
          trailing={
            <Figure color={colors.personalRecord} value={formatRecordValue(record, unit)} />
          }
          onPress={() => navigation.navigate('SessionDetail', { sessionId: record.entry.id })}
        />
      ))}
    </ListGroup>
  );
}
