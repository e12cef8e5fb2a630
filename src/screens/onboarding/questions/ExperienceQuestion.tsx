import Mountain from 'lucide-react-native/icons/mountain';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import type { Experience } from '../../../domain/preferences/preferences';
import { EXPERIENCE_LABELS } from '../../../domain/program/trainingLabels';
import { OptionGroup, type Option } from './OptionGroup';
import type { QuestionProps } from './QuestionProps';

const OPTIONS: Option<Experience>[] = [
  {
    value: 'novice',
    title: EXPERIENCE_LABELS.novice,
    caption: 'Sets of 5 on the main barbell lifts',
    detail: 'Under a year',
    icon: Sprout,
  },
  {
    value: 'intermediate',
    title: EXPERIENCE_LABELS.intermediate,
    caption: 'Build reps, then add weight',
    detail: '1–3 years',
    icon: TrendingUp,
  },
  {
    value: 'advanced',
    title: EXPERIENCE_LABELS.advanced,
    caption: 'More sets for every small gain',
    detail: 'Over 3 years',
    icon: Mountain,
  },
];

export function ExperienceQuestion({ answers, onChange }: QuestionProps): ReactElement {
  return (
    <OptionGroup
      label="Experience"
      options={OPTIONS}
      selectedValue={answers.experience}
      onChange={experience => onChange({ experience })}
    />
  );
}
