import { BOUNDS } from '@metabolic/core/schemas/limits';
import { GRAMS_PER_OUNCE } from '@metabolic/core/units/body';
import { useState } from 'react';
import type { z } from 'zod';
import { numberInput, type NumberRule } from '@/lib/forms/numberInput';
import { useProfile } from '../useLogbook';
import { useSave } from '../useSave';
import { chosenUnit, usePortionUnit, type PortionUnit } from './usePortionUnit';

const RULES: Record<PortionUnit, NumberRule> = {
  g: { bounds: BOUNDS.portionGrams, unit: 'g', decimals: 1 },
  oz: {
    bounds: BOUNDS.portionGrams,
    unit: 'oz',
    decimals: 2,
    toShown: (grams) => grams / GRAMS_PER_OUNCE,
    toStored: (ounces) => ounces * GRAMS_PER_OUNCE,
  },
};

export interface PortionInput {
  text: string;
  unit: PortionUnit;
  /** Undefined while the text is no portion; `error` then says why. */
  grams: number | undefined;
  error: string | undefined;
  type: (text: string) => void;
  choose: (grams: number) => void;
  /** Only for members who use imperial units. */
  switchUnit: (() => void) | undefined;
}

export function usePortionInput(
  initialGrams: number,
  onChange: (grams: number | undefined) => void,
): PortionInput {
  const save = useSave();
  const isImperial = useProfile().units === 'imperial';
  const savedUnit = usePortionUnit();
  // `exact` is the weight behind untouched text, which may be rounded.
  const showing = (exact: number, unit: PortionUnit): { exact: number; unit: PortionUnit; text: string } => ({
    exact,
    unit,
    text: numberInput(RULES[unit], exact).text,
  });
  const [field, setField] = useState(() => showing(initialGrams, savedUnit));
  const read = (text: string): z.ZodSafeParseResult<number> =>
    numberInput(RULES[field.unit], field.exact).schema.safeParse(text);
  const { data: grams, error } = read(field.text);

  function choose(chosen: number, unit = field.unit): void {
    setField(showing(chosen, unit));
    onChange(chosen);
  }

  function switchUnit(): void {
    const unit = field.unit === 'g' ? 'oz' : 'g';
    choose(grams ?? field.exact, unit);
    void save([chosenUnit.change(unit)]);
  }

  return {
    text: field.text,
    unit: field.unit,
    grams,
    error: error?.issues[0]?.message,
    type(text) {
      setField({ ...field, text });
      onChange(read(text).data);
    },
    choose,
    switchUnit: isImperial ? switchUnit : undefined,
  };
}
