import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListItem } from '../../../components/lists/ListItem';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { formatSet } from '../../../domain/session/formatSet';
import { isWeightMissing } from '../../../domain/session/setInput';
import type { WeightUnit } from '../../../domain/weight/weight';
import type { WorkoutSet } from '../../../domain/workout/activeWorkout';
import { formatSetName } from '../../../domain/workout/describeWorkout';
import { colors, iconSizes, sizes, spacing } from '../../../theme';

interface SessionSetRowProps {
  entry: WorkoutSet;
  unit: WeightUnit;
  onPress: () => void;
}

export function SessionSetRow({ entry, unit, onPress }: SessionSetRowProps): ReactElement {
  const { exercise, set } = entry;
  const effort = set.rpe === null ? null : `RPE ${set.rpe}`;
  const remark = isWeightMissing(set, exercise.loadType) ? 'No weight' : effort;
  return (
    <ListItem onPress={onPress} style={styles.row}>
      <AppText
        variant="caption"
        color={set.kind === 'warmup' ? colors.warmup : undefined}
        style={styles.name}
      >
        {formatSetName(entry)}
      </AppText>
      <Figure value={formatSet(set, exercise.loadType, unit)} style={styles.result} />
      {remark !== null && <AppText variant="footnoteStrong">{remark}</AppText>}
      <View role="img" aria-label={`Edit ${exercise.name}`}>
        <Pencil size={iconSizes.inline} color={colors.textTertiary} />
      </View>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs, paddingRight: spacing.xxl },
  name: { minWidth: sizes.touchTarget },
  result: { flex: 1 },
});
