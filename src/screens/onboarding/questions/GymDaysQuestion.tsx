import type { ReactElement } from 'react';
import { FieldError } from '../../../components/forms/FieldError';
import { WeekdayPicker } from '../../../components/forms/WeekdayPicker';
import { getGymDaysError } from '../../../domain/onboarding/onboardingDraft';
import type { QuestionProps } from './QuestionProps';

export function GymDaysQuestion({ answers, onChange }: QuestionProps): ReactElement {
  return (
    <>
      <WeekdayPicker
        label="Gym days"
        value={answers.gymDays}
        onChange={gymDays => onChange({ gymDays })}
      />
      <FieldError message={getGymDaysError(answers)} />
    </>
  );
}
