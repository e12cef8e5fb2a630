import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices } from '../../../hooks/useServices';
import { selectDeviceSettings } from '../../../store/device/deviceSettingsSlice';
import { saveDeviceSettings } from '../../../store/device/deviceSettingsThunks';
import { colors } from '../../../theme';
import { useNotificationPermission } from '../useNotificationPermission';
import { TimeRow } from './TimeRow';

interface MorningBriefRowsProps {
  label: string;
  caption: string;
  /** Shows a denied permission while the brief is off too. */
  isDenialAlwaysVisible?: boolean;
}

export function MorningBriefRows({
  label,
  caption,
  isDenialAlwaysVisible = false,
}: MorningBriefRowsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { systemLinks } = useServices();
  const settings = useAppSelector(selectDeviceSettings);
  const { isDenied, requestPermission } = useNotificationPermission();
  const { runSave } = useSaveAction();

  // The brief stays on after a denial, so it starts as soon as the lifter allows notifications.
  async function setMorningBrief(morningBrief: boolean): Promise<void> {
    if (morningBrief) {
      await requestPermission();
    }
    await dispatch(saveDeviceSettings({ morningBrief }));
  }

  return (
    <>
      <SwitchRow
        icon={Sunrise}
        label={label}
        caption={caption}
        value={settings.morningBrief}
        onChange={isOn => runSave(() => setMorningBrief(isOn))}
      />
      {settings.morningBrief && (
        <TimeRow
          icon={Clock}
          label="Time"
          value={settings.morningTime}
          onChange={morningTime => dispatch(saveDeviceSettings({ morningTime }))}
        />
      )}
      {isDenied && (settings.morningBrief || isDenialAlwaysVisible) && (
        <ListRow
          role="link"
          icon={BellOff}
          iconColor={colors.textDanger}
          label="Notifications are off"
          caption="Reminders and rest alerts can’t appear. Allow them in system settings."
          onPress={() => runSave(() => systemLinks.openSettings())}
        />
      )}
    </>
  );
}
