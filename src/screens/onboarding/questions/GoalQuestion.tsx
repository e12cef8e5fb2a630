import type { LucideIcon } from 'lucide-react-native';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { goalSchema, type Goal } from '../../../domain/preferences/preferences';
import { GOAL_REP_RANGES } from '../../../domain/program/exerciseDefaults';
import { GOAL_LABELS } from '../../../domain/program/trainingLabels';
import { formatRepRange } from '../../../domain/progression/presentation/formatTarget';
import { OptionGroup } from './OptionGroup';
import type { QuestionProps } from './QuestionProps';

export const GOAL_DETAILS: Record<Goal, { icon: LucideIcon; caption: string }> = {
  strength: { icon: Weight, caption: 'Heavier lifts, longer rests' },
  muscle: { icon: BicepsFlexed, caption: 'Steady volume, small jumps' },
  lean: { icon: Flame, caption: 'Keep your strength on a cut' },
  fitness: { icon: HeartPulse, caption: 'Short, balanced sessions' },
};

const OPTIONS = goalSchema.options.map(goal => ({
  ...GOAL_DETAILS[goal],
  value: goal,
  title: GOAL_LABELS[goal],
  detail: formatRepRange({ ...GOAL_REP_RANGES[goal], loadType: 'external' }),
}));

export function GoalQuestion({ answers, onChange }: QuestionProps): ReactElement {
  return (
    <OptionGroup
      label="Goal"
      options={OPTIONS}
      selectedValue={answers.goal}
      onChange={goal => onChange({ goal })}
    />
  );
}
