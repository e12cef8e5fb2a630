import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import { selectLifecycle } from '../../store/device/deviceStatusSlice';

interface NotificationPermissionModel {
  isDenied: boolean;
  hasExactAlarms: boolean;
  requestPermission(): Promise<void>;
}

/** Reads the permission again when the app resumes, as it does after the system settings. */
export function useNotificationPermission(): NotificationPermissionModel {
  const { notifications } = useServices();
  const lifecycle = useAppSelector(selectLifecycle);
  const [isDenied, setIsDenied] = useState(false);
  const [hasExactAlarms, setHasExactAlarms] = useState(true);

  useEffect(() => {
    if (lifecycle === 'active') {
      void notifications.getPermission().then(permission => setIsDenied(permission === 'denied'));
      void notifications.hasExactAlarms().then(setHasExactAlarms);
    }
  }, [lifecycle, notifications]);

  async function requestPermission(): Promise<void> {
    setIsDenied((await notifications.requestPermission()) === 'denied');
  }

  return { isDenied, hasExactAlarms, requestPermission };
}
