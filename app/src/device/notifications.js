import * as Notifications from 'expo-notifications';

import { permissionState } from './permission';

// Android fixes a channel's sound and importance for good, so a change needs a new id.
const URGENCIES = {
  alarm: {
    channelId: 'alarm-1',
    content: { sound: 'alarm.wav', interruptionLevel: 'timeSensitive' },
    channel: {
      importance: Notifications.AndroidImportance.MAX,
      sound: 'alarm.wav',
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      vibrationPattern: [0, 800, 300, 800, 300, 800],
    },
  },
  reminder: {
    channelId: 'notice-1',
    content: { sound: 'default', interruptionLevel: 'timeSensitive' },
    channel: { importance: Notifications.AndroidImportance.HIGH, vibrationPattern: [0, 400] },
  },
};

function triggerFor({ at, everySeconds }) {
  const { DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;
  if (at) return { type: DATE, date: at };
  return everySeconds ? { type: TIME_INTERVAL, seconds: everySeconds, repeats: true } : {};
}

// The system would otherwise report the same tap again at the next start.
function takeLink(response) {
  Notifications.clearLastNotificationResponse();
  return response.notification.request.content.data.link;
}

export const notifications = {
  /** `channelNames` has a name for each urgency. */
  async prepare(channelNames) {
    const presentation = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };
    Notifications.setNotificationHandler({
      handleNotification: async () => ({ ...presentation, shouldSetBadge: false }),
    });
    for (const [urgency, { channelId, channel }] of Object.entries(URGENCIES)) {
      const name = channelNames[urgency];
      await Notifications.setNotificationChannelAsync(channelId, { ...channel, name });
    }
  },

  access: async () => permissionState(await Notifications.getPermissionsAsync()),
  ask: () => Notifications.requestPermissionsAsync(),

  /**
   * Shows it now, or `at` that time on the phone's clock, or again and again `everySeconds`.
   * It replaces any with the same id.
   */
  show({ id, title, body, urgency, link, ...when }) {
    const { channelId, content } = URGENCIES[urgency];
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, title, body, data: { link } },
      trigger: { channelId, ...triggerFor(when) },
    });
  },

  async withdraw(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async withdrawAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** The link of the notification whose tap started the app, if one did. */
  launchLink() {
    const response = Notifications.getLastNotificationResponse();
    return response ? takeLink(response) : undefined;
  },

  /** Calls back with the link of each notification that is tapped. */
  watchTaps(onLink) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
      onLink(takeLink(response)),
    );
    return () => subscription.remove();
  },
};
