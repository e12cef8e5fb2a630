import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import type { Session } from '../../../domain/session/session';
import { groupExercises } from '../../../domain/workout/setOrder';
import { spacing } from '../../../theme';
import { ExerciseStripe } from '../components/ExerciseStripe';

interface ReorderListProps {
  session: Session;
  onMove: (exerciseId: string, offset: -1 | 1) => void;
}

/** One row for each exercise or superset. */
export function ReorderList({ session, onMove }: ReorderListProps): ReactElement {
  const groups = groupExercises(session);
  return (
    <ListGroup variant="raised">
      {groups.map(
        ([exercise, partner], index) =>
          exercise && (
            <ListRow
              key={exercise.id}
              leading={<ExerciseStripe exercise={exercise} />}
              label={exercise.name}
              caption={partner && `Superset with ${partner.name}`}
              control={
                <View style={styles.buttons}>
                  <IconButton
                    icon={ArrowUp}
                    label={`Move ${exercise.name} up`}
                    isDisabled={index === 0}
                    onPress={() => onMove(exercise.id, -1)}
                  />
                  <IconButton
                    icon={ArrowDown}
                    label={`Move ${exercise.name} down`}
                    isDisabled={index === groups.length - 1}
                    onPress={() => onMove(exercise.id, 1)}
                  />
                </View>
              }
            />
          ),
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
