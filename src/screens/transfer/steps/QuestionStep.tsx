import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';
import { OptionCard } from '../../../components/cards/OptionCard';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import type { ImportOptions, ImportQuestion } from '../../../domain/import/importedHistory';
import { HeroCard } from '../components/HeroCard';
import { StepFooter } from '../components/StepFooter';

interface QuestionStepProps {
  question: ImportQuestion;
  errorMessage: string | null;
  onAnswer: (answer: ImportOptions) => void;
  onBack: () => void;
}

const QUESTIONS = {
  unit: {
    icon: Weight,
    title: 'Kilograms or pounds?',
    message: 'This file doesn’t say which unit you logged in.',
    choices: [
      { title: 'Kilograms', caption: 'An empty bar is 20', answer: { unit: 'kg' } },
      { title: 'Pounds', caption: 'An empty bar is 45', answer: { unit: 'lb' } },
    ],
  },
  dateOrder: {
    icon: CalendarDays,
    title: 'Day or month first?',
    message: 'The dates in this file can be read both ways.',
    choices: [
      { title: 'Day first', caption: '01/02 is 1 February', answer: { dateOrder: 'dmy' } },
      { title: 'Month first', caption: '01/02 is 2 January', answer: { dateOrder: 'mdy' } },
    ],
  },
} as const;

export function QuestionStep({
  question,
  errorMessage,
  onAnswer,
  onBack,
}: QuestionStepProps): ReactElement {
  const { icon, title, message, choices } = QUESTIONS[question.option];
  const [selectedAnswer, setSelectedAnswer] = useState<ImportOptions | null>(null);
  return (
    <PushedScreen
      title="Import"
      onBack={onBack}
      footer={
        <StepFooter
          errorMessage={errorMessage}
          label="Continue"
          isDisabled={!selectedAnswer}
          onPress={() => selectedAnswer && onAnswer(selectedAnswer)}
        />
      }
    >
      <HeroCard
        icon={icon}
        overline="One question"
        title={title}
        message={`${message} Line ${question.lineNumber} has ${question.example}.`}
      />
      {choices.map(({ answer, ...texts }) => (
        <OptionCard
          key={texts.title}
          {...texts}
          icon={icon}
          isSelected={answer === selectedAnswer}
          onPress={() => setSelectedAnswer(answer)}
        />
      ))}
    </PushedScreen>
  );
}
