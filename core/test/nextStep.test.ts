import { describe, expect, test } from 'bun:test';
import { dismissal, nextStep } from '../src/insights/nextStep';
import {
  BARLEY,
  LEAVES,
  RICE,
  curveOf,
  eat,
  jan,
  mealOf,
  member,
  settingAt,
  typedAt,
} from './support/coaching';
import { addReadings } from './support/glucose';

const stepAt = (store, at) => nextStep(store.logbook, settingAt(jan(at)));
const dismiss = (store, at) => store.save([dismissal(stepAt(store, at), jan(at))]);
const weighed = (at) => ({ kind: 'weight', body: { at: jan(at), weightKg: 80 } });

async function withLogs(profile, changes) {
  const store = await member(profile);
  await store.save(changes);
  return store;
}

describe('a new member', () => {
  test.each(['sensor', 'meter', 'notYet'])(
    'with a glucose goal and %s is invited to a first reading',
    async (measuresWith) => {
      const store = await member({ goal: 'glucose', measuresWith });
      expect(stepAt(store, '4 09:00')).toMatchObject({ rule: 'firstReading', measuresWith });
      await store.save([typedAt(jan('4 09:00'), 105)]);
      expect(stepAt(store, '4 09:01').rule).toBe('firstMeal');
    },
  );

  test('with a weight goal is never asked for glucose', async () => {
    const store = await withLogs({ goal: 'weight', measuresWith: 'meter' }, [weighed('4 08:00')]);
    expect(stepAt(store, '4 09:00').rule).toBe('firstMeal');
    await store.save([mealOf(jan('4 09:00'), [RICE])]);
    expect(stepAt(store, '4 09:01')).toBeUndefined();
    expect(stepAt(store, '10 09:00')).toBeUndefined();
    expect(stepAt(store, '11 09:00')).toMatchObject({ rule: 'weighIn', lastDay: '2027-01-04' });
  });
});

test('deleting the only weight brings a step to add one, whatever the goal', async () => {
  const store = await withLogs({ goal: 'glucose' }, [
    typedAt(jan('4 07:00'), 105),
    mealOf(jan('4 09:00'), [RICE]),
  ]);
  await store.save(store.logbook.list('weight').map(({ id }) => ({ kind: 'weight', id, body: null })));
  expect(stepAt(store, '4 18:00').rule).toBe('noWeight');
});

describe('the usual meal', () => {
  const breakfasts = ['4 07:40', '5 08:02', '6 10:30'].map((at) => mealOf(jan(at), [LEAVES], 'breakfast'));
  const regular = () => withLogs({ goal: 'weight' }, [weighed('6 07:00'), ...breakfasts]);

  test('is offered from one to four hours after its usual time', async () => {
    const store = await regular();
    expect(stepAt(store, '7 08:59')).toBeUndefined();
    expect(stepAt(store, '7 09:00')).toMatchObject({
      rule: 'usualMeal',
      mealType: 'breakfast',
      usualAt: jan('7 08:00'),
    });
    expect(stepAt(store, '7 12:01')).toBeUndefined();
  });

  test('is not, when something else was eaten then or the meal is planned', async () => {
    const [snacked, planned] = [await regular(), await regular()];
    await snacked.save([mealOf(jan('7 07:45'), [LEAVES], 'snack')]);
    const plan = { ...breakfasts[0].body, time: '08:00', weekdays: [4], goalTag: 'weight' };
    await planned.save([{ kind: 'mealPlan', body: plan }]);
    expect([stepAt(snacked, '7 09:30'), stepAt(planned, '7 09:30')]).toEqual([undefined, undefined]);
  });

  test('rests after three dismissals', async () => {
    const store = await regular();
    for (const day of [7, 8, 9]) {
      await dismiss(store, `${day} 09:00`);
      expect(stepAt(store, `${day} 11:30`)).toBeUndefined();
    }
    expect(stepAt(store, '10 09:00')).toBeUndefined();
  });
});

