import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { formatGymHours } from '../../../domain/schedule/formatSchedule';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectDeviceSettings } from '../../../store/device/deviceSettingsSlice';
import { selectPreferences } from '../../../store/log/logSelectors';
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
    </>
  );
}
