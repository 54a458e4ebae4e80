import { describe, expect, test } from 'bun:test';
import { BELOW_RANGE } from '../src/glucose/sensorValue';
import { currentAlert } from '../src/insights/alertReadings';
import { dueAlerts, raisedAlerts } from '../src/insights/alerts';
import { memoryStorage } from '../src/sync/storage';
import { mgdlFrom } from '../src/units/glucose';
import { UTC, jan, typedAt } from './support/coaching';
import { addReadings, level, readingsFrom } from './support/glucose';
import { newStore } from './support/records';

const ms = (at) => Date.parse(jan(at));

/** Raises what is due, and returns the kind that notifies. */
async function check(store, at) {
  const { changes, notify } = dueAlerts(store.logbook, ms(at), UTC);
  await store.save(changes);
  return notify?.kind;
}

async function sense(store, at, mgdl) {
  await addReadings(store, [{ atMs: ms(at), mgdl }]);
  return check(store, at);
}

async function type(store, at, mgdl) {
  await store.save([typedAt(jan(at), mgdl)]);
  return check(store, at);
}

const feed = (store) =>
  raisedAlerts(store.logbook, { fromMs: ms('1 00:00'), toMs: ms('9 00:00') }).map(
    ({ kind, mgdl, at }) => `${kind} ${mgdl} ${at.slice(11, 16)}`,
  );

describe('thresholds', () => {
  test.each([
    [53, 'veryLow'],
    [54, 'low'],
    [69, 'low'],
    [70, undefined],
    [250, undefined],
    [251, 'veryHigh'],
    [mgdlFrom(3.8, 'mmol/L'), 'low'],
    [mgdlFrom(3.9, 'mmol/L'), undefined],
    [mgdlFrom(13.9, 'mmol/L'), undefined],
    [mgdlFrom(14, 'mmol/L'), 'veryHigh'],
  ])('%d mg/dL alerts as %s', async (mgdl, kind) => {
    const store = newStore();
    expect(await type(store, '4 12:00', mgdl)).toBe(kind);
    expect(feed(store)).toHaveLength(kind ? 1 : 0);
  });

  test('a sensor’s Low, and a reading that needs calibration, both alert', async () => {
    for (const reading of [BELOW_RANGE, { mgdl: 50, needsCalibration: true }]) {
      const store = newStore();
      await addReadings(store, [{ atMs: ms('4 12:00'), ...reading }]);
      expect(dueAlerts(store.logbook, ms('4 12:01'), UTC).notify).toMatchObject({
        kind: 'veryLow',
        ...reading,
      });
    }
  });

  test('sample readings never alert', async () => {
    const store = newStore();
    await addReadings(store, readingsFrom(jan('4 10:00'), level(45, 25)), 'sample', 'sample');
    expect(dueAlerts(store.logbook, ms('4 12:00'), UTC)).toEqual({ changes: [] });
    expect(currentAlert(store.logbook, ms('4 12:00'))).toBeUndefined();
  });
});

describe('the allowance', () => {
  test('a kind notifies once in three hours, across a restart', async () => {
    const storage = memoryStorage();
    expect(await sense(newStore({ storage }), '4 12:00', 270)).toBe('veryHigh');
    const restarted = newStore({ storage });
    expect(await check(restarted, '4 12:01')).toBeUndefined();
    expect(await sense(restarted, '4 14:59', 280)).toBeUndefined();
    expect(await sense(restarted, '4 15:00', 275)).toBe('veryHigh');
    expect(feed(restarted)).toEqual(['veryHigh 270 12:00', 'veryHigh 275 15:00']);
  });

  test('its end does not bring up a reading that was held back', async () => {
    const store = newStore();
    await sense(store, '4 12:00', 270);
    await sense(store, '4 14:50', 265);
    expect(await check(store, '4 15:01')).toBeUndefined();
    expect(feed(store)).toEqual(['veryHigh 270 12:00']);
  });

  test('a low that becomes serious notifies again, and its recovery does not', async () => {
    const store = newStore();
    expect(await sense(store, '4 02:00', 68)).toBe('low');
    expect(await sense(store, '4 02:40', 48)).toBe('veryLow');
    expect(await sense(store, '4 02:45', 60)).toBeUndefined();
    expect(feed(store)).toEqual(['low 68 02:00', 'veryLow 48 02:40']);
  });

  test('a low inside the allowance still has its guidance', async () => {
    const store = newStore();
    await type(store, '4 12:00', 65);
    expect(await type(store, '4 13:30', 60)).toBeUndefined();
    expect(currentAlert(store.logbook, ms('4 13:30'))).toMatchObject({ kind: 'low', mgdl: 60 });
  });

  test('what two devices raised while apart shows once', async () => {
    const [phone, tablet] = [newStore(), newStore()];
    await type(phone, '4 12:00', 65);
    await type(tablet, '4 12:20', 62);
    await phone.save(tablet.nextRequest().records);
    expect(phone.logbook.list('insight')).toHaveLength(2);
    expect(feed(phone)).toEqual(['low 65 12:00']);
  });
});

