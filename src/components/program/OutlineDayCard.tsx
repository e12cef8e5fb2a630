import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWeekday } from '../../domain/calendar/formatDate';
import type { MovementLibrary } from '../../domain/movement/movementLibrary';
import { getTrainedMuscles } from '../../domain/movement/trainedMuscles';
import { formatSetScheme } from '../../domain/program/formatExercise';
import type { OutlineDay, OutlineExercise } from '../../domain/program/programOutline';
import { colors, spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import { Card } from '../cards/Card';
import { SurfaceContext } from '../cards/SurfaceContext';
import { SupersetTag } from '../chips/SupersetTag';
import { BodyThumbnail } from '../graphics/BodyThumbnail';
import { MuscleStripe } from '../graphics/MuscleStripe';
import { Divider } from '../layout/Divider';
import { AppText } from '../text/AppText';
import { Overline } from '../text/Overline';

export interface OutlineDayCardProps {
  day: OutlineDay;
  library: MovementLibrary;
  /** Drawn under an exercise's row, such as its first target. */
  renderExerciseDetail?: (exercise: OutlineExercise) => ReactNode;
}

export function OutlineDayCard({
  day,
  library,
  renderExerciseDetail,
}: OutlineDayCardProps): ReactElement {
  const isOnCard = useContext(SurfaceContext) === 'card';
  const rows = day.exercises.flatMap((exercise, index) => {
    const movement = library.get(exercise.movementId);
    const pair = day.pairs.find(indexes => indexes.includes(index));
    return movement ? { exercise, movement, index, pair } : [];
  });

  return (
    <Card variant={isOnCard ? 'raised' : 'plain'} style={styles.card}>
      <View style={styles.header}>
        <BodyThumbnail {...getTrainedMuscles(rows.map(row => row.movement))} />
        <View style={styles.titles}>
          <Overline text={formatWeekday(day.weekday, 'weekday')} />
          <AppText variant="exerciseName" role="heading">
            {day.name}
          </AppText>
        </View>
        <AppText variant="caption">{formatCount(rows.length, 'exercise')}</AppText>
      </View>
      <Divider />
      {rows.map(({ exercise, movement, index, pair }) => (
        <View key={index} accessible style={styles.row}>
          <MuscleStripe muscleGroup={movement.muscleGroup} />
          <View style={styles.exercise}>
            <View style={styles.row}>
              <View style={styles.nameRow}>
                <AppText variant="bodyStrong" style={styles.name}>
                  {movement.name}
                </AppText>
                {pair && <SupersetTag letter={pair[0] === index ? 'A' : 'B'} />}
              </View>
              <AppText variant="captionStrong" color={colors.textData}>
                {formatSetScheme(exercise, movement.loadType)}
              </AppText>
            </View>
            {renderExerciseDetail?.(exercise)}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  exercise: { flex: 1, gap: spacing.xs },
  nameRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
