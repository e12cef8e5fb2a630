import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { IconButton } from '../../../components/buttons/IconButton';
import { Card } from '../../../components/cards/Card';
import { SupersetTag } from '../../../components/chips/SupersetTag';
import { MuscleStripe } from '../../../components/graphics/MuscleStripe';
import { AppText } from '../../../components/text/AppText';
import type { DayEntry } from '../../../domain/program/dayEntries';
import { formatSetScheme } from '../../../domain/program/formatExercise';
import { convertIncrement } from '../../../domain/progression/prescription';
import { isWeightRequired } from '../../../domain/progression/weightSteps';
import { formatWeight } from '../../../domain/weight/formatWeight';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectUnits } from '../../../store/log/logSelectors';
import { colors, iconSizes, sizes, spacing } from '../../../theme';
import { formatClock } from '../../../utils/formatDuration';

interface ExerciseCardProps {
  entry: DayEntry;
  pairLetter?: 'A' | 'B';
  /** The rest after a set, or after a round of the pair. */
  restSec: number;
  sharedDayNames: string[];
  onPress: () => void;
  onOpenMenu: () => void;
}

export function ExerciseCard({
  entry: { exercise, movement },
  pairLetter,
  restSec,
  sharedDayNames,
  onPress,
  onOpenMenu,
}: ExerciseCardProps): ReactElement {
  const defaultUnit = useAppSelector(selectUnits);
  const { loadType } = movement;
  const increment = formatWeight(
    convertIncrement(exercise.increment, exercise.unit ?? defaultUnit),
  );
  const facts = [
    formatSetScheme(exercise, loadType),
    isWeightRequired(loadType) && (loadType === 'assisted' ? '−' : '+') + increment,
    pairLetter === 'A' ? 'Then\u00a0B' : `Rest\u00a0${formatClock(restSec)}`,
  ];

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.grip}>
        <GripVertical size={iconSizes.button} color={colors.textTertiary} />
      </View>
      <AppPressable onPress={onPress} style={styles.content}>
        <MuscleStripe muscleGroup={movement.muscleGroup} />
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <AppText variant="exerciseName" style={styles.name}>
              {movement.name}
            </AppText>
            {pairLetter && <SupersetTag letter={pairLetter} />}
          </View>
          <AppText variant="caption">{facts.filter(Boolean).join(' · ')}</AppText>
          {sharedDayNames.length > 0 && (
            <AppText variant="footnote" color={colors.textChart} numberOfLines={1}>
              Also on {sharedDayNames.join(', ')}
            </AppText>
          )}
        </View>
      </AppPressable>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={`Options for ${movement.name}`}
        onPress={onOpenMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  grip: { width: sizes.touchTarget, alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.rowPadding },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
