import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MuscleGroup } from '../../domain/movement/movement';
import { getMuscleGroupColor, radii, sizes } from '../../theme';

interface MuscleStripeProps {
  muscleGroup: MuscleGroup | null;
}

/** Stretches to the height of the row that contains it. */
export function MuscleStripe({ muscleGroup }: MuscleStripeProps): ReactElement {
  return <View style={[styles.stripe, { backgroundColor: getMuscleGroupColor(muscleGroup) }]} />;
}

const styles = StyleSheet.create({
  stripe: { width: sizes.stripe, alignSelf: 'stretch', borderRadius: radii.pill },
});
