import Gauge from 'lucide-react-native/icons/gauge';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { selectDeviceSettings } from '../../../store/device/deviceSettingsSlice';
import { saveDeviceSettings } from '../../../store/device/deviceSettingsThunks';

export function WorkoutSwitchRows(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectDeviceSettings);
  return (
    <>
      <SwitchRow
        icon={Volume2}
        label="Sound"
        caption="Play a tone when rest ends"
        value={settings.sound}
        onChange={sound => dispatch(saveDeviceSettings({ sound }))}
      />
      <SwitchRow
        icon={Gauge}
        label="Effort prompt"
        caption="Offer RPE after each set"
        value={settings.effortPrompt}
        onChange={effortPrompt => dispatch(saveDeviceSettings({ effortPrompt }))}
      />
    </>
  );
}
