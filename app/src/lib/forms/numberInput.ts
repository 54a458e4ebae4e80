import { BOUNDS, type Bounds } from '@metabolic/core/schemas/limits';
import { kgFrom, weightIn, weightUnit, type UnitSystem } from '@metabolic/core/units/body';
import { readTypedNumber, roundTo } from '@metabolic/core/units/typedNumber';
import { t } from 'i18next';
import { z } from 'zod';
import { formatForInput, formatNumber } from '../format/number';

export interface NumberRule {
  /** In stored units. */
  bounds: Bounds;
  /** As the member sees it. */
  unit: string;
  /** How many are shown. With `whole`, none may be typed either. */
  decimals?: number;
  whole?: boolean;
  toShown?: (stored: number) => number;
  toStored?: (shown: number) => number;
}

export interface NumberInput {
  /** What the field starts with. */
  text: string;
  /** From the typed text to the stored number. */
  schema: z.ZodType<number, string>;
  /** The same, where a blank field is allowed. */
  optional: z.ZodType<number | undefined, string>;
}

const same = (value: number): number => value;

/** A number field's rules. Left untouched, it gives back `stored` itself, so converting units never makes it drift. */
export function numberInput(rule: NumberRule, stored?: number): NumberInput {
  const { bounds, unit, decimals = 0, whole = false, toShown = same, toStored = same } = rule;
  const text = stored === undefined ? '' : formatForInput(toShown(stored), decimals);
  const fits = (shown: number): boolean => toStored(shown) >= bounds.min && toStored(shown) <= bounds.max;
  // Where figures run to thousands, `2,500` is more likely too much than two and a half.
  // In a field for whole numbers, so is `1,000`, which must not pass as 1.
  const mayBeMeant = (shown: number): boolean =>
    (fits(shown) && (!whole || Number.isInteger(shown))) ||
    Math.min(shown, whole ? Infinity : toShown(bounds.max)) >= 1000;

  function read(typed: string, context: z.RefinementCtx): number {
    const refuse = (message: string): never => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    if (stored !== undefined && typed.trim() === text) return stored;
    const number = readTypedNumber(typed, mayBeMeant);
    if ('problem' in number) return refuse(t(`fields.${number.problem}`));
    if (!fits(number.value)) {
      // Rounded inwards, so that both limits named are accepted.
      const scale = 10 ** decimals;
      const min = formatNumber(Math.ceil(roundTo(toShown(bounds.min) * scale, 6)) / scale, decimals);
      const max = formatNumber(Math.floor(roundTo(toShown(bounds.max) * scale, 6)) / scale, decimals);
      return refuse(t('fields.outOfRange', { min, max: `${max} ${unit}`.trim() }));
    }
    return whole && !Number.isInteger(number.value) ? refuse(t('fields.notWhole')) : toStored(number.value);
  }

  return {
    text,
    schema: z.string().transform(read),
    optional: z
      .string()
      .transform((typed, context) => (typed.trim() === '' ? undefined : read(typed, context))),
  };
}

export const weightRule = (units: UnitSystem): NumberRule => ({
  bounds: BOUNDS.weightKg,
  unit: weightUnit(units),
  decimals: 1,
  toShown: (kg) => weightIn(kg, units),
  toStored: (weight) => kgFrom(weight, units),
});
