import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
  type NotificationSettings,
} from '@notifee/react-native';
import { escape as escapeHtml } from 'es-toolkit';
import { Platform } from 'react-native';
import type {
  NotificationPermission,
  Notifications,
  Reminder,
  RestNotification,
} from '../../services/device/Notifications';
import { createTaskQueue } from '../../utils/taskQueue';

const REST_COUNTDOWN_ID = 'rest-countdown';
const REST_END_ID = 'rest-end';
const REMINDER_ID_PREFIX = 'morning-brief-';

const { DEFAULT, HIGH } = AndroidImportance;

// Android fixes a channel's sound at creation, so the silent alert has its own channel.
const CHANNELS = {
  countdown: { id: 'rest-countdown', name: 'Rest timer', importance: DEFAULT, vibration: false },
  restEnd: { id: 'rest-end', name: 'Rest over', importance: HIGH, sound: 'default' },
  silentRestEnd: { id: 'rest-end-silent', name: 'Rest over, without sound', importance: HIGH },
  reminder: { id: 'morning-brief', name: 'Morning brief', importance: DEFAULT, sound: 'default' },
} satisfies Record<string, AndroidChannel>;

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function hasExactAlarms(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function createAndroidOptions(channel: AndroidChannel): Promise<NotificationAndroid> {
  const visibility = AndroidVisibility.PUBLIC;
  await notifee.createChannel({ ...channel, visibility });
  return {
    channelId: channel.id,
    visibility,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  };
}

async function scheduleNotification(
  notification: Notification,
  timestamp: number,
  alarmType: AlarmType,
): Promise<void> {
  // Notifee throws for a timestamp that has passed.
  if (timestamp > Date.now()) {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: alarmType },
    });
  }
}

async function showAndroidCountdown({ endsAt, body }: RestNotification): Promise<void> {
  const options = await createAndroidOptions(CHANNELS.countdown);
  const remainingMs = endsAt - Date.now();
  if (remainingMs > 0) {
    await notifee.displayNotification({
      id: REST_COUNTDOWN_ID,
      title: 'Resting',
      body,
      android: {
        ...options,
        autoCancel: false,
        ongoing: true,
        onlyAlertOnce: true,
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: endsAt,
        timeoutAfter: remainingMs,
      },
    });
  }
}

async function scheduleRestEnd({ endsAt, body, hasSound }: RestNotification): Promise<void> {
  // Without the alarm permission, Notifee schedules nothing for an exact alarm.
  const alarmType = (await hasExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const notification: Notification = {
    id: REST_END_ID,
    title: 'Rest over',
    body,
    android: await createAndroidOptions(hasSound ? CHANNELS.restEnd : CHANNELS.silentRestEnd),
    ios: {
      ...(hasSound && { sound: 'default' }),
      foregroundPresentationOptions: { banner: false, list: false, badge: false, sound: hasSound },
    },
  };
  await scheduleNotification(notification, endsAt, alarmType);
}

async function cancelRestTimer(): Promise<void> {
  await notifee.cancelNotification(REST_COUNTDOWN_ID);
  await notifee.cancelNotification(REST_END_ID);
}

async function showRestTimer(notification: RestNotification): Promise<void> {
  const escapedNotification = { ...notification, body: escapeText(notification.body) };
  await notifee.cancelNotification(REST_END_ID);
  // iOS shows the countdown in the workout's Live Activity.
  if (Platform.OS === 'android') {
    await showAndroidCountdown(escapedNotification);
  }
  await scheduleRestEnd(escapedNotification);
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  const scheduledIds = await notifee.getTriggerNotificationIds();
  for (const id of scheduledIds.filter(scheduledId => scheduledId.startsWith(REMINDER_ID_PREFIX))) {
    await notifee.cancelTriggerNotification(id);
  }
  const android = await createAndroidOptions(CHANNELS.reminder);
  for (const { timestamp, title, body } of reminders) {
    const notification: Notification = {
      id: `${REMINDER_ID_PREFIX}${timestamp}`,
      title: escapeText(title),
      body: escapeText(body),
      // Android shows one line of a body unless the notification has this style.
      android: { ...android, style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } },
      ios: { sound: 'default' },
    };
    await scheduleNotification(notification, timestamp, AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  }
}

/** Notifee renders titles and bodies as HTML on Android, and they hold the lifter's text. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text).replaceAll('\n', '<br>') : text;
}

// Each operation makes several native calls; the queue stops a cancel from overtaking a show.
const runTask = createTaskQueue();

export const deviceNotifications: Notifications = {
  getPermission: async () => toPermission(await notifee.getNotificationSettings()),
  requestPermission: async () => toPermission(await notifee.requestPermission()),
  hasExactAlarms,
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  showRestTimer: notification => runTask(() => showRestTimer(notification)),
  cancelRestTimer: () => runTask(cancelRestTimer),
  scheduleReminders: reminders => runTask(() => scheduleReminders(reminders)),
};
