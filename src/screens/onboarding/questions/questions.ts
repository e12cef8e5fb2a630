import type { ComponentType } from 'react';
import type { QuestionId } from '../../../domain/onboarding/onboardingDraft';
import { EquipmentQuestion } from './EquipmentQuestion';
import { ExperienceQuestion } from './ExperienceQuestion';
import { GoalQuestion } from './GoalQuestion';
import { GymDaysQuestion } from './GymDaysQuestion';
import { GymHoursQuestion } from './GymHoursQuestion';
import type { QuestionProps } from './QuestionProps';
import { UnitsQuestion } from './UnitsQuestion';

interface Question {
  overline: string;
  title: string;
  caption: string;
  Fields: ComponentType<QuestionProps>;
}

// U+00A0 (no-break space) prevents a title from wrapping to a one-word line.
export const QUESTIONS: Record<QuestionId, Question> = {
  goal: {
    overline: 'Your goal',
    title: 'What are you training\u00A0for?',
    caption: 'This sets your starting rep ranges and rest. You can change it any time.',
    Fields: GoalQuestion,
  },
  experience: {
    overline: 'Your experience',
    title: 'How long have you been\u00A0lifting?',
    caption: 'This sets your starting lifts and number of sets. Count only steady training.',
    Fields: ExperienceQuestion,
  },
  gymDays: {
    overline: 'Your week',
    title: 'Which days do you go to the gym?',
    caption: 'Each day gets one workout. You can still train on any other day.',
    Fields: GymDaysQuestion,
  },
  gymHours: {
    overline: 'Your hours',
    title: 'When do you usually\u00A0train?',
    caption: 'This decides whether workout one is today or on your next gym day.',
    Fields: GymHoursQuestion,
  },
  equipment: {
    overline: 'Your equipment',
    title: 'What can you use?',
    caption: 'Your plan uses only what you tick, plus bodyweight exercises.',
    Fields: EquipmentQuestion,
  },
  units: {
    overline: 'Your units',
    title: 'Kilograms or pounds?',
    caption: 'Any exercise can have its own unit, and switching never changes what you logged.',
    Fields: UnitsQuestion,
  },
};