describe('a rise with no meal', () => {
  async function risen(at, rise, { baseline = 100, type = 'sensor', logs = [] } = {}) {
    const store = await withLogs({ goal: 'glucose' }, [mealOf(jan('1 12:00'), [LEAVES]), ...logs]);
    await addReadings(store, curveOf(jan(at), rise, baseline), type, type);
    return store;
  }

  test('is dated where the climb began, until a meal is logged there', async () => {
    const store = await risen('4 13:10', 60);
    expect(stepAt(store, '4 15:30')).toMatchObject({
      rule: 'unexplainedRise',
      at: jan('4 13:10'),
      riseMgdl: 60,
    });
    expect(stepAt(store, '4 17:15')).toBeUndefined();
    await store.save([mealOf(jan('4 13:00'), [RICE])]);
    expect(stepAt(store, '4 15:30')).toBeUndefined();
  });

  test('is not asked about when small, at night, out of a low, during exercise or in sample data', async () => {
    const run = {
      activity: 'Run',
      met: 9,
      minutes: 40,
      kcal: 400,
      startedAt: jan('4 13:00'),
      source: 'manual',
    };
    const stores = [
      await risen('4 13:10', 39),
      await risen('4 13:10', 60, { baseline: 65 }),
      await risen('4 13:10', 60, { type: 'sample' }),
      await risen('4 13:10', 60, { logs: [{ kind: 'exercise', body: run }] }),
    ];
    for (const store of stores) expect(stepAt(store, '4 15:55')).toBeUndefined();
    expect(stepAt(await risen('4 04:30', 60), '4 07:00')).toBeUndefined();
  });
});

describe('a member with a meter', () => {
  const METER = { goal: 'glucose', measuresWith: 'meter' };
  const lunch = [typedAt(jan('4 12:40'), 118), mealOf(jan('4 12:45'), [RICE])];

  test('is offered the check two hours after a meal, and then left in peace', async () => {
    const store = await withLogs(METER, lunch);
    const check = { rule: 'meterCheck', dueMs: Date.parse(jan('4 14:45')), beforeMgdl: 118 };
    expect(stepAt(store, '4 12:50')).toMatchObject({ ...check, isDue: false });
    expect(stepAt(store, '4 14:30')).toMatchObject({ ...check, isDue: true });
    await store.save([typedAt(jan('4 14:45'), 164), mealOf(jan('4 19:00'), [RICE], 'dinner')]);
    expect(stepAt(store, '4 19:05')).toBeUndefined();
  });

  test('is not asked after every meal: a pair is enough for three days', async () => {
    const later = [6, 7].map((day) => mealOf(jan(`${day} 12:45`), [LEAVES]));
    const store = await withLogs(METER, [...lunch, typedAt(jan('4 14:45'), 164), later[0]]);
    expect(stepAt(store, '6 13:00')).toBeUndefined();
    await store.save([later[1]]);
    expect(stepAt(store, '7 13:00')).toMatchObject({ rule: 'meterCheck', beforeMgdl: undefined });
  });

  test('is shown how to test a meal after a week with no pair', async () => {
    const store = await withLogs(METER, [...lunch, typedAt(jan('4 14:45'), 164)]);
    expect(stepAt(store, '10 10:00')).toBeUndefined();
    expect(stepAt(store, '11 10:00').rule).toBe('meterPair');
  });

  test('gets no step during a low, and no finger stick while wearing a sensor', async () => {
    const [low, wearing] = [await withLogs(METER, lunch), await withLogs(METER, lunch)];
    await low.save([typedAt(jan('4 13:00'), 60)]);
    await addReadings(wearing, curveOf(jan('4 12:45'), 20));
    expect([stepAt(low, '4 13:05'), stepAt(wearing, '4 13:05')]).toEqual([undefined, undefined]);
  });
});

describe('a swap for a regular food', () => {
  async function riceEater(rise) {
    const store = await member({ goal: 'glucose' });
    for (const day of [4, 5, 6]) await eat(store, jan(`${day} 12:00`), [RICE], rise);
    return store;
  }

  test('rests on the member’s evidence, and ends once it is tried', async () => {
    const store = await riceEater(45);
    expect(stepAt(store, '6 20:00')).toMatchObject({
      rule: 'trySwap',
      swap: { to: { id: 'Barley' } },
      evidence: { count: 3 },
    });
    await store.save([mealOf(jan('6 19:00'), [BARLEY], 'dinner')]);
    expect(stepAt(store, '6 20:00')).toBeUndefined();
  });

  test('is not repeated beside the insight that offers it', async () => {
    expect(stepAt(await riceEater(60), '6 20:00')).toBeUndefined();
  });

  test('is not offered for a food that is gentle on this member', async () => {
    expect(stepAt(await riceEater(20), '6 20:00')).toBeUndefined();
  });

  test('does not take the place of a step that was just dismissed', async () => {
    const store = await riceEater(45);
    await dismiss(store, '7 13:00');
    expect(stepAt(store, '7 14:59')).toBeUndefined();
    expect(stepAt(store, '7 15:00').rule).toBe('trySwap');
  });
});
