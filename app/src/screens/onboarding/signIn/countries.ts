import { wordsOf } from '@metabolic/core/foods/search/words';
import { callingCodeOf } from '@metabolic/core/profile/phoneNumber';
import { getLocales } from 'expo-localization';
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import NAMES from '@/locales/en/countryNames.json';

const OTHER_NAMES: Partial<Record<CountryCode, string>> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA America',
};

const region = getLocales()[0].regionCode ?? '';
export const HOME_COUNTRY: CountryCode = isSupportedCountry(region) ? region : 'US';

export const countryName = (country: CountryCode): string => NAMES[country];

const COUNTRIES = [...new Set([HOME_COUNTRY, ...Object.keys(NAMES)])]
  .filter((country) => isSupportedCountry(country))
  .map((country) => ({
    country,
    ownWords: wordsOf(`${countryName(country)} ${callingCodeOf(country)}`),
    otherWords: wordsOf(`${country} ${OTHER_NAMES[country] ?? ''}`),
  }));

/** The phone's own region first, and then by name. Matches by another name come last. */
export function findCountries(query: string): CountryCode[] {
  const typed = wordsOf(query.replace(/^\s*00/, ''));
  const startsWords = (words: string[]): boolean =>
    typed.every((start) => words.some((word) => word.startsWith(start)));
  const matches = [
    ...COUNTRIES.filter(({ ownWords }) => startsWords(ownWords)),
    ...COUNTRIES.filter(({ ownWords, otherWords }) => startsWords([...ownWords, ...otherWords])),
  ];
  return [...new Set(matches.map(({ country }) => country))];
}
