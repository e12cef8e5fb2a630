import { xor } from 'es-toolkit';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ComponentType, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { FieldError } from '../../../components/forms/FieldError';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { Banner } from '../../../components/states/Banner';
import { getGymDaysError, type Answers } from '../../../domain/onboarding/onboardingDraft';
import { describeReschedule } from '../../../domain/schedule/formatSchedule';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { selectActiveProgram, selectPreferences } from '../../../store/log/logSelectors';
import { saveAnswers } from '../../../store/onboarding/answerThunks';
import type { QuestionProps } from '../../onboarding/questions/QuestionProps';

export interface AnswersSheetProps {
  isVisible: boolean;
  title: string;
  fields: readonly ComponentType<QuestionProps>[];
  onClose: () => void;
}

/** Asks onboarding questions again and saves the answers together. */
export function AnswersSheet({
  isVisible,
  title,
  fields,
  onClose,
}: AnswersSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const program = useAppSelector(selectActiveProgram);
  const [changes, setChanges] = useState<Partial<Answers>>({});
  const [isNewPlanRequested, setIsNewPlanRequested] = useState(false);
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');

  const answers = { ...preferences, ...changes };
  const isValid = getGymDaysError(answers) === null;
  const currentPlanAction =
    xor(answers.gymDays, preferences.gymDays).length > 0 ? 'reschedule' : 'keep';
  const planAction = isNewPlanRequested ? 'create' : currentPlanAction;

  async function submitChanges(): Promise<void> {
    await dispatch(saveAnswers(changes, planAction));
    onClose();
  }

  const footer = (
    <>
      <FieldError message={errorMessage} />
      <Button
        label="Save"
        isDisabled={!isValid}
        isBusy={isSaving}
        onPress={() => runSave(submitChanges)}
      />
    </>
  );
  return (
    <Sheet isVisible={isVisible} title={title} footer={footer} onClose={onClose}>
      {fields.map((Field, index) => (
        <Field
          key={index}
          answers={answers}
          onChange={change => setChanges(current => ({ ...current, ...change }))}
        />
      ))}
      {program && isValid && planAction === 'reschedule' && (
        <Banner
          icon={CalendarSync}
          title="Your plan"
          message={describeReschedule(program.days, answers.gymDays)}
        />
      )}
      <ListGroup>
        <SwitchRow
          icon={ClipboardList}
          label="Build a new plan to match"
          caption={program ? `${program.name} is kept under Plan` : 'One workout for each gym day'}
          value={isNewPlanRequested}
          onChange={setIsNewPlanRequested}
        />
      </ListGroup>
    </Sheet>
  );
}
