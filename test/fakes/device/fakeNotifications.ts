import type {
  NotificationPermission,
  Reminder,
  RestNotification,
} from '../../../src/services/device/Notifications';

export function createFakeNotifications(permission: NotificationPermission = 'undetermined') {
  const notifications = {
    permission,
    areAlarmsExact: true,
    restTimer: null as RestNotification | null,
    reminders: [] as Reminder[],

    getPermission: async () => notifications.permission,
    async requestPermission(): Promise<NotificationPermission> {
      if (notifications.permission === 'undetermined') {
        notifications.permission = 'granted';
      }
      return notifications.permission;
    },
    hasExactAlarms: async () => notifications.areAlarmsExact,
    async openAlarmSettings() {
      notifications.areAlarmsExact = true;
    },
    async showRestTimer(notification: RestNotification) {
      notifications.restTimer = notification;
    },
    async cancelRestTimer() {
      notifications.restTimer = null;
    },
    async scheduleReminders(reminders: Reminder[]) {
      notifications.reminders = reminders;
    },
  };
  return notifications;
}
