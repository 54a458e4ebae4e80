import { expect, test } from 'bun:test';
import { readTypedNumber, roundTo } from '../src/units/typedNumber';

test.each([
  ['82,5', 82.5],
  [' 82.5 ', 82.5],
  ['.5', 0.5],
  ['82,', 82],
  ['0,125', 0.125],
  ['1 500', 1500],
  ['1\u202f500', 1500],
  ['８２．５', 82.5],
  ['٨٢٫٥', 82.5],
])('%p is read as %p', (text, value) => expect(readTypedNumber(text)).toEqual({ value }));

test.each(['abc', '1e3', '-5', '1,2,3', '1.500,5', '0x10', '8 2', 'Infinity'])('%p is not a number', (text) =>
  expect(readTypedNumber(text)).toEqual({ problem: 'notANumber' }),
);

test('three digits after a separator are refused only where both readings fit the field', () => {
  const within = (min, max) => (value) => value >= min && value <= max;
  expect(readTypedNumber('1,500', within(1, 2000))).toEqual({ problem: 'ambiguous' });
  expect(readTypedNumber('1.500', within(1, 2000))).toEqual({ problem: 'ambiguous' });
  expect(readTypedNumber('82,500', within(25, 350))).toEqual({ value: 82.5 });
  expect(readTypedNumber('1,500', within(100, 5000))).toEqual({ value: 1500 });
});

test('rounding goes half up on the decimal value, and never gives minus zero', () => {
  expect(roundTo(1.005, 2)).toBe(1.01);
  expect(roundTo(1716.5)).toBe(1717);
  expect(roundTo(-0.2)).toBe(0);
});
