import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { BodyMap } from '../../../components/graphics/BodyMap';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { MUSCLE_GROUP_LABELS } from '../../../domain/movement/movementLabels';
import type { MuscleSets } from '../../../domain/statistics/muscleSets';
import { colors, getMuscleGroupColor, progressSizes, sizes, spacing } from '../../../theme';
import { useIsListNarrow } from '../useIsListNarrow';

interface MuscleSetsCardProps {
  muscleSets: MuscleSets;
}

export function MuscleSetsCard({
  muscleSets: { groups, muscles },
}: MuscleSetsCardProps): ReactElement {
  const isStacked = useIsListNarrow();
  const maxSetCount = Math.max(1, ...groups.map(group => group.setCount));
  return (
    <Card style={[styles.card, !isStacked && styles.sideBySide]}>
      <BodyMap size={sizes.bodyMapSmall} {...muscles} />
      <View style={[styles.groups, isStacked ? styles.stackedGroups : styles.flexible]}>
        <AppText variant="overline" role="heading">
          Sets · last 7 days
        </AppText>
        {groups.map(({ muscleGroup, setCount }) => (
          <View key={muscleGroup} accessible style={styles.row}>
            <AppText variant="footnoteStrong" color={colors.textData} style={styles.label}>
              {MUSCLE_GROUP_LABELS[muscleGroup]}
            </AppText>
            <ProgressBar
              progress={setCount / maxSetCount}
              color={getMuscleGroupColor(muscleGroup)}
              style={styles.flexible}
            />
            <Figure variant="captionStrong" align="right" value={setCount} style={styles.count} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  groups: { gap: spacing.xs },
  stackedGroups: { alignSelf: 'stretch' },
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { minWidth: progressSizes.muscleLabelWidth },
  count: { minWidth: progressSizes.muscleCountWidth },
});
