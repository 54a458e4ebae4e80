import { readingsBetween } from '@metabolic/core/glucose/readings';
import { PermissionsAndroid, Platform } from 'react-native';
import { session } from '@/lib/account/session';
import { continueSampleRun, sampleOrigins, startSampleRun } from '@/lib/sensor/sampleRun';
import { sensorKeeperFor } from '@/lib/sensor/sensorKeeper';
import { sensorLink } from '@/lib/sensor/sensorLink';
import { sensorRadio } from '@/lib/sensor/sensorRadio';
import { signedInMember } from './support/signedInMember';
import { sensor } from './support/simulatedSensor';

const MINUTE = 60_000;
const NOT_A_NUMBER = 0x07ff;
const MINUS_INFINITY = 0x0802;

let member;
let keeper;

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const link = () => sensorLink.read(member.store.logbook);
const stored = () =>
  readingsBetween(member.store.logbook, { fromMs: Date.now() - 20 * 1440 * MINUTE, toMs: Date.now() });
const values = () => stored().readings.map(({ mgdl }) => mgdl);
const askedFrom = () => sensor.writes.map(({ bytes }) => bytes[3] ?? 0);

async function pair() {
  const pairing = keeper.pair({ id: 'sensor', name: 'CGM 1234\0' }).catch((error) => error);
  await wait(4000);
  return pairing;
}

/** Does `fault` to the record at `offset`, the first `times` that it is sent. */
function failAt(offset, fault, times = 1) {
  sensor.beforeSending = (record) => (record.offset === offset && times-- > 0 ? fault(record) : undefined);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2026, 4, 4, 12) });
  sensor.reset().startSession(22, [100, 101, 102, 103, 104]);
  member = await signedInMember();
  keeper = sensorKeeperFor(member);
});

afterEach(async () => {
  session.set(undefined);
  await wait();
  jest.useRealTimers();
});

describe('looking for a sensor', () => {
  const answer = (result) =>
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockImplementation(async (asked) => Object.fromEntries(asked.map((name) => [name, result])));

  test('finds those with the CGM service, and stops when told to', async () => {
    answer('granted');
    const found = [];
    const stop = new AbortController();
    const scan = sensorRadio.scan((each) => found.push(each), stop.signal);
    await wait();
    expect(found).toEqual([{ id: 'sensor', name: 'CGM 1234' }]);
    stop.abort();
    await scan;
    expect(sensor.scanning).toBe(false);
  });

  test('says when Bluetooth is off or not allowed', async () => {
    const scan = () => sensorRadio.scan(() => {}, new AbortController().signal);
    answer('granted');
    sensor.power = 'PoweredOff';
    await expect(scan()).rejects.toMatchObject({ problem: 'bluetoothOff' });
    if (Platform.OS === 'android') answer('never_ask_again');
    else sensor.power = 'Unauthorized';
    await expect(scan()).rejects.toMatchObject({ problem: 'notAllowed' });
  });
});

test('pairing outlasts the PIN dialog, fetches the history and then follows live readings', async () => {
  sensor.refusedReads = 1;
  await pair();
  expect(values()).toEqual([100, 101, 102, 103, 104]);
  await wait(3 * MINUTE);
  sensor.measure(105);
  await wait();
  expect(values()).toEqual([100, 101, 102, 103, 104, 105]);
  expect(link()).toMatchObject({ name: 'CGM 1234', newestReadingMs: stored().readings.at(-1).atMs });
  expect(sensor.writes).toEqual([{ to: '2a52', bytes: [1, 1] }]);
});

test('a refused pairing leaves nothing connected', async () => {
  sensor.refusedReads = 2;
  expect(await pair()).toMatchObject({ problem: 'notPaired' });
  expect([link(), sensor.connected]).toEqual([undefined, false]);
});

