import { latestMeals, usualMealTime } from '@metabolic/core/meals/habits';
import { mealPlans } from '@metabolic/core/meals/plans';
import { withCurrentFoods } from '@metabolic/core/meals/repeats';
import type { Meal, MealPlan } from '@metabolic/core/schemas/meal';
import { weekdayOf } from '@metabolic/core/time/day';
import { clockOf, dayOf } from '@metabolic/core/time/moment';
import { useState } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useProfile } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';
import type { RouteParams } from '@/navigation/params';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export interface PlanForm {
  plan: MealPlan;
  history: Meal[];
  dirty: boolean;
  startedEmpty: boolean;
  change: (changed: Partial<MealPlan>) => void;
}

/** A plan as it is edited: a stored one, one made from a logged meal, or a new one for a place in the grid. */
export function usePlanForm({
  planId,
  mealId,
  mealType,
  weekday,
}: NonNullable<RouteParams['PlanEditor']>): PlanForm {
  const { logbook } = useWorkspace().store;
  const { goal } = useProfile();
  const today = useToday();
  const [history] = useState(() => latestMeals(logbook, today));
  const [start] = useState((): Omit<MealPlan, 'time'> & Partial<MealPlan> => {
    const stored = mealPlans(logbook).find(({ id }) => id === planId);
    if (stored) return stored;
    const meal = mealId ? logbook.get('meal', mealId) : undefined;
    const day = meal ? weekdayOf(dayOf(meal.eatenAt)) : weekday;
    return {
      mealType: meal?.mealType ?? mealType ?? 'breakfast',
      items: withCurrentFoods(logbook, meal?.items ?? []),
      time: meal && clockOf(meal.eatenAt),
      weekdays: day === undefined ? EVERY_DAY : [day],
      goalTag: goal,
    };
  });
  const [entered, setEntered] = useState(start);

  return {
    // Until a time is chosen, it follows the type.
    plan: { ...entered, time: entered.time ?? usualMealTime(history, entered.mealType) },
    history,
    dirty: entered.items.length > 0 && JSON.stringify(entered) !== JSON.stringify(start),
    startedEmpty: start.items.length === 0,
    change: (changed) => setEntered((held) => ({ ...held, ...changed })),
  };
}
