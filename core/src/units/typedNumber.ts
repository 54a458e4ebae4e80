export type NumberProblem = 'required' | 'notANumber' | 'ambiguous';

export type TypedNumber = { value: number } | { problem: NumberProblem };

// The zero of each script that phone keypads type in, after NFKC has folded full-width digits.
const NATIVE_ZEROS = [0x0660, 0x06f0, 0x0966, 0x09e6];

const withLatinDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\u066b/g, '.')
    .replace(/[^\d.,]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = NATIVE_ZEROS.find((each) => code >= each && code < each + 10);
      return zero === undefined ? character : String(code - zero);
    });

/**
 * Reads `82,5` and `82.5` alike. `1,500` is fifteen hundred to some people and one and a half to others, as
 * is `1.500`, so it is refused unless only one reading `fits` the field.
 */
export function readTypedNumber(text: string, fits: (value: number) => boolean = () => true): TypedNumber {
  const typed = withLatinDigits(text).trim();
  if (typed === '') return { problem: 'required' };
  if (/^[1-9]\d{0,2}( \d{3})+$/.test(typed)) return { value: Number(typed.replace(/ /g, '')) };
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(typed)) return { problem: 'notANumber' };

  const asDecimal = Number(typed.replace(',', '.'));
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(typed)) return { value: asDecimal };
  const asThousands = Number(typed.replace(/[.,]/, ''));
  if (!fits(asThousands)) return { value: asDecimal };
  return fits(asDecimal) ? { problem: 'ambiguous' } : { value: asThousands };
}

/** Rounds half up on the decimal value, so that 1.005 gives 1.01 although its double is a little less. */
export function roundTo(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  return Math.round(Number((value * scale).toPrecision(15))) / scale + 0;
}
