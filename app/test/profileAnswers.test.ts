import { answersOf } from '@/lib/profile/answers';
import { completeProfile, convertAnswers, readAnswers } from '@/lib/profile/readAnswers';

const TODAY = '2027-01-06';
const PROFILE = {
  name: 'Member',
  heightCm: 180,
  goal: 'glucose',
  units: 'metric',
  glucoseUnit: 'mg/dL',
  disclaimerAcceptedAt: '2027-01-06T09:00:00+00:00',
};

const answers = (typed, units = 'metric') => ({ ...answersOf({ ...PROFILE, units }, 80), ...typed });
const refused = (...given) => Object.keys(readAnswers(answers(...given), TODAY).problems);

test.each([
  ['weight', 'metric', ['25', '350'], ['24.9', '350.1', '']],
  ['weight', 'imperial', ['55.2', '771.6'], ['55.1', '771.7']],
  ['centimetres', 'metric', ['100', '250'], ['99.9', '250.1', '1.80', '']],
  ['inches', 'imperial', ['', '0', '11', '11,5'], ['12', '-1']],
  ['feet', 'imperial', ['3', '7'], ['2', '8', '5.9', '']],
  ['birthYear', 'metric', ['', '1907', ' 2009 '], ['1906', '2010', '87', '2030', '1987.5']],
  ['targetWeight', 'metric', ['', '59.94', '350'], ['59.9', '350.1']],
  [
    'email',
    'metric',
    ['', ' o.neill+app@example.com ', '用户@例子.example'],
    ['member@', 'member@example', 'member@example,com', 'a b@example.com'],
  ],
  ['name', 'metric', ['美咲', 'محمد', 'O’Neill', "D'Arcy", 'x'.repeat(200)], ['  ', 'x'.repeat(201), 'a\0']],
])('%s in %s takes %j and refuses the rest', (name, units, good, bad) => {
  expect(good.flatMap((text) => refused({ [name]: text }, units))).toEqual([]);
  expect(bad.map((text) => refused({ [name]: text }, units))).toEqual(bad.map(() => [name]));
});

test('the limits of height are named in feet and inches, and both are accepted', () => {
  const problem = (feet, inches) => readAnswers(answers({ feet, inches }, 'imperial'), TODAY).problems.feet;
  const message = 'Enter 3 ft 4 in to 8 ft 2 in.';
  expect([problem('3', '3'), problem('3', '4'), problem('8', '2'), problem('8', '3')]).toEqual([
    message,
    undefined,
    undefined,
    message,
  ]);
});

test('a weight goal needs a target, and the lowest one named is accepted', () => {
  expect(refused({ goal: 'weight' })).toEqual(['targetWeight']);
  expect(readAnswers(answers({ targetWeight: '132.1' }, 'imperial'), TODAY).problems.targetWeight).toContain(
    '132.2 lb',
  );
  expect(refused({ goal: 'both', targetWeight: '132.2' }, 'imperial')).toEqual([]);
});

test('a decimal comma is a decimal point', () => {
  expect(completeProfile(answers({ weight: ' 82,5 ' }), TODAY).weightKg).toBe(82.5);
});

test('233 lb stays 233 lb however often it is reopened and saved', () => {
  let saved = completeProfile(answers({ weight: '233' }, 'imperial'), TODAY);
  for (let round = 0; round < 10; round++) {
    const reopened = answersOf(saved.profile, saved.weightKg);
    expect(reopened.weight).toBe('233');
    saved = completeProfile(reopened, TODAY);
  }
  expect(saved).toMatchObject({ weightKg: 233 * 0.45359237, profile: { heightCm: 180 } });
});

test('every height and weight survives a switch of units and back, and never shows 12 inches', () => {
  for (let tenths = 1000; tenths <= 2500; tenths += 3) {
    const typed = { centimetres: String(tenths / 10), weight: String((tenths - 750) / 10) };
    const imperial = convertAnswers(answers(typed), 'imperial');
    expect(Number(imperial.inches)).toBeLessThan(12);
    expect(completeProfile(imperial, TODAY).profile.heightCm).toBe(tenths / 10);
    expect(convertAnswers(imperial, 'metric')).toMatchObject(typed);
  }
});

test('a weight typed before choosing its unit is kept', () => {
  expect(convertAnswers(answers({ weight: '380' }), 'imperial').weight).toBe('380');
});
