import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { users } from '../src/db/schema';
import { restoreBackup, writeBackup } from '../src/services/backup';
import { newPhone } from './support/client';
import { Device } from './support/device';
import { scratchPaths } from './support/folders';
import { exampleRecord, sensorDayOf } from './support/records';
import { serverForFile } from './support/server';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 40);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);

const server = serverForFile();
const newPath = scratchPaths();

const NOTES = ['a', 'b', 'c'];
const ORIGINS = ['left', 'right'];
const DAYS = ['2027-01-04', '2027-01-05'];

const step = (type, fields = {}) => fc.record({ type: fc.constant(type), on: fc.nat(1), ...fields });
const [note, origin, day] = [NOTES, ORIGINS, DAYS].map((values) => fc.constantFrom(...values));
const sometimes = (arbitrary) => fc.oneof(fc.constant(undefined), fc.constant(undefined), arbitrary);
const weighted = (...pairs) => fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));

const edit = weighted(
  [5, step('writeNote', { note, day })],
  [2, step('deleteNote', { note })],
  [5, step('addReading', { origin, day })],
  [1, step('deleteDay', { origin, day })],
  [1, step('deleteOrigin', { origin })],
);
const anyStep = weighted(
  [12, fc.tuple(edit, sometimes(fc.nat(4))).map(([each, crashAfter]) => ({ ...each, crashAfter }))],
  [6, step('sync', { lose: sometimes(fc.constantFrom('request', 'response')), meanwhile: sometimes(edit) })],
  [3, step('sync', { crashAfter: fc.nat(8) })],
  ...['restart', 'endSession', 'repeatRequest', 'backUp', 'restore'].map((type) => [1, step(type)]),
);

/** Two devices of one member, and an account of every write, kept apart from the code under test. */
class Household {
  ticks = 0;
  writes = [];

  constructor(skewMs) {
    const phone = newPhone();
    this.skewMs = skewMs;
    this.devices = [0, 1].map(
      (index) => new Device(server, phone, `device-${index}`, () => this.ticks * 10 + index * skewMs),
    );
  }

  async save(device, { crashAfter }, write, changes) {
    const saved = await device.attempt(() => device.store.save(changes), crashAfter);
    this.writes.push({ ...write, device, saved });
  }

  async run(each, device = this.devices[each.on ?? 0]) {
    const tick = ++this.ticks;
    const { logbook } = device.store;
    const { note, origin, day } = each;
    switch (each.type) {
      case 'writeNote': {
        const body = { at: `${day}T08:00:00Z`, level: 'normal', note: `${tick}` };
        return this.save(device, each, { note, body }, [{ kind: 'stress', id: note, body }]);
      }
      case 'deleteNote':
        if (!logbook.get('stress', note)) return;
        return this.save(device, each, { note, body: null }, [{ kind: 'stress', id: note, body: null }]);
      case 'addReading':
        return this.save(device, each, { origin, day, second: tick }, [
          { kind: 'glucoseOrigin', id: origin, body: exampleRecord('glucoseOrigin').body },
          { kind: 'sensorDay', body: sensorDayOf(origin, day, [tick]) },
        ]);
      case 'deleteDay': {
        const id = `${origin}/${day}`;
        return this.save(device, each, { cleared: id }, [{ kind: 'sensorDay', id, body: null }]);
      }
      case 'deleteOrigin':
        if (!logbook.get('glucoseOrigin', origin)) return;
        return this.save(device, each, { removed: origin }, [
          { kind: 'glucoseOrigin', id: origin, body: null },
        ]);
      case 'sync':
        return device.sync({
          ...each,
          meanwhile: each.meanwhile && (() => this.run(each.meanwhile, device)),
        });
      case 'restart':
        return device.restart();
      case 'endSession':
        return device.session.post('/auth/sign-out');
      case 'repeatRequest':
        return device.lastRequest && device.attempt(() => device.post(device.lastRequest));
      case 'backUp':
        return writeBackup(server.db, (this.backup = newPath()));
      case 'restore':
        return restoreBackup(server.db, this.backup, { replace: true });
    }
  }

