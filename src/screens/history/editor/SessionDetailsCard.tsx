import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListItem } from '../../../components/lists/ListItem';
import { ListRow } from '../../../components/lists/ListRow';
import { AppText } from '../../../components/text/AppText';
import { formatDate } from '../../../domain/calendar/formatDate';
import { toTimeOfDay } from '../../../domain/calendar/timeOfDay';
import { formatFullDate } from '../../../domain/history/formatHistoryDate';
import type { Session } from '../../../domain/session/session';
import { colors } from '../../../theme';

interface SessionDetailsCardProps {
  session: Session;
  onPress: () => void;
}

export function SessionDetailsCard({ session, onPress }: SessionDetailsCardProps): ReactElement {
  const dateText = useIsNarrowLayout()
    ? `${formatDate(session.date, 'shortWeekday')} ${formatDate(session.date, 'withYear')}`
    : formatFullDate(session.date);
  return (
    <ListGroup variant="hero">
      <ListRow
        icon={CalendarDays}
        label={dateText}
        caption={`Started at ${toTimeOfDay(session.startedAt)}`}
        control={
          <IconButton
            variant="plain"
            icon={Pencil}
            color={colors.action}
            label="Edit date and note"
            onPress={onPress}
          />
        }
      />
      {session.note !== '' && (
        <ListItem>
          <AppText variant="caption" color={colors.textData} style={styles.note}>
            {session.note}
          </AppText>
        </ListItem>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1 },
});
