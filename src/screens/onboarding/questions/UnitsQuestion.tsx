import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { PlateDiagram } from '../../../components/sets/PlateDiagram';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences/preferences';
import { formatWeight } from '../../../domain/weight/formatWeight';
import type { WeightUnit } from '../../../domain/weight/weight';
import { OptionGroup, type Option } from './OptionGroup';
import type { QuestionProps } from './QuestionProps';

const OPTIONS: Option<WeightUnit>[] = [
  { value: 'kg', title: 'Kilograms', caption: '20 kg bar, 2.5 kg steps', icon: Weight },
  { value: 'lb', title: 'Pounds', caption: '45 lb bar, 5 lb steps', icon: Weight },
];

const EXAMPLE_LOADS: Record<WeightUnit, string> = { kg: '85', lb: '195' };

export function UnitsQuestion({ answers, onChange }: QuestionProps): ReactElement {
  const unit = answers.units;
  const weight = { value: EXAMPLE_LOADS[unit], unit };
  return (
    <>
      <OptionGroup
        label="Units"
        options={OPTIONS}
        selectedValue={answers.units}
        onChange={units => onChange({ units })}
      />
      <SectionHeader title="For example" caption={formatWeight(weight)} />
      <PlateDiagram
        variant="raised"
        weight={weight}
        barbell={{ ...DEFAULT_PREFERENCES.barbell[unit], unit }}
      />
    </>
  );
}
