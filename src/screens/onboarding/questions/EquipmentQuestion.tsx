import { without, xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Chip } from '../../../components/chips/Chip';
import { ChipRow } from '../../../components/chips/ChipRow';
import { CheckDisc } from '../../../components/graphics/CheckDisc';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { equipmentSchema, type Equipment } from '../../../domain/movement/movement';
import { EQUIPMENT_LABELS } from '../../../domain/movement/movementLabels';
import type { QuestionProps } from './QuestionProps';

const PRESETS: { label: string; equipment: Equipment[] }[] = [
  { label: 'Full gym', equipment: equipmentSchema.options },
  { label: 'Dumbbells only', equipment: ['dumbbell', 'bodyweight'] },
  { label: 'Bodyweight', equipment: ['bodyweight'] },
];

const CAPTIONS: Partial<Record<Equipment, string>> = {
  barbell: 'With a rack and a bench',
  specialtyBar: 'EZ bar, trap bar or landmine',
};

export function EquipmentQuestion({ answers, onChange }: QuestionProps): ReactElement {
  return (
    <>
      <ChipRow>
        {PRESETS.map(({ label, equipment }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={xor(equipment, answers.equipment).length === 0}
            onPress={() => onChange({ equipment })}
          />
        ))}
      </ChipRow>
      <ListGroup>
        {without(equipmentSchema.options, 'bodyweight').map(item => {
          const isChecked = answers.equipment.includes(item);
          return (
            <ListRow
              key={item}
              role="checkbox"
              aria-checked={isChecked}
              label={EQUIPMENT_LABELS[item]}
              caption={CAPTIONS[item]}
              hasChevron={false}
              trailing={<CheckDisc isChecked={isChecked} />}
              onPress={() => onChange({ equipment: xor(answers.equipment, [item]) })}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
