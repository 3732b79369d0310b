import * as Notifications from 'expo-notifications';

const CHANNEL = 'renewals';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const stateOf = ({ granted }) => (granted ? 'granted' : 'denied');

/** The PushGateway, as local notifications. A reminder is `{ day, at, title, body }`, and a day has at most one. */
export const pushGateway = {
  /** `granted`, `denied` or, in a browser, `unsupported`. */
  permission: async () => stateOf(await Notifications.getPermissionsAsync()),

  /** Asks for permission. */
  async register() {
    // Android shows its question only to an app that has a channel.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Renewal reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return stateOf(await Notifications.requestPermissionsAsync());
  },

  schedule: ({ day, at, title, body }) =>
    Notifications.scheduleNotificationAsync({
      identifier: day,
      content: { title, body, sound: true, data: { at } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    }),

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content: { title, body, data } }) => ({
      day: identifier,
      at: data?.at,
      title,
      body,
    }));
  },

  cancel: ({ day }) => Notifications.cancelScheduledNotificationAsync(day),

  /** Calls back for a tap on a reminder, including the one that started the app. Returns a function that stops it. */
  onTap(callback) {
    function handle() {
      Notifications.clearLastNotificationResponse();
      callback();
    }
    if (Notifications.getLastNotificationResponse()) handle();
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