  /** The last saved write wins, or one after it that a crash left in doubt. Skewed clocks may pick either device's. */
  allowedBodies(note) {
    const writes = this.writes.filter((write) => write.note === note);
    const histories = this.skewMs === 0 ? [writes] : Map.groupBy(writes, ({ device }) => device).values();
    const candidates = [...histories].flatMap((history) =>
      history.filter((_, index) => !history.slice(index + 1).some(({ saved }) => saved)),
    );
    return [...candidates.map(({ body }) => body), ...(writes.some(({ saved }) => saved) ? [] : [null])];
  }

  expectEveryWriteIn(logbook) {
    for (const note of NOTES) {
      const copies = logbook.list('stress').filter(({ id }) => id === note);
      const allowed = this.allowedBodies(note).map((body) => (body ? [{ ...body, id: note }] : []));
      expect(allowed).toContainEqual(copies);
    }
    for (const origin of ORIGINS) {
      const removals = this.writes.filter(({ removed }) => removed === origin);
      const isGone = logbook.wasDeleted('glucoseOrigin', origin);
      expect(isGone ? removals.length > 0 : !removals.some(({ saved }) => saved)).toBe(true);
      for (const day of DAYS) {
        const held = logbook.get('sensorDay', `${origin}/${day}`)?.seconds ?? [];
        const wasCleared = this.writes.some(({ cleared }) => cleared === `${origin}/${day}`);
        const due = this.writes
          .filter((write) => !isGone && write.origin === origin && write.day === day)
          .filter(({ saved, second }) => (saved && !wasCleared) || held.includes(second));
        expect(held).toEqual(due.map(({ second }) => second));
      }
    }
  }
}

const contentsOf = ({ store }) =>
  ['stress', 'glucoseOrigin', 'sensorDay'].map((kind) => store.logbook.list(kind));

async function expectToConverge(steps, skewMs = 0) {
  await server.db.delete(users);
  const household = new Household(skewMs);
  const [first, second] = household.devices;
  const newcomer = new Device(server, first.phone, 'newcomer');
  await first.signIn();
  await second.signIn();
  for (const each of [{ type: 'backUp' }, ...steps]) await household.run(each);

  await newcomer.signIn();
  for (const device of [first, second, first, newcomer]) {
    if (!(await device.sync())) await device.sync();
  }
  for (const device of [first, second]) {
    expect(contentsOf(device)).toEqual(contentsOf(newcomer));
    device.restart();
    expect(contentsOf(device)).toEqual(contentsOf(newcomer));
    expect(device.store.listUnsent()).toEqual([]);
  }
  household.expectEveryWriteIn(newcomer.store.logbook);
}

test('two devices converge through every mishap, with no saved write lost or doubled', async () => {
  const steps = fc.array(anyStep, { maxLength: 40, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, fc.constantFrom(0, 0, 50, 100_000), expectToConverge), {
    seed: SEED,
    numRuns: RUNS,
  });
});

const reading = { type: 'addReading', on: 0, origin: 'left', day: DAYS[0] };
const removal = { type: 'deleteOrigin', on: 0, origin: 'left' };
const sync = (on, crashAfter) => ({ type: 'sync', on, crashAfter });
const noteOn = (day, crashAfter) => ({ type: 'writeNote', on: 0, note: 'a', day, crashAfter });

test.each([
  ['deleting an origin', (crashAfter) => [reading, sync(0), { ...removal, crashAfter }]],
  ["taking in an origin's deletion", (at) => [reading, sync(0), sync(1), removal, sync(0), sync(1, at)]],
  ['moving a record to another day', (at) => [noteOn(DAYS[0]), sync(0), noteOn(DAYS[1], at)]],
  ['the first sync, before a restore', (at) => [noteOn(DAYS[0]), sync(0, at), { type: 'restore' }]],
])('a crash at any point of %s loses nothing', async (_, stepsFor) => {
  for (let crashAfter = 0; crashAfter < 4; crashAfter++) await expectToConverge(stepsFor(crashAfter));
});

test('a sensor day that is deleted and begun again ends the same on both devices', () =>
  expectToConverge([reading, sync(0), sync(1), { ...reading, type: 'deleteDay' }, sync(0), reading]));
