import type { TextStyle } from 'react-native';
import { sizes, spacing, workoutSizes } from '../../../theme';

/** Aligns the table's header with its rows. */
export const columnStyles = {
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  status: { width: sizes.dayDisc },
  last: { flex: 5.5 },
  weight: { flex: 6 },
  amount: { flex: 4, textAlign: 'center' },
  effort: { width: workoutSizes.effortColumn },
} as const satisfies Record<string, TextStyle>;
