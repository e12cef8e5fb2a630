import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { Chip } from '../../../components/chips/Chip';
import { ChipRow } from '../../../components/chips/ChipRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { TimeRow } from '../../settings/components/TimeRow';
import type { QuestionProps } from './QuestionProps';

const PRESETS = [
  { label: 'Morning', icon: Sunrise, gymStart: '06:00', gymEnd: '09:00' },
  { label: 'Midday', icon: Sun, gymStart: '11:00', gymEnd: '14:00' },
  { label: 'Evening', icon: Sunset, gymStart: '17:00', gymEnd: '20:00' },
  { label: 'Late', icon: Moon, gymStart: '21:00', gymEnd: '01:00' },
];

export function GymHoursQuestion({ answers, onChange }: QuestionProps): ReactElement {
  return (
    <>
      <ListGroup>
        <TimeRow
          icon={LogIn}
          label="From"
          value={answers.gymStart}
          onChange={gymStart => onChange({ gymStart })}
        />
        <TimeRow
          icon={LogOut}
          label="Until"
          caption={answers.gymEnd <= answers.gymStart ? 'The next day' : undefined}
          value={answers.gymEnd}
          onChange={gymEnd => onChange({ gymEnd })}
        />
      </ListGroup>
      <ChipRow>
        {PRESETS.map(({ label, icon, gymStart, gymEnd }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            icon={icon}
            isSelected={gymStart === answers.gymStart && gymEnd === answers.gymEnd}
            onPress={() => onChange({ gymStart, gymEnd })}
          />
        ))}
      </ChipRow>
    </>
  );
}
