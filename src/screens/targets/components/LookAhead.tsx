import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { REASON_APPEARANCES } from '../../../components/chips/ReasonChip';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListItem } from '../../../components/lists/ListItem';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { listLookAheadRows } from '../../../domain/progression/presentation/lookAhead';
import type { ExercisePlan } from '../../../domain/progression/progression';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { colors, iconSizes, sizes } from '../../../theme';

interface LookAheadProps {
  plan: ExercisePlan;
  date: LocalDate;
}

export function LookAhead({ plan, date }: LookAheadProps): ReactElement | null {
  const isToday = useCurrentDate() === date;
  const rows = listLookAheadRows(plan, date);
  if (rows.length === 0) {
    return null;
  }
  return (
    <ListGroup
      variant="well"
      title={isToday ? 'What today would earn' : 'What it would earn'}
      caption={isToday ? 'Next time' : 'The time after'}
    >
      {rows.map(({ condition, outcome, tone }) => {
        const { icon: Icon, color } = REASON_APPEARANCES[tone];
        return (
          <ListItem key={condition} accessible style={styles.row}>
            <Icon size={iconSizes.inline} color={color} />
            <AppText variant="caption" color={colors.textData} style={styles.condition}>
              {condition}
            </AppText>
            <Figure variant="bodyStrong" align="right" value={outcome} style={styles.outcome} />
          </ListItem>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  condition: { flex: 1 },
  outcome: { maxWidth: '50%' },
});