test('a link that drops mid-backfill resumes after the last stored record, not after a live one', async () => {
  failAt(10, () => {
    sensor.measure(120);
    sensor.inReach = false;
    sensor.dropLink();
    return 'stop';
  });
  await pair();
  expect(values()).toEqual([100, 101, 120]);
  expect(link().problem).toBe('outOfReach');

  sensor.inReach = true;
  await wait(MINUTE);
  expect(askedFrom()).toEqual([0, 6]);
  expect(values()).toEqual([100, 101, 102, 103, 104, 120]);
  expect(link().problem).toBeUndefined();
});

test('a sensor that falls silent is given up on, and asked again', async () => {
  failAt(15, () => 'stop');
  await pair();
  await wait(30_000);
  expect([values(), link().problem]).toEqual([[100, 101, 102], 'outOfReach']);
  await wait(10_000);
  expect(values()).toHaveLength(5);
});

test('a record with a bad CRC is asked for again, and dropped if it stays bad', async () => {
  const damage = (record) => sensor.bytesOf(record).with(2, 45);
  failAt(10, damage);
  await pair();
  expect(values()).toEqual([100, 101, 102, 103, 104]);
  expect(askedFrom()).toEqual([0, 6]);

  sensor.records.push({ word: 105, offset: 25 }, { word: 106, offset: 30 });
  failAt(25, damage, Infinity);
  await wait(10 * MINUTE);
  await keeper.sync();
  expect(values()).toEqual([100, 101, 102, 103, 104, 106]);
  expect(link().problem).toBeUndefined();
});

test('an error is dropped, and a value under the range is kept as Low', async () => {
  sensor.startSession(17, [104, NOT_A_NUMBER, 103, MINUS_INFINITY]);
  await pair();
  expect(stored().readings).toMatchObject([{ mgdl: 104 }, { mgdl: 103 }, { mgdl: 40, beyondRange: 'low' }]);
});

test("a night out of reach is filled with the sensor's own readings, each once", async () => {
  await pair();
  sensor.inReach = false;
  sensor.dropLink();
  await wait(3 * MINUTE);
  for (let count = 0; count < 96; count++) {
    sensor.measure(110);
    await wait(5 * MINUTE);
  }
  expect(values()).toHaveLength(5);

  sensor.inReach = true;
  await wait(5 * MINUTE);
  await keeper.sync();
  const times = stored().readings.map(({ atMs }) => atMs);
  expect(times).toEqual(Array.from({ length: 101 }, (_, index) => times[0] + index * 5 * MINUTE));
});

test("a new session's readings are timed from its own start", async () => {
  await pair();
  await wait(60 * MINUTE);
  sensor.startSession(5, [140]).measure(141);
  await wait();
  const minutesAgo = ({ atMs, mgdl }) => [Math.round((Date.now() - atMs) / MINUTE), mgdl];
  expect(stored().readings.map(minutesAgo)).toEqual([
    [82, 100],
    [77, 101],
    [72, 102],
    [67, 103],
    [62, 104],
    [5, 140],
    [0, 141],
  ]);
});

test('a stopped session is reported, and not retried', async () => {
  await pair();
  sensor.stopped = true;
  await keeper.sync();
  await wait(30 * MINUTE);
  expect([link().problem, sensor.writes.length, values().length]).toEqual(['sessionEnded', 2, 5]);
});

test('disconnecting keeps the readings and leaves the sensor alone', async () => {
  await pair();
  await keeper.unpair();
  await wait(30 * MINUTE);
  await keeper.sync();
  expect([link(), sensor.connected, values().length]).toEqual([undefined, false, 5]);
});

test('signing out lets go of the sensor', async () => {
  await pair();
  session.set(undefined);
  await wait(30 * MINUTE);
  expect(sensor.connected).toBe(false);
});

test('sample data keeps coming until a sensor is connected, and is then removed', async () => {
  await startSampleRun(member);
  await wait(10 * MINUTE);
  await continueSampleRun(member);
  expect([stored().isSample, values().length]).toEqual([true, 14 * 288 + 2]);

  await pair();
  expect(sampleOrigins(member.store.logbook)).toEqual([]);
  expect([stored().isSample, values().length]).toEqual([false, 5]);
});
