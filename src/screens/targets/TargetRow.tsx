import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReasonChip } from '../../components/chips/ReasonChip';
import { SupersetTag } from '../../components/chips/SupersetTag';
import { MuscleStripe } from '../../components/graphics/MuscleStripe';
import { ListItem, type ListItemProps } from '../../components/lists/ListItem';
import { AppText } from '../../components/text/AppText';
import { Figure } from '../../components/text/Figure';
import type { MuscleGroup } from '../../domain/movement/movement';
import { formatReason } from '../../domain/progression/presentation/formatReason';
import { formatTarget } from '../../domain/progression/presentation/formatTarget';
import type { ExercisePlan } from '../../domain/progression/progression';
import { colors, iconSizes, spacing } from '../../theme';

interface TargetRowProps extends Pick<ListItemProps, 'onPress'> {
  name: string;
  muscleGroup: MuscleGroup | null;
  plan: ExercisePlan;
  /** Shown before an arrow to the target, such as `55 kg`. */
  previousTarget?: string | null;
  supersetLetter?: 'A' | 'B';
}

export function TargetRow({
  name,
  muscleGroup,
  plan,
  previousTarget,
  supersetLetter,
  onPress,
}: TargetRowProps): ReactElement {
  return (
    <ListItem onPress={onPress} style={styles.row}>
      <MuscleStripe muscleGroup={muscleGroup} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <View style={styles.inline}>
            <AppText variant="exerciseName" style={styles.shrinkable}>
              {name}
            </AppText>
            {supersetLetter && <SupersetTag letter={supersetLetter} />}
          </View>
          <View style={styles.inline}>
            {previousTarget ? (
              <>
                <AppText variant="caption">{previousTarget}</AppText>
                <ArrowRight size={iconSizes.inline} color={colors.textSecondary} />
              </>
            ) : null}
            <Figure value={formatTarget(plan)} style={styles.shrinkable} />
          </View>
        </View>
        <ReasonChip {...formatReason(plan)} />
      </View>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.iconGap },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  inline: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
  shrinkable: { flexShrink: 1 },
});
