import { lastPortions } from '@metabolic/core/foods/recent';
import { foodFromCustom, foodFromSnapshot, usualGrams } from '@metabolic/core/foods/snapshot';
import { compareNames } from '@metabolic/core/lookup/order';
import type { Food, FoodSnapshot } from '@metabolic/core/schemas/food';
import type { FoodPortion } from '@metabolic/core/schemas/meal';
import { useMemo } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { bundledFood } from '@/lib/foods/bundled';
import { cachedFoods } from '@/lib/foods/foodCache';
import { useLogbook } from '../useLogbook';

export interface KnownFoods {
  /** The member's custom foods, by name. */
  own: Food[];
  /** Eaten lately, the latest first, as each food stands today. */
  recent: Food[];
  portions: Map<string, FoodPortion>;
  /** A food as it stands today. */
  find: (id: string) => Food | undefined;
  /** A meal's or a plan's food with its own figures kept, and with its servings and GI source where known. */
  complete: (snapshot: FoodSnapshot) => Food;
  /** The last portion eaten, or else the usual one. */
  gramsFor: (food: Food) => number;
}

/** Every food that this phone can name without the server. */
export function useKnownFoods(): KnownFoods {
  const { store } = useWorkspace();
  const logbook = useLogbook('meal', 'customFood');
  return useMemo(() => {
    const own = logbook
      .list('customFood')
      .map(foodFromCustom)
      .sort((first, second) => compareNames(first.name, second.name));
    const portions = lastPortions(logbook);

    function find(id: string): Food | undefined {
      const hasId = (food: Food): boolean => food.id === id;
      const eaten = portions.get(id)?.food;
      return (
        bundledFood(id) ??
        own.find(hasId) ??
        cachedFoods(store).find(hasId) ??
        (eaten && foodFromSnapshot(eaten))
      );
    }

    return {
      own,
      portions,
      find,
      recent: [...portions.keys()].flatMap((id) => find(id) ?? []),
      complete: (snapshot) => ({ ...(find(snapshot.id) ?? foodFromSnapshot(snapshot)), ...snapshot }),
      gramsFor: (food) => portions.get(food.id)?.grams ?? usualGrams(food),
    };
  }, [logbook, store]);
}
