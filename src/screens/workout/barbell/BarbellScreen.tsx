import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { ListGroup } from '../../../components/lists/ListGroup';
import { WeightStepper } from '../../../components/sets/WeightStepper';
import { KeypadSheet } from '../../../components/sheets/KeypadSheet';
import { DEFAULT_INCREMENTS } from '../../../domain/session/setInput';
import { listPlateSizes } from '../../../domain/weight/plateInventory';
import type { WeightUnit } from '../../../domain/weight/weight';
import { PlateCountRow } from './PlateCountRow';
import { useBarbellScreen } from './useBarbellScreen';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'Lifts in kg' },
  { value: 'lb', label: 'Lifts in lb' },
] as const;

export function BarbellScreen({ route }: StaticScreenProps<{ unit: WeightUnit }>): ReactElement {
  const navigation = useNavigation();
  const { barbell, plateSheet, ...actions } = useBarbellScreen(route.params.unit);
  const { unit } = barbell;
  return (
    <PushedScreen title="Bar and plates" onBack={navigation.goBack}>
      <SegmentedControl
        label="Unit"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={actions.setUnit}
      />
      <WeightStepper
        label="Bar"
        weight={{ value: barbell.barWeight, unit }}
        step={{ value: DEFAULT_INCREMENTS[unit], unit }}
        onChange={({ value }) => actions.saveBarWeight(value)}
      />
      <ListGroup title="Your plates" caption="Used for plates per side">
        {listPlateSizes(barbell).map(({ weight, pairCount }) => (
          <PlateCountRow
            key={weight}
            label={`${weight} ${unit}`}
            pairCount={pairCount}
            onChange={count => actions.savePairCount(weight, count)}
          />
        ))}
      </ListGroup>
      <Button variant="secondary" icon={Plus} label="Add another size" onPress={plateSheet.open} />
      <KeypadSheet
        title="Plate weight"
        unit={unit}
        initialValue=""
        submitLabel="Add plate"
        onSubmit={actions.addPlate}
        {...plateSheet.props}
      />
    </PushedScreen>
  );
}
