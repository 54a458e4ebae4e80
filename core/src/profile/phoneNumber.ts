import {
  getCountryCallingCode,
  parseDigits,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js';
import metadata from 'libphonenumber-js/min/metadata';
import { CODE_LENGTH, phoneSchema } from '../schemas/account';

export type PhoneProblem = 'missing' | 'tooShort' | 'tooLong' | 'notAPhone';

/** The country chosen, and what is typed after its calling code. */
export interface PhoneEntry {
  country: CountryCode;
  text: string;
}

// Contacts apps wrap a copied number in invisible direction marks.
const clean = (text: string): string =>
  text.normalize('NFKC').replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');

/** Several countries can share a calling code: `preferred` if it is one of them, or else the main one. */
function countryOfCode(callingCode: string, preferred?: CountryCode): CountryCode | undefined {
  const sharing = metadata.country_calling_codes[callingCode];
  return sharing?.find((country) => country === preferred) ?? sharing?.[0];
}

export function countryOfPhone(phone: string): CountryCode | undefined {
  const number = parsePhoneNumberFromString(phone);
  return number && countryOfCode(number.countryCallingCode, number.country);
}

/** A leading + or 00 with a calling code leaves the text and becomes the country. */
export function absorbCallingCode({ country, text }: PhoneEntry): PhoneEntry {
  const [, digits = '', rest = ''] = /^(?:tel:)?[\s(]*(?:\+|00)\s*(\d+)(.*)$/.exec(clean(text)) ?? [];
  // No calling code is the start of another.
  const callingCode = [1, 2, 3].map((length) => digits.slice(0, length)).find((code) => countryOfCode(code));
  if (!callingCode) return { country, text };
  const named = parsePhoneNumberFromString(`+${digits}${rest}`)?.country;
  return {
    country: countryOfCode(callingCode, named ?? country) ?? country,
    text: (digits.slice(callingCode.length) + rest).replace(/^[\s).-]+/, ''),
  };
}

/** Any number of a possible length passes: whether it exists is for the text message to show. */
export function readPhone(entry: PhoneEntry): { phone: string } | { problem: PhoneProblem } {
  const { country, text } = absorbCallingCode(entry);
  const typed = clean(text).trim();
  if (typed === '') return { problem: 'missing' };
  const number = parsePhoneNumberFromString(typed, { defaultCountry: country, extract: false });
  if (number?.isPossible() && phoneSchema.safeParse(number.number).success) return { phone: number.number };
  const length = validatePhoneNumberLength(typed, country);
  if (length === 'TOO_SHORT') return { problem: 'tooShort' };
  return { problem: length === 'TOO_LONG' ? 'tooLong' : 'notAPhone' };
}

export const callingCodeOf = (country: CountryCode): string => `+${getCountryCallingCode(country)}`;

/** `+44 7700 900900`, in one piece so that it never wraps. */
export const formatPhone = (phone: string): string =>
  (parsePhoneNumberFromString(phone)?.formatInternational() ?? phone).replace(/ /g, '\u00a0');

/** The sign-in code after an edit. A whole code pasted after some digits replaces them. */
export function codeAfterEdit(before: string, text: string): string {
  const digits = parseDigits(text);
  const pastedWhole = digits.startsWith(before) && digits.length >= before.length + CODE_LENGTH;
  return digits.slice(pastedWhole ? before.length : 0).slice(0, CODE_LENGTH);
}
