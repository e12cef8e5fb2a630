import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useServices } from '../../hooks/useServices';
import { selectDeviceSettings } from '../../store/device/deviceSettingsSlice';
import { saveDeviceSettings } from '../../store/device/deviceSettingsThunks';
import { colors } from '../../theme';

export function HealthSyncRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { healthSource } = useServices();
  const { healthSync } = useAppSelector(selectDeviceSettings);
  const { runSave } = useSaveAction();

  async function setHealthSync(isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      await healthSource.requestAccess();
    }
    await dispatch(saveDeviceSettings({ healthSync: isEnabled }));
  }

  return (
    <SwitchRow
      icon={HeartPulse}
      iconColor={colors.textChart}
      label="Health sync"
      caption="Sleep, heart rate, steps, weight"
      value={healthSync}
      onChange={isEnabled => runSave(() => setHealthSync(isEnabled))}
    />
  );
}
