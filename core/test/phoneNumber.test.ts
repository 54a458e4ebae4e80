import { expect, test } from 'bun:test';
import { absorbCallingCode, codeAfterEdit, readPhone } from '../src/profile/phoneNumber';
import { glucoseUnitForPhone, unitsInRegion } from '../src/profile/regionalUnits';

test.each([
  ['GB', '07700 900900'],
  ['GB', ' 7700-900-900 '],
  ['GB', '447700900900'],
  ['US', '+44 7700 900900'],
  ['US', '+44 (0)7700 900900'],
  ['US', '(+44) 7700.900900'],
  ['US', '0044 7700 900900'],
  ['DE', 'tel:+447700900900'],
  ['US', '\u202a+44\u00a07700\u2011900900\u202c'],
  ['JP', '＋４４ ７７００ ９００９００'],
  ['GB', '٠٧٧٠٠٩٠٠٩٠٠'],
])('in %s, %p is read as one number', (country, text) => {
  expect(readPhone({ country, text })).toEqual({ phone: '+447700900900' });
});

test.each([
  ['', 'missing'],
  ['+44', 'missing'],
  ['202 555', 'tooShort'],
  ['202 555 0100 99', 'tooLong'],
  ['call me', 'notAPhone'],
  ['+999 123456789', 'notAPhone'],
])('%p is refused as %s', (text, problem) => {
  expect(readPhone({ country: 'US', text })).toEqual({ problem });
});

test('a calling code typed key by key becomes the country', () => {
  const typed = (country, keys) =>
    [...keys].reduce((entry, key) => absorbCallingCode({ ...entry, text: entry.text + key }), {
      country,
      text: '',
    });
  expect(typed('GB', '+12025550100')).toEqual({ country: 'US', text: '2025550100' });
  expect(typed('CA', '+1613')).toEqual({ country: 'CA', text: '613' });
  expect(typed('US', '00353')).toEqual({ country: 'IE', text: '' });
  expect(typed('US', '+35')).toEqual({ country: 'US', text: '+35' });
});

test('a code is taken from a pasted message, and replaces digits already typed', () => {
  expect(codeAfterEdit('', '123456 is your Metabolic Wellness sign-in code.')).toBe('123456');
  expect(codeAfterEdit('', ' 123 456')).toBe('123456');
  expect(codeAfterEdit('98', '98123456')).toBe('123456');
  expect(codeAfterEdit('12', '123456')).toBe('123456');
  expect(codeAfterEdit('123', '12')).toBe('12');
});

test('units start from the region, and the glucose unit from the number', () => {
  expect(['US', 'GB', null].map(unitsInRegion)).toEqual(['imperial', 'metric', 'metric']);
  expect(['+447700900900', '+12025550100', '+16135550100', '+33639980000'].map(glucoseUnitForPhone)).toEqual([
    'mmol/L',
    'mg/dL',
    'mmol/L',
    'mg/dL',
  ]);
});
