import { expect, test } from 'bun:test';
import { yourFoods } from '@metabolic/core/insights/evidence';
import { logbookOf } from '@metabolic/core/sync/shelves';
import { dayAt } from '@metabolic/core/time/moment';
import { namedZone } from '@metabolic/core/time/zone';
import { sampleHistory } from '../history';
import { DEMO_PHONES, startDemo } from '../startDemo';

const zoneName = 'America/New_York';

test('the demo starts, and the member and the coach both have their data', async () => {
  const printed = [];
  const demo = await startDemo({ zoneName, port: '0', onCode: (phone) => printed.push(phone) });
  try {
    const member = await demo.signIn(DEMO_PHONES.member);
    const coach = await demo.signIn(DEMO_PHONES.coach);
    expect(printed).toEqual([DEMO_PHONES.member, DEMO_PHONES.coach]);

    const logbook = await demo.sync(member);
    expect(logbook.get('profile', 'me').name).toBe('Sample member');
    expect(logbook.days('sleep')).toHaveLength(14);
    const { foods } = yourFoods(logbook, dayAt(Date.now(), namedZone(zoneName)), Date.now());
    const riseOf = (id) => foods.find(({ portion }) => portion.food.id === id).meanMgdl;
    expect(riseOf('white-rice-cooked')).toBeGreaterThan(riseOf('lentils-cooked'));

    const asCoach = (path) => demo.call('GET', path, undefined, coach.token);
    expect((await asCoach('/inbox')).threads.entries).toMatchObject([{ name: 'Sample member', unread: 1 }]);
    expect(await asCoach('/appointments')).toMatchObject([{ status: 'confirmed' }]);
    expect(await asCoach('/slots')).toHaveLength(8);
    const shared = logbookOf((await asCoach(`/members/${member.userId}/logs`)).records);
    expect(shared.days('sensorDay')).toEqual(logbook.days('sensorDay'));
    expect(shared.days('meal')).toEqual(logbook.days('meal'));
  } finally {
    await demo.stop();
  }
}, 60_000);

test('a seed always gives the same history, with no meal after now', () => {
  const options = { days: 30, nowMs: Date.parse('2027-03-20T13:00:00-04:00'), zoneName, seed: 7 };
  const history = sampleHistory(options);
  expect(sampleHistory(options)).toEqual(history);
  expect(sampleHistory({ ...options, seed: 8 })).not.toEqual(history);
  const times = history.filter(({ kind }) => kind === 'meal').map(({ body }) => body.eatenAt);
  expect(times.sort().at(-1)).toBe('2027-03-20T12:45:00-04:00');
});
