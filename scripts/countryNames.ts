// Hermes has no Intl.DisplayNames, so the names are written out here. Run again after upgrading libphonenumber-js.
import { getCountries } from 'libphonenumber-js';

const names = new Intl.DisplayNames('en-GB', { type: 'region' });
const table = getCountries()
  .map((country) => [country, names.of(country) ?? country] as const)
  .sort(([, first], [, second]) => first.localeCompare(second, 'en-GB'));

await Bun.write(
  `${import.meta.dir}/../app/src/locales/en/countryNames.json`,
  `${JSON.stringify(Object.fromEntries(table), null, 2)}\n`,
);
