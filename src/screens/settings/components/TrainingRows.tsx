import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { formatEquipmentSet } from '../../../domain/movement/movementLabels';
import { EXPERIENCE_LABELS, GOAL_LABELS } from '../../../domain/program/trainingLabels';
import { formatGymHours } from '../../../domain/schedule/formatSchedule';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectDeviceSettings } from '../../../store/device/deviceSettingsSlice';
import { selectPreferences } from '../../../store/log/logSelectors';
import { EquipmentQuestion } from '../../onboarding/questions/EquipmentQuestion';
import { ExperienceQuestion } from '../../onboarding/questions/ExperienceQuestion';
import { GoalQuestion } from '../../onboarding/questions/GoalQuestion';
import { GymDaysQuestion } from '../../onboarding/questions/GymDaysQuestion';
import { GymHoursFields } from '../../onboarding/questions/GymHoursFields';
import { AnswersRow } from './AnswersRow';
import { MorningBriefRows } from './MorningBriefRows';
import { UnitsRow } from './UnitsRow';

export function TrainingRows(): ReactElement {
  const preferences = useAppSelector(selectPreferences);
  const { morningTime } = useAppSelector(selectDeviceSettings);
  return (
    <>
      <UnitsRow />
      <AnswersRow
        icon={CalendarDays}
        label="Gym days and hours"
        caption={formatGymHours(preferences)}
        fields={[GymDaysQuestion, GymHoursFields]}
      />
      <MorningBriefRows
        isDenialAlwaysVisible
        label="Morning brief"
        caption={`${morningTime} on gym days`}
      />
      <AnswersRow
        icon={Target}
        label="Goal"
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
