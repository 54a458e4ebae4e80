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
