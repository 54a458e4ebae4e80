import { numberInput, weightRule } from '@/lib/forms/numberInput';

const problem = (input, text) => input.schema.safeParse(text).error?.issues[0].message;

test('233 lb, saved untouched ten times, does not drift', () => {
  const first = numberInput(weightRule('imperial')).schema.parse('233');
  let kg = first;
  for (const units of Array(5).fill(['imperial', 'metric']).flat()) {
    const input = numberInput(weightRule(units), kg);
    kg = input.schema.parse(input.text);
  }
  expect(first).toBeCloseTo(105.687, 3);
  expect(kg).toBe(first);
  expect(numberInput(weightRule('imperial'), kg).text).toBe('233');
});

test('limits are named in the member’s units, and both figures named are accepted', () => {
  const input = numberInput(weightRule('imperial'));
  expect(problem(input, '55.1')).toBe('Enter 55.2 to 771.6 lb.');
  expect([problem(input, '55.2'), problem(input, '771.6')]).toEqual([undefined, undefined]);
});

test('a figure in the thousands is never taken as a small decimal where the field runs to thousands', () => {
  const grams = numberInput({ bounds: { min: 1, max: 2000 }, unit: 'g', decimals: 1 });
  for (const typed of ['2,001', '2.500', '1,500']) expect(problem(grams, typed)).toMatch(/two ways/);
  expect(grams.schema.parse('2,5')).toBe(2.5);
  expect(numberInput(weightRule('metric')).schema.parse('82,500')).toBe(82.5);
});

test('a thousand minutes are never taken as one', () => {
  const minutes = numberInput({ bounds: { min: 1, max: 600 }, unit: 'min', whole: true });
  expect(problem(minutes, '1,000')).toMatch(/two ways/);
  expect(problem(minutes, '1.500')).toBe('Enter 1 to 600 min.');
});