describe('readings that arrive late', () => {
  test('only a reading under 30 minutes old notifies', async () => {
    for (const [now, kind] of [
      ['4 12:29', 'low'],
      ['4 12:30', undefined],
    ]) {
      const store = newStore();
      await addReadings(store, [{ atMs: ms('4 12:00'), mgdl: 62 }]);
      expect(await check(store, now)).toBe(kind);
      expect(feed(store)).toEqual(['low 62 12:00']);
    }
  });

  test.each(['03:00', '08:00', '08:45'])('a low at %s that has passed uses up no allowance', async (time) => {
    const store = newStore();
    await addReadings(store, [
      { atMs: ms(`4 ${time}`), mgdl: 62 },
      { atMs: ms('4 08:55'), mgdl: 140 },
    ]);
    expect(await check(store, '4 09:00')).toBeUndefined();
    expect(await sense(store, '4 09:30', 64)).toBe('low');
    expect(feed(store)).toEqual([`low 62 ${time}`, 'low 64 09:30']);
  });

  test('a long spell is told once, by its furthest reading, however often it is looked at', async () => {
    const store = newStore();
    await addReadings(store, readingsFrom(jan('4 00:00'), [...level(65, 40), 50, ...level(60, 60), 100]));
    for (const now of ['4 10:00', '4 20:00', '5 04:00', '5 08:00']) await check(store, now);
    expect(feed(store)).toEqual(['veryLow 50 03:20']);
  });

  test('an import from more than a day ago raises nothing', async () => {
    const store = newStore();
    await addReadings(store, readingsFrom(jan('3 08:00'), [45, 300]), 'file', 'file');
    expect(dueAlerts(store.logbook, ms('4 09:00'), UTC).changes).toEqual([]);
  });

  test('a finger stick ends a sensor’s low, but a sensor does not end a finger stick’s', async () => {
    const [sensorLow, meterLow] = [newStore(), newStore()];
    await sense(sensorLow, '4 12:00', 60);
    await type(sensorLow, '4 12:02', 95);
    expect(currentAlert(sensorLow.logbook, ms('4 12:03'))).toBeUndefined();
    await type(meterLow, '4 12:00', 60);
    await sense(meterLow, '4 12:02', 95);
    expect(currentAlert(meterLow.logbook, ms('4 12:03'))).toMatchObject({ mgdl: 60 });
  });
});

describe('corrections', () => {
  test('a mistyped low leaves no trace, and no allowance used', async () => {
    const store = newStore();
    expect(await type(store, '4 12:00', 27)).toBe('veryLow');
    await type(store, '4 12:00', 127);
    expect(feed(store)).toEqual([]);
    expect(await type(store, '4 13:00', 48)).toBe('veryLow');
  });

  test('an alert follows its reading’s value and time, without notifying again', async () => {
    const store = newStore();
    await type(store, '4 12:00', 60);
    await store.save([{ ...typedAt(jan('4 11:55'), 66), id: typedAt(jan('4 12:00'), 60).id }]);
    expect(await check(store, '4 12:02')).toBeUndefined();
    expect(feed(store)).toEqual(['low 66 11:55']);
  });

  test('removing an import removes its alerts', async () => {
    const store = newStore();
    await addReadings(store, readingsFrom(jan('4 03:00'), [60]), 'file', 'file');
    await check(store, '4 09:00');
    expect(feed(store)).toHaveLength(1);
    await store.save([{ kind: 'glucoseOrigin', id: 'file', body: null }]);
    expect(feed(store)).toEqual([]);
  });
});
