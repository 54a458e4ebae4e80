import { expect, test } from 'bun:test';
import { calorieTarget, calorieTargetOn, profileChanges } from '../src/profile/calorieTarget';
import { logbookWith, onboardedChanges } from './support/records';

const DAY = '2027-01-06';
const man = { heightCm: 180, sex: 'male', birthYear: 1987 };
const kcal = (basis, weightKg) => Math.round(calorieTarget(basis, weightKg, DAY).kcal);

test('a man of 40, 180 cm and 90 kg gets 2,379 kcal for glucose, and 500 fewer for weight or both', () => {
  expect(['glucose', 'weight', 'both'].map((goal) => kcal({ ...man, goal }, 90))).toEqual([2379, 1879, 1879]);
});

test('a woman of 70, 150 cm and 55 kg is held at 1,200 kcal', () => {
  const target = calorieTarget({ heightCm: 150, sex: 'female', birthYear: 1957, goal: 'weight' }, 55, DAY);
  expect(target).toMatchObject({ kcal: 1200, floored: true, rough: false });
  expect(target.maintenanceKcal).toBeCloseTo(1269.45);
});

test('without age or sex the figure is rough, for age 45 and midway between the sexes', () => {
  const target = calorieTarget({ heightCm: 180, goal: 'glucose' }, 90, DAY);
  expect(target.kcal).toBeCloseTo((900 + 1125 - 225 - 78) * 1.3);
  expect(target.rough).toBe(true);
  expect(calorieTarget({ ...man, sex: 'other', goal: 'glucose' }, 90, DAY).rough).toBe(false);
});

test('the deficit stops under a BMI of 18.5', () => {
  const at = (weightKg) => calorieTarget({ ...man, heightCm: 200, goal: 'weight' }, weightKg, DAY);
  expect(at(74)).toMatchObject({ deficitKcal: 500, deficitWithheld: false });
  expect(at(73.9)).toMatchObject({ deficitKcal: 0, deficitWithheld: true });
});

test('the target follows a new weight and a new goal, while past days keep theirs', async () => {
  const onboarded = onboardedChanges();
  const { body: profile } = onboarded.find(({ kind }) => kind === 'profile');
  const logbook = await logbookWith([
    ...onboarded,
    { kind: 'weight', body: { at: '2020-02-01T08:00:00+00:00', weightKg: 70 } },
    ...profileChanges({ ...profile, goal: 'glucose' }, '2020-03-01'),
  ]);
  const days = ['2019-12-25', '2020-01-31', '2020-02-01', '2020-02-29', '2020-03-01'];
  expect(days.map((day) => calorieTargetOn(logbook, day).kcal.toFixed(1))).toEqual([
    '1716.5',
    '1716.5',
    '1586.5',
    '1586.5',
    '2086.5',
  ]);
});
