import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { OptionCard } from '../../../components/cards/OptionCard';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { GymHoursFields } from './GymHoursFields';
import type { QuestionProps } from './QuestionProps';

const PRESETS = [
  { title: 'Morning', icon: Sunrise, gymStart: '06:00', gymEnd: '09:00' },
  { title: 'Midday', icon: Sun, gymStart: '11:00', gymEnd: '14:00' },
  { title: 'Evening', icon: Sunset, gymStart: '17:00', gymEnd: '20:00' },
];

export function GymHoursQuestion({ answers, onChange }: QuestionProps): ReactElement {
  return (
    <>
      {PRESETS.map(({ title, icon, gymStart, gymEnd }) => (
        <OptionCard
          key={title}
          title={title}
          caption={`${gymStart}–${gymEnd}`}
          icon={icon}
          isSelected={gymStart === answers.gymStart && gymEnd === answers.gymEnd}
          onPress={() => onChange({ gymStart, gymEnd })}
        />
      ))}
      <SectionHeader title="Or set your own" />
      <GymHoursFields answers={answers} onChange={onChange} />
    </>
  );
}
