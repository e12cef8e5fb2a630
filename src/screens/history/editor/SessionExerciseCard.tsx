import Link2 from 'lucide-react-native/icons/link-2';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Tag } from '../../../components/chips/Tag';
import { MuscleStripe } from '../../../components/graphics/MuscleStripe';
import { Divider } from '../../../components/layout/Divider';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListItem } from '../../../components/lists/ListItem';
import { AppText } from '../../../components/text/AppText';
import type { SessionExercise, SetLog } from '../../../domain/session/session';
import { RECORD_LABELS, type PersonalRecord } from '../../../domain/statistics/personalRecords';
import type { WeightUnit } from '../../../domain/weight/weight';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectMovementLibrary } from '../../../store/log/logSelectors';
import { colors, spacing } from '../../../theme';
import { SessionSetRow } from './SessionSetRow';

interface SessionExerciseCardProps {
  exercise: SessionExercise;
  record: PersonalRecord | undefined;
  unit: WeightUnit;
  menu: ReactNode;
  onPressSet: (set: SetLog) => void;
  onAddSet: () => void;
}

export function SessionExerciseCard({
  exercise,
  record,
  unit,
  menu,
  onPressSet,
  onAddSet,
}: SessionExerciseCardProps): ReactElement {
  const { name, note, pairId, isJustToday, sets } = exercise;
  const movement = useAppSelector(selectMovementLibrary).get(exercise.movementId);
  return (
    <ListGroup>
      <ListItem control={menu}>
        <MuscleStripe muscleGroup={movement?.muscleGroup ?? null} />
        <View style={styles.heading}>
          <AppText variant="exerciseName" role="heading" style={styles.fullLine}>
            {name}
          </AppText>
          {record && (
            <Tag icon={Trophy} color={colors.personalRecord} text={RECORD_LABELS[record.kind]} />
          )}
          {pairId !== null && <Tag icon={Link2} color={colors.superset} text="Superset" />}
          {isJustToday && <Tag color={colors.textChart} text="Doesn’t affect targets" />}
          {note !== '' && (
            <AppText variant="caption" style={styles.fullLine}>
              {note}
            </AppText>
          )}
        </View>
      </ListItem>
      {sets.map(set => (
        <SessionSetRow
          key={set.id}
          entry={{ exercise, set }}
          unit={unit}
          onPress={() => onPressSet(set)}
        />
      ))}
      <Divider />
      <Button
        isCompact
        variant="tertiary"
        color={colors.action}
        icon={Plus}
        label="Add set"
        aria-label={`Add set to ${name}`}
        onPress={onAddSet}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.iconGap },
  fullLine: { width: '100%' },
});
