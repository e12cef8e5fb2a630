import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { NotificationPermission } from '../../../services/device/Notifications';

/**
 * Returns the notification permission, or null until it is known. It is requested only while no set
 * is logged, so that the system's prompt never interrupts training.
 */
export function useRestAlertPermission(hasLoggedSet: boolean): NotificationPermission | null {
  const { notifications, lifecycle } = useServices();
  const [shouldRequest] = useState(!hasLoggedSet);
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    // Android reports `denied` before the first request, so the request does not depend on it.
    const result = shouldRequest
      ? notifications.requestPermission()
      : notifications.getPermission();
    void result.then(setPermission);
    return lifecycle.subscribe(state => {
      if (state === 'active') {
        void notifications.getPermission().then(setPermission);
      }
    });
  }, [shouldRequest, notifications, lifecycle]);

  return permission;
}
