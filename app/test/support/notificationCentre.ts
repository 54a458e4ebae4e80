/** Stands in for expo-notifications, and keeps what the phone's notification centre would. */
const types = jest.requireActual('expo-notifications/build/Notifications.types');
const channelTypes = jest.requireActual('expo-notifications/build/NotificationChannelManager.types');

const centre = {
  permission: { status: 'granted', granted: true, canAskAgain: true, expires: 'never' },
  /** Requests by identifier. */
  scheduled: new Map(),
  /** Notifications by identifier. */
  shown: new Map(),
  listeners: new Set(),
  lastResponse: null,
};

module.exports = {
  centre,
  SchedulableTriggerInputTypes: types.SchedulableTriggerInputTypes,
  AndroidImportance: channelTypes.AndroidImportance,
  AndroidNotificationVisibility: channelTypes.AndroidNotificationVisibility,
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  getPermissionsAsync: async () => centre.permission,
  requestPermissionsAsync: jest.fn(async () => centre.permission),
  setNotificationChannelAsync: jest.fn(async () => null),
  setNotificationCategoryAsync: jest.fn(async () => null),
  setNotificationHandler: jest.fn(),
  registerTaskAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(async (request) => {
    if (request.trigger?.type) centre.scheduled.set(request.identifier, request);
    else centre.shown.set(request.identifier, { date: Date.now(), request });
    return request.identifier;
  }),
  getAllScheduledNotificationsAsync: async () => [...centre.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => void centre.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => centre.scheduled.clear(),
  getPresentedNotificationsAsync: async () => [...centre.shown.values()],
  dismissNotificationAsync: async (id) => void centre.shown.delete(id),
  dismissAllNotificationsAsync: async () => centre.shown.clear(),
  addNotificationResponseReceivedListener: (listener) => {
    centre.listeners.add(listener);
    return { remove: () => centre.listeners.delete(listener) };
  },
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => void (centre.lastResponse = null),
};
