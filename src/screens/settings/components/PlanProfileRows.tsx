import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { formatEquipmentSet } from '../../../domain/movement/movementLabels';
import { EXPERIENCE_LABELS, GOAL_LABELS } from '../../../domain/program/trainingLabels';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectPreferences } from '../../../store/log/logSelectors';
import { EquipmentQuestion } from '../../onboarding/questions/EquipmentQuestion';
import { ExperienceQuestion } from '../../onboarding/questions/ExperienceQuestion';
import { GoalQuestion } from '../../onboarding/questions/GoalQuestion';
import { AnswersRow } from './AnswersRow';

export function PlanProfileRows(): ReactElement {
  const preferences = useAppSelector(selectPreferences);
  return (
    <>
      <AnswersRow
        icon={Target}
        label="Training goal"
        value={GOAL_LABELS[preferences.goal]}
        fields={[GoalQuestion]}
      />
      <AnswersRow
        icon={Sprout}
        label="Experience"
        value={EXPERIENCE_LABELS[preferences.experience]}
        fields={[ExperienceQuestion]}
      />
      <AnswersRow
        icon={Dumbbell}
        label="Equipment"
        value={formatEquipmentSet(preferences.equipment)}
        fields={[EquipmentQuestion]}
      />
    </>
  );
}
