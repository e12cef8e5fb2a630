import { useState, type ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import type { QuestionId } from '../../../domain/onboarding/onboardingDraft';
import { AnswersSheet } from './AnswersSheet';

interface AnswersRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'caption' | 'value'> {
  questionIds: readonly QuestionId[];
}

export function AnswersRow({ questionIds, ...rowProps }: AnswersRowProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow onPress={() => setIsEditing(true)} {...rowProps} />
      <AnswersSheet
        isVisible={isEditing}
        title={rowProps.label}
        questionIds={questionIds}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
