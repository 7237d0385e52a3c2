// The real Notifee JavaScript, with its validators, on a double of its native half.

import { EventEmitter } from 'node:events';

const EVENT = 'app.notifee.notification-event';
const EVENT_TYPES = { swipe: 0, open: 1, action: 2, delivered: 3 };
const AUTHORIZATION = { askable: -1, denied: 0, granted: 1 };

/** What the system holds, which outlives the app. */
export function createShade() {
  return {
    authorization: 'granted',
    shown: new Map(),
    posted: [],
    triggers: new Map(),
    categories: [],
    initial: null,
    openedSettings: [],
  };
}

export function loadNotifee(os: 'android' | 'ios', shade) {
  const events = new EventEmitter();
  const headlessTasks = new Map();
  const settings = async () => ({
    authorizationStatus: AUTHORIZATION[shade.authorization],
  });

  function send(event, isOpen: boolean) {
    if (isOpen) return events.emit(EVENT, event);
    return os === 'android'
      ? headlessTasks.get(EVENT)()(event)
      : events.emit(`${EVENT}-background`, event);
  }

  const NotifeeApiModule = {
    ANDROID_API_LEVEL: 36,
    async displayNotification(notification) {
      shade.shown.set(notification.id, notification);
      shade.posted.push(notification);
      send({ type: EVENT_TYPES.delivered, detail: { notification } }, true);
    },
    createTriggerNotification: async (notification, { timestamp }) =>
      shade.triggers.set(notification.id, { ...notification, timestamp }),
    async cancelNotification(id) {
      shade.shown.delete(id);
      shade.triggers.delete(id);
    },
    cancelDisplayedNotification: async id => shade.shown.delete(id),
    cancelAllNotificationsWithIds: async ([id]) => shade.shown.delete(id),
    cancelDisplayedNotifications: async () => shade.shown.clear(),
    getDisplayedNotifications: async () =>
      [...shade.shown].map(([id, notification]) => ({ id, notification })),
    getNotificationCategories: async () => shade.categories,
    setNotificationCategories: async all => (shade.categories = all),
    getNotificationSettings: settings,
    requestPermission() {
      shade.authorization = 'granted';
      return settings();
    },
    openNotificationSettings: async channelId =>
      shade.openedSettings.push(channelId ?? 'notifications'),
    async getInitialNotification() {
      const { initial } = shade;
      shade.initial = null;
      return initial;
    },
  };

  let library;
  jest.resetModules();
  jest.isolateModules(() => {
    jest.doMock('react-native', () => ({
      Platform: { OS: os },
      NativeModules: { NotifeeApiModule },
      NativeEventEmitter: function () {
        return events;
      },
      AppRegistry: {
        registerHeadlessTask: (key, task) => headlessTasks.set(key, task),
      },
    }));
    jest.doMock(
      'react-native/Libraries/vendor/emitter/EventEmitter',
      () => EventEmitter
    );
    globalThis.__DEV__ = false;
    library = require('@notifee/react-native');
  });

  return {
    library,
    /** `open`, `swipe` or an action's id. */
    respond(id: string, action: string, isOpen = false) {
      shade.shown.delete(id);
      const type = EVENT_TYPES[action] ?? EVENT_TYPES.action;
      const pressAction = { id: action === 'open' ? 'default' : action };
      return send(
        { type, detail: { notification: { id }, pressAction } },
        isOpen
      );
    },
  };
}
