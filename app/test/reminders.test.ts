import { randomUUID } from 'node:crypto';
import { testMedication } from '../../core/test/support/medications';

const local = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();
const signedIn = () => ({
  token: randomUUID(),
  userId: randomUUID(),
  phone: '+12025550100',
  role: 'member',
  isNew: false,
});

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers({
    now: local(4, 7),
    doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick'],
  });
});
afterEach(() => jest.useRealTimers());

/** A signed-in phone with no screen mounted, whose reminders have been placed. */
async function phoneWith(medication) {
  require('@/lib/i18n');
  const library = require('expo-notifications');
  const sessions = require('@/lib/account/session');
  const account = signedIn();
  sessions.saveSession(account);
  const workspace = await require('@/lib/account/workspace').currentWorkspace();
  workspace.syncer.once = jest.fn(async () => {});
  await workspace.store.save([{ kind: 'medication', id: 'pill', body: testMedication(medication) }]);
  const refresh = () => require('@/lib/notifier/reminders').refreshReminders(workspace);
  await refresh();
  return {
    ...workspace,
    library,
    centre: library.centre,
    refresh,
    isIos: require('react-native').Platform.OS === 'ios',
    signOut: (reason = 'signedOut') => sessions.endSession(account, reason, false),
    triggers: () => [...library.centre.scheduled.values()].map(({ trigger }) => trigger),
  };
}

/** Presses a button of the reminder shown at `shownAtMs`, which starts the closed app as each platform does. */
async function pressWhileClosed({ centre, isIos }, actionIdentifier, shownAtMs) {
  const [request] = centre.scheduled.values();
  const notification = { date: isIos ? shownAtMs / 1000 : shownAtMs, request };
  centre.shown.set(request.identifier, notification);
  if (isIos) centre.lastResponse = { actionIdentifier, notification };
  const { awaitedDestination } = require('@/lib/notifier/answers');
  if (isIos) {
    await Promise.all([...centre.listeners].map((listener) => listener({ actionIdentifier, notification })));
  } else {
    const [, task] = require('expo-task-manager').defineTask.mock.calls.at(-1);
    const content = { dataString: JSON.stringify(request.content.data) };
    await task({
      data: { actionIdentifier, notification: { ...notification, request: { ...request, content } } },
    });
  }
  return awaitedDestination.get();
}

test("a weekly dose has one repeating trigger with Taken and Skip, and no drug's name in its title", async () => {
  const { centre, library, isIos } = await phoneWith({ times: ['09:05'], weekdays: [0] });
  expect([...centre.scheduled.values()]).toMatchObject([
    {
      trigger: { type: 'weekly', weekday: 1, hour: 9, minute: 5, channelId: 'doses' },
      content: {
        title: 'Time for your 09:05 medication',
        body: 'Test medicine, 500 mg',
        categoryIdentifier: 'doses',
      },
    },
  ]);
  const options = { opensAppToForeground: isIos };
  expect(library.setNotificationCategoryAsync.mock.calls[0].slice(0, 2)).toEqual([
    'doses',
    [
      { identifier: 'taken', buttonTitle: 'Taken', options },
      { identifier: 'skipped', buttonTitle: 'Skip', options },
    ],
  ]);
});

test.each(['taken', 'skipped'])('a dose is marked as %s while the app is closed', async (status) => {
  const phone = await phoneWith();
  jest.setSystemTime(local(4, 8, 40));
  expect(await pressWhileClosed(phone, status, local(4, 8))).toBeUndefined();
  expect(phone.store.logbook.list('dose')).toMatchObject([
    { id: 'pill/2027-01-04/08:00', status, actedAt: expect.stringContaining('2027-01-04T08:40') },
  ]);
  expect(phone.centre.shown.size).toBe(0);
  expect(phone.triggers()).toMatchObject([{ type: 'daily', hour: 8 }]);
  expect(phone.syncer.once).toHaveBeenCalledTimes(1);
});

test('a reminder from two days ago marks nothing, and opens Medications', async () => {
  const phone = await phoneWith();
  expect(await pressWhileClosed(phone, 'taken', local(2, 8))).toEqual({ name: 'Medications' });
  expect(phone.store.logbook.list('dose')).toEqual([]);
});

test("an edit replaces a medication's reminders, and leaves other notifications alone", async () => {
  const { store, centre, refresh, triggers } = await phoneWith();
  centre.scheduled.set('other', { identifier: 'other', trigger: { type: 'date' } });
  await store.save([{ kind: 'medication', id: 'pill', body: testMedication({ times: ['21:00'] }) }]);
  await Promise.all([refresh(), refresh()]);
  expect(triggers()).toMatchObject([{ type: 'date' }, { type: 'daily', hour: 21 }]);
});

test('reminders are placed once notifications are allowed', async () => {
  const { centre } = require('expo-notifications');
  const granted = centre.permission;
  centre.permission = { ...granted, status: 'denied', granted: false };
  const { refresh, triggers } = await phoneWith();
  expect(triggers()).toEqual([]);
  centre.permission = granted;
  await refresh();
  expect(triggers()).toHaveLength(1);
});

test('signing out cancels everything, also what was being placed', async () => {
  const { store, centre, refresh, signOut } = await phoneWith();
  require('@/lib/notifier/answers');
  centre.scheduled.set('other', { identifier: 'other' });
  await store.save([{ kind: 'medication', body: testMedication({ times: ['12:00', '21:00'] }) }]);
  const placing = refresh();
  await Promise.resolve();
  await Promise.all([signOut(), placing, refresh()]);
  expect(centre.scheduled.size).toBe(0);
});

test.each([
  ['expired', ['Your reminders have stopped']],
  ['signedOut', []],
])('only a session that the server ends says that reminders have stopped: %s', async (reason, titles) => {
  const { centre, refresh, signOut } = await phoneWith();
  require('@/lib/notifier/answers');
  await signOut(reason);
  await refresh();
  expect([...centre.shown.values()].map(({ request }) => request.content.title)).toEqual(titles);
});
