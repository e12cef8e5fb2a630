import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, fontWeights, getTint, radii, sizes, spacing } from '../../theme';
import { AppText } from '../text/AppText';

interface SupersetTagProps {
  letter: 'A' | 'B';
  /** Solid, for the exercise whose set is next. */
  isActive?: boolean;
}

export function SupersetTag({ letter, isActive }: SupersetTagProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Superset ${letter}`}
      style={[styles.tag, isActive && styles.active]}
    >
      <AppText
        variant="micro"
        color={isActive ? colors.textOnAction : colors.superset}
        style={styles.letter}
      >
        {letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...getTint(colors.superset),
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.chip,
    borderWidth: borderWidths.thin,
  },
  active: { backgroundColor: colors.superset },
  letter: { fontWeight: fontWeights.heavy },
});
