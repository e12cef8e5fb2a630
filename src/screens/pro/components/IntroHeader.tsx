import { range } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { FREE_WORKOUT_LIMIT } from '../../../domain/entitlement/freeWorkouts';
import { borderWidths, colors, getTint, iconSizes, radii, sizes, spacing } from '../../../theme';

interface IntroHeaderProps {
  onClose: () => void;
}

export function IntroHeader({ onClose }: IntroHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View aria-hidden style={styles.workouts}>
        {range(FREE_WORKOUT_LIMIT).map(index => (
          <View key={index} style={styles.disc}>
            <Check size={iconSizes.inline} color={colors.action} />
          </View>
        ))}
      </View>
      <IconButton icon={X} color={colors.textData} label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  workouts: { flex: 1, flexDirection: 'row', gap: spacing.iconGap },
  disc: {
    ...getTint(colors.action),
    width: sizes.statusDisc,
    height: sizes.statusDisc,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.thin,
    borderRadius: radii.pill,
  },
});
