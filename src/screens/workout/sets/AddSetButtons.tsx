import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import type { SessionExercise } from '../../../domain/session/session';
import { borderWidths, colors, spacing } from '../../../theme';
import { useAddSets } from '../hooks/useAddSets';

interface AddSetButtonsProps {
  exercise: SessionExercise;
}

const BUTTONS = [
  { kind: 'warmup', label: 'Warm-up' },
  { kind: 'added', label: 'Set' },
] as const;

export function AddSetButtons({ exercise }: AddSetButtonsProps): ReactElement {
  const { addSet } = useAddSets(exercise);
  return (
    <View style={styles.row}>
      {BUTTONS.map(({ kind, label }) => (
        <Button
          key={kind}
          variant="tertiary"
          color={colors.textSecondary}
          icon={Plus}
          label={label}
          aria-label={`Add ${label.toLowerCase()}`}
          onPress={() => addSet(kind)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginTop: spacing.iconGap,
    marginHorizontal: spacing.cardGap,
    borderTopWidth: borderWidths.thin,
    borderColor: colors.divider,
  },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
