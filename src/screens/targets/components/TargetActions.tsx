import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { FieldError } from '../../../components/forms/FieldError';
import type { TargetOverride } from '../../../domain/program/exercise';
import { buildSkipRampOverride, buildTargetOverride } from '../../../domain/progression/overrides';
import type { ExercisePlan } from '../../../domain/progression/progression';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices } from '../../../hooks/useServices';
import { updateExercise } from '../../../store/plan/programThunks';
import { colors, spacing } from '../../../theme';
import { ChangeTargetSheet } from './ChangeTargetSheet';

interface TargetActionsProps {
  name: string;
  plan: ExercisePlan;
  exerciseId: string;
}

export function TargetActions({ name, plan, exerciseId }: TargetActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [isEditing, setIsEditing] = useState(false);
  const { runSave, errorMessage, clearError } = useSaveAction('inline');

  function setEditorVisibility(isVisible: boolean): void {
    clearError();
    setIsEditing(isVisible);
  }

  function saveOverride(override: TargetOverride): void {
    void runSave(async () => {
      await dispatch(updateExercise(exerciseId, { override }));
      setIsEditing(false);
    });
  }

  return (
    <>
      <FieldError message={isEditing ? null : errorMessage} />
      <View style={styles.buttons}>
        {plan.state.rampStep !== null && (
          <Button
            variant="secondary"
            color={colors.warmup}
            label="Skip ramp"
            onPress={() => saveOverride(buildSkipRampOverride(plan, clock.now()))}
            style={styles.button}
          />
        )}
        <Button
          variant="secondary"
          icon={Pencil}
          label="Change target"
          onPress={() => setEditorVisibility(true)}
          style={styles.button}
        />
      </View>
      <ChangeTargetSheet
        isVisible={isEditing}
        name={name}
        plan={plan}
        error={errorMessage}
        onSave={values => saveOverride(buildTargetOverride(values, plan.prescription, clock.now()))}
        onClose={() => setEditorVisibility(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
