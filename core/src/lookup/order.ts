// Hermes builds a new collator for every call of `localeCompare`, which makes sorting with it slow.

/** Earliest first, for days, clock times or UTC instants written in ISO's form. */
export const compareTimes = (first: string, second: string): number =>
  first < second ? -1 : Number(first > second);

let collator: Intl.Collator | undefined;

/** In the alphabetical order of the device's language. */
export const compareNames = (first: string, second: string): number =>
  (collator ??= new Intl.Collator()).compare(first, second);
