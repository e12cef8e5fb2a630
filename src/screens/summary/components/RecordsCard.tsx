import { lowerFirst } from 'es-toolkit';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Figure } from '../../../components/text/Figure';
import type { Session } from '../../../domain/session/session';
import {
  formatRecordValue,
  formatTopSet,
  RECORD_LABELS,
} from '../../../domain/statistics/personalRecords';
import type { RecordResult } from '../../../domain/statistics/recordResults';
import { getExerciseUnit } from '../../../domain/workout/describeWorkout';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectUnits } from '../../../store/log/logSelectors';
import { colors } from '../../../theme';

interface RecordsCardProps {
  session: Session;
  records: RecordResult[];
}

export function RecordsCard({ session, records }: RecordsCardProps): ReactElement {
  const units = useAppSelector(selectUnits);
  return (
    <ListGroup variant="record">
      {records.map(({ movement, record }) => {
        const exercise = session.exercises.find(({ movementId }) => movementId === movement.id);
        const unit = exercise ? getExerciseUnit(exercise, units) : units;
        const value =
          record.kind === 'heaviestWeight'
            ? formatTopSet(record.entry, movement.loadType, unit)
            : formatRecordValue(record, unit);
        return (
          <ListRow
            key={movement.id}
            icon={Trophy}
            iconColor={colors.personalRecord}
            label={movement.name}
            caption={`Record · ${lowerFirst(RECORD_LABELS[record.kind])}`}
            trailing={<Figure value={value} color={colors.personalRecord} />}
          />
        );
      })}
    </ListGroup>
  );
}
