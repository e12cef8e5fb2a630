import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import type { WeightUnit } from '../../../domain/weight/weight';
import { OptionGroup, type Option } from './OptionGroup';
import type { QuestionProps } from './QuestionProps';

const OPTIONS: Option<WeightUnit>[] = [
  { value: 'kg', title: 'Kilograms', caption: '20 kg bar, 2.5 kg steps', icon: Weight },
  { value: 'lb', title: 'Pounds', caption: '45 lb bar, 5 lb steps', icon: Weight },
];

export function UnitsQuestion({ answers, onChange }: QuestionProps): ReactElement {
  return (
    <OptionGroup
      label="Units"
      options={OPTIONS}
      selectedValue={answers.units}
      onChange={units => onChange({ units })}
    />
  );
}
