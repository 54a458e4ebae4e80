import { BackgroundFetchResult, registerTaskAsync } from 'expo-background-fetch';
import { defineTask } from 'expo-task-manager';
import { session } from '@/lib/account/session';
import { scheduleBackgroundRounds } from '@/lib/background/backgroundTask';
import { sensorLink } from '@/lib/sensor/sensorLink';
import { postSync } from '@/services/sync';
import { centre } from './support/notificationCentre';
import { signedInMember } from './support/signedInMember';
import { sensor } from './support/simulatedSensor';

jest.mock('@/services/sync', () => ({ postSync: jest.fn() }));

const [[taskName, task]] = defineTask.mock.calls;
const uploadedKinds = () => postSync.mock.calls.flatMap(([, { records }]) => records.map(({ kind }) => kind));

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2026, 4, 4, 12) });
  sensor.reset().startSession(7, [100, 101]);
  postSync.mockReset().mockImplementation(async (_, { records }) => ({
    epoch: 'e',
    cursor: 0,
    changes: [],
    verdicts: records.map(() => ({ accepted: true })),
  }));
  const { store } = await signedInMember();
  await store.save([sensorLink.change({ sensorId: 'sensor', name: 'CGM', pairedMs: 0, completeToMs: 0 })]);
});
afterEach(() => {
  session.set(undefined);
  jest.useRealTimers();
});

test('is registered for every 15 minutes, and survives a restart of the phone', async () => {
  await scheduleBackgroundRounds();
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, {
    minimumInterval: 900,
    stopOnTerminate: false,
    startOnBoot: true,
  });
});

test('reads the sensor and uploads, with no screen mounted', async () => {
  expect(await task()).toBe(BackgroundFetchResult.NewData);
  expect(uploadedKinds()).toEqual(expect.arrayContaining(['glucoseOrigin', 'sensorDay']));
  expect(uploadedKinds()).not.toContain('deviceValue');
});

test('alerts on a low that the sensor sends after the task has ended, but not on an error code', async () => {
  const NOT_A_NUMBER = 0x07ff;
  centre.shown.clear();
  sensor.startSession(12, [104, NOT_A_NUMBER, 103]);
  await task();
  expect(centre.shown.size).toBe(0);

  await jest.advanceTimersByTimeAsync(5 * 60_000);
  sensor.measure(62);
  await jest.advanceTimersByTimeAsync(1000);
  expect([...centre.shown.keys()]).toEqual(['glucose/low']);
});

test('alerts on a low that it fetches, and uploads the insight', async () => {
  centre.shown.clear();
  sensor.startSession(7, [75, 50]);
  await task();
  expect([...centre.shown.keys()]).toEqual(['glucose/veryLow']);
  expect(uploadedKinds()).toContain('insight');
});

test('uploads in time although the sensor hangs', async () => {
  sensor.beforeSending = () => 'stop';
  void task();
  await jest.advanceTimersByTimeAsync(21_000);
  expect(uploadedKinds()).toContain('profile');
});

test('reports a failed upload, and does nothing after sign-out', async () => {
  postSync.mockRejectedValue(new Error('No signal'));
  expect(await task()).toBe(BackgroundFetchResult.Failed);
  session.set(undefined);
  expect(await task()).toBe(BackgroundFetchResult.NoData);
});
