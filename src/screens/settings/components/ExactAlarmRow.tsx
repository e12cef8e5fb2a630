import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices } from '../../../hooks/useServices';
import { colors } from '../../../theme';
import { useNotificationPermission } from '../useNotificationPermission';

export function ExactAlarmRow(): ReactElement | null {
  const { notifications } = useServices();
  const { hasExactAlarms } = useNotificationPermission();
  const { runSave } = useSaveAction();
  if (hasExactAlarms) {
    return null;
  }
  return (
    <ListRow
      role="link"
      icon={AlarmClock}
      iconColor={colors.warmup}
      label="Rest alerts may be late"
      caption="Allow alarms and reminders in system settings."
      onPress={() => runSave(() => notifications.openAlarmSettings())}
    />
  );
}
