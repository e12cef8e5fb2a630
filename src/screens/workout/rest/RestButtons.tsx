import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { adjustRest, REST_STEP_SEC, skipRest } from '../../../domain/workout/timers';
import { colors, sizes, spacing } from '../../../theme';
import { useWorkoutUpdate } from '../hooks/useWorkoutUpdate';

const ADJUSTMENTS = [
  { label: `−${REST_STEP_SEC}`, deltaSec: -REST_STEP_SEC },
  { label: `+${REST_STEP_SEC}`, deltaSec: REST_STEP_SEC },
];

function UnmemoizedRestButtons(): ReactElement {
  const applyUpdate = useWorkoutUpdate();
  return (
    <>
      {ADJUSTMENTS.map(({ label, deltaSec }) => (
        <Button
          key={label}
          variant="secondary"
          color={colors.textPrimary}
          label={label}
          aria-label={`${label} seconds`}
          onPress={() => applyUpdate((workout, now) => adjustRest(workout, deltaSec, now))}
          style={styles.adjustment}
        />
      ))}
      <Button
        variant="secondary"
        color={colors.restTimer}
        label="Skip"
        aria-label="Skip rest"
        onPress={() => applyUpdate(skipRest)}
      />
    </>
  );
}

/** Does not render again on the countdown's ticks. */
export const RestButtons = memo(UnmemoizedRestButtons);

const styles = StyleSheet.create({
  adjustment: {
    minWidth: sizes.listRow,
    paddingHorizontal: spacing.sm,
    borderColor: colors.divider,
  },
});
