import { expect, test } from 'bun:test';
import { calorieTargetOn } from '../src/profile/calorieTarget';
import { onboardingChanges, profileEditChanges } from '../src/profile/saveProfile';
import { logbookWith, newStore, onboardedChanges } from './support/records';

const NOW = '2027-01-06T09:00:00+00:00';
const { body: profile } = onboardedChanges().find(({ kind }) => kind === 'profile');
const opened = { profile, weightKg: 80 };

test('finishing changes nothing once another device has finished', async () => {
  expect(onboardingChanges(await logbookWith(onboardedChanges()), opened, NOW)).toEqual([]);
});

test('two devices that finish apart on one day make one first weight', async () => {
  const finish = (weightKg, now) => onboardingChanges(newStore().logbook, { profile, weightKg }, now);
  const logbook = await logbookWith([...finish(80, NOW), ...finish(81, '2027-01-06T10:00:00+00:00')]);
  expect(logbook.list('weight').map(({ weightKg }) => weightKg)).toEqual([81]);
});

test('an untouched profile saves nothing', async () => {
  expect(profileEditChanges(await logbookWith(onboardedChanges()), opened, opened, NOW)).toEqual([]);
});

test('an edit keeps what another device changed meanwhile', async () => {
  const store = newStore();
  await store.save(onboardedChanges({ name: 'Renamed elsewhere' }, 78));
  const edited = { ...opened, profile: { ...profile, heightCm: 181, sex: undefined } };
  await store.save((logbook) => profileEditChanges(logbook, opened, edited, NOW));
  expect(store.logbook.get('profile', 'me')).toMatchObject({ name: 'Renamed elsewhere', heightCm: 181 });
  expect(store.logbook.get('profile', 'me').sex).toBeUndefined();
  expect(store.logbook.list('weight').map(({ weightKg }) => weightKg)).toEqual([78]);
});

test('a new weight joins the history', async () => {
  const logbook = await logbookWith(onboardedChanges());
  expect(profileEditChanges(logbook, opened, { profile, weightKg: 79 }, NOW)).toEqual([
    { kind: 'weight', body: { at: NOW, weightKg: 79 } },
  ]);
});

test('the later of two edits holds from then on, although a flight west dates it a day earlier', async () => {
  const store = newStore();
  await store.save(onboardedChanges());
  const steady = { ...opened, profile: { ...profile, goal: 'glucose' } };
  await store.save((logbook) => profileEditChanges(logbook, opened, steady, '2027-01-07T08:00:00+09:00'));
  await store.save((logbook) => profileEditChanges(logbook, steady, opened, '2027-01-06T22:00:00-10:00'));
  expect(calorieTargetOn(store.logbook, '2027-01-08').deficitKcal).toBe(500);
});
