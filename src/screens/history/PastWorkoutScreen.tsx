import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { FieldError } from '../../components/forms/FieldError';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { DiscardChangesSheet } from '../../components/sheets/DiscardChangesSheet';
import { SessionEditor } from './editor/SessionEditor';
import { usePastWorkout, type PastWorkoutParams } from './usePastWorkout';

export function PastWorkoutScreen({ route }: StaticScreenProps<PastWorkoutParams>): ReactElement {
  const navigation = useNavigation();
  const { draft, errorMessage, isSaving, discardSheetProps, applyEdit, saveDraft } = usePastWorkout(
    route.params,
  );
  const footer = (
    <>
      <FieldError message={errorMessage} />
      <Button label="Save workout" isBusy={isSaving} onPress={saveDraft} />
    </>
  );
  return (
    <PushedScreen title={`Log ${draft.name}`} footer={footer} onBack={navigation.goBack}>
      <SessionEditor session={draft} onEdit={applyEdit} />
      <DiscardChangesSheet {...discardSheetProps} />
    </PushedScreen>
  );
}
