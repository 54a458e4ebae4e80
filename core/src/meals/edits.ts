import type { Meal } from '../schemas/meal';
import type { Entry } from '../sync/kinds';
import type { Change, Logbook } from '../sync/logbook';
import { dayOf } from '../time/moment';

/** Applies only what differs from `opened`, so that what arrived from another device during the edit stays. */
export function mealEdited(logbook: Logbook<'meal'>, opened: Entry<'meal'>, edited: Meal): Change {
  const held = logbook.get('meal', opened.id) ?? opened;
  const latest = <Field extends keyof Meal>(field: Field): Meal[Field] =>
    (JSON.stringify(edited[field]) === JSON.stringify(opened[field]) ? held : edited)[field];
  const eatenAt = latest('eatenAt');
  // Moved to another day, it is no longer that plan's meal.
  const planId = dayOf(eatenAt) === dayOf(held.eatenAt) ? held.planId : undefined;
  return {
    kind: 'meal',
    id: opened.id,
    body: { mealType: latest('mealType'), items: latest('items'), eatenAt, planId },
  };
}
