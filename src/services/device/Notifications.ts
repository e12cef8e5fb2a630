export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface RestNotification {
  endsAt: number;
  /** The set that follows the rest, such as "Bench Press · 62.5 kg × 8". */
  body: string;
  hasSound: boolean;
}

export interface Reminder {
  timestamp: number;
  title: string;
  body: string;
}

export interface Notifications {
  /** Android reports `denied` before the first request too. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** False lets the system delay a rest alert. Android 14 and later start with false. */
  hasExactAlarms(): Promise<boolean>;
  /** Opens the system page that allows exact alarms. */
  openAlarmSettings(): Promise<void>;
  /** Replaces the lock-screen countdown and the alert at its end. */
  showRestTimer(notification: RestNotification): Promise<void>;
  cancelRestTimer(): Promise<void>;
  /** Replaces every scheduled reminder. */
  scheduleReminders(reminders: Reminder[]): Promise<void>;
}
