import { expect, test } from 'bun:test';
import { singleDay } from '../src/time/day';
import { exchangeRecords } from '../src/sync/exchange';
import { latestEntry } from '../src/sync/logbook';
import { memoryStorage } from '../src/sync/storage';
import { guardedUndo } from '../src/sync/undo';
import { newStore, testMeal } from './support/records';

const meal = (day, grams) => ({ kind: 'meal', body: testMeal(`${day}T12:00:00+00:00`, grams) });
const accept = (request, overrides) => ({
  epoch: 'first',
  verdicts: request.records.map(() => ({ accepted: true })),
  changes: [],
  cursor: 1,
  more: false,
  ...overrides,
});

async function syncedStore(options) {
  const store = newStore(options);
  await store.receive(store.nextRequest(), accept({ records: [] }));
  return store;
}

test('reading a day reads that day’s keys only', async () => {
  const storage = memoryStorage();
  await newStore({ storage }).save(['2027-01-04', '2027-01-05', '2027-01-06'].map((day) => meal(day)));
  const keysRead = [];
  const { logbook } = newStore({
    storage: { ...storage, get: (key) => (keysRead.push(key), storage.get(key)) },
  });
  keysRead.length = 0;

  expect(logbook.list('meal', singleDay('2027-01-05'))).toHaveLength(1);
  expect(latestEntry(logbook, 'meal', '2027-01-05').eatenAt).toStartWith('2027-01-05');
  expect(keysRead).toEqual([expect.stringContaining('2027-01-05')]);
});

test('a write that storage refuses shows nowhere, and the next one works', async () => {
  const storage = memoryStorage();
  let full = true;
  const store = newStore({
    storage: {
      ...storage,
      write: (writes) => (full ? Promise.reject(new Error('Disk full')) : storage.write(writes)),
    },
  });
  await expect(store.save([meal('2027-01-05')])).rejects.toThrow('Disk full');
  expect([store.logbook.list('meal'), store.listUnsent()]).toEqual([[], []]);

  full = false;
  await store.save([meal('2027-01-05')]);
  expect(newStore({ storage }).logbook.list('meal')).toHaveLength(1);
});

test('one bad change stores none of its batch', async () => {
  const store = newStore();
  await expect(store.save([meal('2027-01-05'), meal('2027-01-05', 2001)])).rejects.toThrow('meal');
  expect(store.logbook.list('meal')).toEqual([]);
});

test('undo brings back an edited, moved or deleted record', async () => {
  const store = newStore();
  await store.save([{ kind: 'sleep', body: { date: '2027-01-04', quality: 'good' } }]);
  await store.save([{ kind: 'sleep', body: { date: '2027-01-05', quality: 'normal' } }]);
  const before = store.logbook.list('sleep');

  const moved = await store.save([
    { kind: 'sleep', id: '2027-01-04', body: { date: '2027-01-05', quality: 'good' } },
  ]);
  expect(store.logbook.list('sleep')).toEqual([{ id: '2027-01-05', date: '2027-01-05', quality: 'good' }]);
  const deleted = await store.save([{ kind: 'sleep', id: '2027-01-05', body: null }]);
  await store.save(deleted.undo);
  await store.save(moved.undo);
  expect(store.logbook.list('sleep')).toEqual(before);
});

test('undo never throws away a later edit, or a newer draft', async () => {
  const store = newStore();
  const lunch = (grams) => ({ ...meal('2027-01-05', grams), id: 'lunch' });
  const draft = (value) => ({ kind: 'deviceValue', id: 'draft', body: { value } });
  const undoOf = async (changes) => guardedUndo(store.logbook, (await store.save(changes)).undo);

  const first = await undoOf([lunch(100)]);
  const second = await undoOf([lunch(200), draft('old')]);
  await store.save([draft('new')]);
  expect(first()).toEqual([]);
  await store.save(second);
  expect(store.logbook.get('meal', 'lunch').items).toMatchObject([{ grams: 100 }]);
  expect(store.logbook.get('deviceValue', 'draft').value).toBe('new');
});

test('an edit made while its record is being sent still waits afterwards', async () => {
  const store = await syncedStore();
  const { ids } = await store.save([meal('2027-01-05', 100)]);
  const request = store.nextRequest();
  await store.save([{ ...meal('2027-01-05', 200), id: ids[0] }]);
  await store.receive(request, accept(request, { changes: request.records }));
  expect(store.nextRequest().records.map(({ body }) => body.items[0].grams)).toEqual([200]);
});

test('a refused record stays visible, blocks nothing, and is sent again once edited', async () => {
  const store = await syncedStore();
  const { ids } = await store.save([meal('2027-01-05'), meal('2027-01-06')]);
  const request = store.nextRequest();
  await store.receive(
    request,
    accept(request, { verdicts: [{ accepted: false, reason: 'No' }, { accepted: true }] }),
  );
  expect(store.logbook.list('meal')).toHaveLength(2);
  expect(store.listUnsent()).toEqual([{ kind: 'meal', id: ids[0], refusal: 'No' }]);
  expect(store.nextRequest().records).toEqual([]);

  await store.save([{ ...meal('2027-01-05', 90), id: ids[0] }]);
  expect(store.nextRequest().records).toHaveLength(1);
});

test('a store written by a later release is refused and left as it is', () => {
  const storage = memoryStorage(new Map([['format', '999']]));
  expect(() => newStore({ storage })).toThrow('newer version');
  expect(storage.keys()).toEqual(['format']);
});

test('a record that gets its whole request refused takes the blame alone', async () => {
  const store = newStore();
  const { ids } = await store.save(Array(9).fill(meal('2027-01-05')));
  const stored = new Set();
  const post = async (request) => {
    if (request.records.some(({ id }) => id === ids[5])) throw new Error('No');
    request.records.forEach(({ id }) => stored.add(id));
    return accept(request);
  };
  await exchangeRecords(store, post, ({ message }) => message);
  expect([...stored]).toEqual(ids.filter((id) => id !== ids[5]));
  expect(store.listUnsent()).toEqual([{ kind: 'meal', id: ids[5], refusal: 'No' }]);
});

test('no record takes the blame for a request that is refused even when empty', async () => {
  const store = await syncedStore();
  await store.save([meal('2027-01-05'), meal('2027-01-06')]);
  const refuse = () => Promise.reject(new Error('No'));
  await expect(exchangeRecords(store, refuse, ({ message }) => message)).rejects.toThrow('No');
  expect(store.nextRequest().records).toHaveLength(2);
});

test('a save that races the closing of the store either keeps it open or fails', async () => {
  const [early, late] = [newStore(), newStore()];
  const [, closed] = await Promise.all([early.save([meal('2027-01-05')]), early.closeIfAllSent()]);
  expect(closed).toBe(false);
  const closing = late.closeIfAllSent();
  await expect(late.save([meal('2027-01-05')])).rejects.toThrow('closed');
  expect(await closing).toBe(true);
});
