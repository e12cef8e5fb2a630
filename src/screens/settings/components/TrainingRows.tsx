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
        questionIds={['gymDays', 'gymHours']}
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
        questionIds={['goal']}
      />
      <AnswersRow
        icon={Sprout}
        label="Experience"
        value={EXPERIENCE_LABELS[preferences.experience]}
        questionIds={['experience']}
      />
      <AnswersRow
        icon={Dumbbell}
        label="Equipment"
        value={formatEquipmentSet(preferences.equipment)}
        questionIds={['equipment']}
      />
    </>
  );
}
