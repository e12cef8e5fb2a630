import Copy from 'lucide-react-native/icons/copy';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { colors, spacing } from '../../../theme';
import { WeekCard } from '../trends/WeekCard';

interface DayToolsProps {
  date: LocalDate;
  onCopyDay: () => void;
  onEditGoals: () => void;
}

export function DayTools({ date, onCopyDay, onEditGoals }: DayToolsProps): ReactElement {
  return (
    <View style={styles.tools}>
      <WeekCard date={date} />
      <ListGroup>
        <ListRow icon={Copy} iconColor={colors.textChart} label="Copy a day" onPress={onCopyDay} />
        <ListRow icon={Target} label="Nutrition goals" onPress={onEditGoals} />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: spacing.cardGap },
});
