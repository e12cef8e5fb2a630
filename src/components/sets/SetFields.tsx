import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LoadType } from '../../domain/movement/movement';
import type { SessionExercise, SetLog } from '../../domain/session/session';
import { getIncrement, toSetAmount } from '../../domain/session/setInput';
import { getRepsOrSeconds } from '../../domain/statistics/setMeasures';
import type { WeightUnit } from '../../domain/weight/weight';
import { colors, iconSizes, spacing } from '../../theme';
import { AppText } from '../text/AppText';
import { AmountStepper } from './AmountStepper';
import { WeightStepper } from './WeightStepper';

interface SetFieldsProps {
  exercise: Pick<SessionExercise, 'loadType' | 'plan'>;
  set: SetLog;
  unit: WeightUnit;
  weightError: string | null;
  onChange: (changes: Partial<SetLog>) => void;
}

const WEIGHT_LABELS: Record<LoadType, string> = {
  external: 'Weight',
  bodyweight: 'Added weight',
  assisted: 'Assistance',
  timed: 'Added weight',
};

export function SetFields({
  exercise,
  set,
  unit,
  weightError,
  onChange,
}: SetFieldsProps): ReactElement {
  const { loadType, plan } = exercise;
  return (
    <>
      <WeightStepper
        label={WEIGHT_LABELS[loadType]}
        weight={set.weight}
        step={{ value: getIncrement(exercise, unit), unit }}
        error={weightError}
        onChange={weight => onChange({ weight })}
      />
      <AmountStepper
        amount={getRepsOrSeconds(set)}
        target={set.kind === 'working' ? plan?.target.reps : undefined}
        loadType={loadType}
        onChange={amount => onChange(toSetAmount(amount, loadType))}
      />
      <View style={styles.hint}>
        <Calculator size={iconSizes.inline} color={colors.textSecondary} />
        <AppText variant="caption">Tap a value to type it</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.iconGap,
  },
});
