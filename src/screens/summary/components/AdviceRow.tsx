import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { AppText } from '../../../components/text/AppText';
import type { Exercise } from '../../../domain/program/exercise';
import { applyAdvice, type ProgressionAdvice } from '../../../domain/progression/advice';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices } from '../../../hooks/useServices';
import { updateExercise } from '../../../store/plan/programThunks';
import { colors, spacing } from '../../../theme';

interface AdviceRowProps {
  exercise: Exercise;
  advice: ProgressionAdvice;
}

export function AdviceRow({ exercise, advice }: AdviceRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { runSave, isSaving } = useSaveAction();

  function acceptAdvice(): Promise<void> {
    const result = applyAdvice(exercise, advice, clock.now());
    return dispatch(updateExercise(exercise.id, pick(result, ['repMin', 'repMax', 'override'])));
  }

  return (
    <View style={styles.advice}>
      <AppText variant="caption">{advice.message}</AppText>
      <Button
        isCompact
        variant="secondary"
        color={colors.textChart}
        label={advice.actionLabel}
        isBusy={isSaving}
        onPress={() => runSave(acceptAdvice)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  advice: { gap: spacing.sm, padding: spacing.rowPadding, paddingTop: spacing.none },
});
