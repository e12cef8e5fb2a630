import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { ListRow } from '../../../components/lists/ListRow';
import { weightUnitSchema } from '../../../domain/weight/weight';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { selectUnits } from '../../../store/log/logSelectors';
import { updatePreferences } from '../../../store/log/logThunks';
import { sizes } from '../../../theme';

const UNIT_OPTIONS = weightUnitSchema.options.map(unit => ({ value: unit, label: unit }));

export function UnitsRow(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedUnits = useAppSelector(selectUnits);
  const { runSave } = useSaveAction();
  return (
    <ListRow
      icon={Weight}
      label="Units"
      control={
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={selectedUnits}
          onChange={units => runSave(() => dispatch(updatePreferences({ units })))}
          style={styles.control}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { minWidth: UNIT_OPTIONS.length * sizes.listRow },
});
