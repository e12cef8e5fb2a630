import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactElement } from 'react';
import { FieldError } from '../../components/forms/FieldError';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { addDays, type LocalDate } from '../../domain/calendar/localDate';
import { createPastDateSchema } from '../../domain/history/sessionDetails';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCurrentDate } from '../../hooks/useClockValue';
import { selectActiveProgram } from '../../store/log/logSelectors';
import { colors } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import { DateRow } from '../progress/components/DateRow';

interface PastWorkoutMenuProps {
  isVisible: boolean;
  /** Defaults to yesterday. */
  date: LocalDate | undefined;
  onClose: () => void;
}

export function PastWorkoutMenu({
  date: initialDate,
  ...sheetProps
}: PastWorkoutMenuProps): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const days = useAppSelector(selectActiveProgram)?.days ?? [];
  const [date, setDate] = useState(initialDate ?? addDays(today, -1));
  const dateError = createPastDateSchema(today).safeParse(date).error?.issues[0]?.message;

  function openDraft(programDayId?: string): void {
    if (!dateError) {
      sheetProps.onClose();
      navigation.navigate('PastWorkout', { date, programDayId });
    }
  }

  return (
    <Sheet title="Log a past workout" {...sheetProps}>
      <ListGroup variant="raised">
        <DateRow value={date} onChange={setDate} />
      </ListGroup>
      <FieldError message={dateError} />
      <ListGroup title="Start from" variant="raised">
        {days
          .filter(day => day.exerciseIds.length > 0)
          .map(day => (
            <ListRow
              key={day.id}
              icon={Dumbbell}
              iconColor={colors.textChart}
              label={day.name}
              caption={formatCount(day.exerciseIds.length, 'exercise')}
              onPress={() => openDraft(day.id)}
            />
          ))}
        <ListRow
          icon={ListPlus}
          iconColor={colors.textChart}
          label="Empty workout"
          caption="Pick the exercises yourself"
          onPress={() => openDraft()}
        />
      </ListGroup>
    </Sheet>
  );
}
