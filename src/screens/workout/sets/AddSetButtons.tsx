import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import type { Barbell } from '../../../domain/weight/plates';
import { borderWidths, colors, spacing } from '../../../theme';
import { useAddSets } from '../hooks/useAddSets';

interface AddSetButtonsProps {
  exerciseId: string;
  barbell: Barbell | null;
}

const BUTTONS = [
  { kind: 'warmup', label: 'Warm-up' },
  { kind: 'added', label: 'Set' },
] as const;

function UnmemoizedAddSetButtons({ exerciseId, barbell }: AddSetButtonsProps): ReactElement {
  const addSets = useAddSets(exerciseId, barbell);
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
          onPress={() => addSets(kind)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

export const AddSetButtons = memo(UnmemoizedAddSetButtons);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.iconGap,
    marginHorizontal: spacing.cardGap,
    borderTopWidth: borderWidths.thin,
    borderColor: colors.divider,
  },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
