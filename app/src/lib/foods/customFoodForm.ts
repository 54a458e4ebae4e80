import {
  bareFigure,
  labelFrom,
  labelProblem,
  per100gFrom,
  type NutritionLabel,
} from '@metabolic/core/foods/label';
import type { CustomFood } from '@metabolic/core/schemas/food';
import { BOUNDS, MAX_GI, MAX_KCAL_PER_100G, MAX_NAME_LENGTH } from '@metabolic/core/schemas/limits';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import { z } from 'zod';
import { formatNumber } from '../format/number';
import { textInput } from '../forms/inputs';
import { numberInput, type NumberInput, type NumberRule } from '../forms/numberInput';

type Figure = 'servingGrams' | 'kcal' | 'carbs' | 'protein' | 'fat' | 'fiber' | 'gi';

export type CustomFoodValues = Record<Figure | 'name' | 'category', string> &
  Record<'perServing' | 'fiberApart', boolean>;

export interface CustomFoodForm {
  schema: z.ZodType<CustomFood, CustomFoodValues>;
  defaults: CustomFoodValues;
  /** The figures typed so far, with blanks as zero. */
  labelOf: (values: CustomFoodValues) => NutritionLabel;
}

// Wide enough to let a figure in kilojoules through to the message that explains it.
const ENERGY_TYPED = { min: 0, max: 99_999 };
const REGIONS_WITH_FIBER_IN_CARBS = ['US', 'CA'];

/** A number field that also takes a figure as its label prints it. */
function labelInput(unit: 'g' | 'kcal', rule: NumberRule, stored?: number): NumberInput {
  const { text, schema, optional } = numberInput(rule, stored);
  const bare = z.string().transform((printed) => bareFigure(printed, unit));
  return { text, schema: bare.pipe(schema), optional: bare.pipe(optional) };
}

/** The editor's rules, for a stored food or for a new one with a suggested name. */
export function customFoodForm(food: CustomFood | undefined, name = ''): CustomFoodForm {
  const serving = food?.servings[0];
  const { perServing, fiberApart } = food?.typedAs ?? {
    perServing: false,
    fiberApart: !food && !REGIONS_WITH_FIBER_IN_CARBS.includes(getLocales()[0].regionCode ?? ''),
  };
  const label = food && labelFrom(food, perServing && serving ? serving.grams : 100, fiberApart);
  const gramsRule = { bounds: { min: 0, max: BOUNDS.portionGrams.max }, unit: 'g', decimals: 2 };
  const inputs: Record<Figure, NumberInput> = {
    servingGrams: labelInput('g', { ...gramsRule, bounds: BOUNDS.portionGrams }, serving?.grams),
    kcal: labelInput('kcal', { bounds: ENERGY_TYPED, unit: t('nutrients.kcal'), decimals: 1 }, label?.kcal),
    carbs: labelInput('g', gramsRule, label?.carbs),
    protein: labelInput('g', gramsRule, label?.protein),
    fat: labelInput('g', gramsRule, label?.fat),
    fiber: labelInput('g', gramsRule, label?.fiber ?? undefined),
    gi: numberInput({ bounds: { min: 0, max: MAX_GI }, unit: '', whole: true }, food?.gi ?? undefined),
  };

  const typedLabel = (
    typed: Partial<Record<Figure, number>> & Pick<CustomFoodValues, 'perServing' | 'fiberApart'>,
  ): NutritionLabel => ({
    perGrams: (typed.perServing && typed.servingGrams) || 100,
    kcal: typed.kcal ?? 0,
    carbs: typed.carbs ?? 0,
    protein: typed.protein ?? 0,
    fat: typed.fat ?? 0,
    fiber: typed.fiber ?? null,
    fiberApart: typed.fiberApart,
  });

  const schema = z
    .object({
      name: textInput(MAX_NAME_LENGTH, t('customFood.nameMissing')),
      category: z.string(),
      perServing: z.boolean(),
      fiberApart: z.boolean(),
      servingGrams: inputs.servingGrams.optional,
      kcal: inputs.kcal.schema,
      carbs: inputs.carbs.schema,
      protein: inputs.protein.optional,
      fat: inputs.fat.optional,
      fiber: inputs.fiber.optional,
      gi: inputs.gi.optional,
    })
    .transform((typed, context): CustomFood => {
      const refuse = (field: Figure, message: string): never => {
        context.addIssue({ code: 'custom', path: [field], message });
        return z.NEVER;
      };
      const grams = typed.servingGrams;
      if (typed.perServing && grams === undefined)
        return refuse('servingGrams', t('customFood.servingMissing'));
      const figures = typedLabel(typed);
      const problem = labelProblem(figures);
      if (problem) {
        const message = t(`customFood.problems.${problem.code}`, {
          figure: formatNumber('kcal' in problem ? problem.kcal : 'grams' in problem ? problem.grams : 0, 1),
          perGrams: formatNumber(figures.perGrams, 1),
          most: formatNumber(MAX_KCAL_PER_100G),
        });
        return refuse(problem.field, message);
      }
      return {
        name: typed.name,
        category: typed.category,
        ...per100gFrom(figures),
        gi: typed.gi ?? null,
        servings: grams === undefined ? [] : [{ label: serving?.label ?? t('customFood.oneServing'), grams }],
        typedAs: { perServing: typed.perServing, fiberApart: typed.fiberApart },
      };
    });

  const eachFigure = <Value>(read: (input: NumberInput, figure: Figure) => Value): Record<Figure, Value> =>
    Object.fromEntries(
      Object.entries(inputs).map(([figure, input]) => [figure, read(input, figure as Figure)]),
    ) as Record<Figure, Value>;

  return {
    schema,
    defaults: {
      ...eachFigure(({ text }) => text),
      name: food?.name ?? name,
      category: food?.category ?? 'other',
      perServing,
      fiberApart,
    },
    labelOf: (values) =>
      typedLabel({
        ...values,
        ...eachFigure(({ optional }, figure) => optional.safeParse(values[figure]).data),
      }),
  };
}
