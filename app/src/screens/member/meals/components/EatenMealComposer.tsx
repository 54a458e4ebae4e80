import type { Meal } from '@metabolic/core/schemas/meal';
import type { Entry } from '@metabolic/core/sync/kinds';
import { dayOf } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useSave } from '@/hooks/useSave';
import { Composer } from '../composer/Composer';
import { MealTimeButton } from './MealTimeButton';

/** Corrects a logged meal. */
export function EatenMealComposer({ logged: { id, ...logged } }: { logged: Entry<'meal'> }): ReactNode {
  const save = useSave();
  const [meal, setMeal] = useState<Meal>(logged);
  const change = (changed: Partial<Meal>): void => setMeal((held) => ({ ...held, ...changed }));
  const { mealType, eatenAt, items } = meal;
  // Moved to another day, it is no longer that plan's meal.
  const planId = dayOf(eatenAt) === dayOf(logged.eatenAt) ? logged.planId : undefined;

  return (
    <Composer
      alreadyEaten
      header={{
        title: t('composer.editTitle'),
        mealType,
        onChangeType: (chosen) => change({ mealType: chosen }),
        time: <MealTimeButton eatenAt={eatenAt} onChange={(chosen) => change({ eatenAt: chosen })} />,
      }}
      parts={items}
      onChange={(parts) => change({ items: parts })}
      firstStep="review"
      dirty={JSON.stringify(meal) !== JSON.stringify(logged)}
      saveLabel={t('composer.saveChanges')}
      onSave={() =>
        save(
          [{ kind: 'meal', id, body: { ...meal, planId } }],
          t('meals.updated', { meal: t(`mealTypes.${mealType}`) }),
        )
      }
      removal={{
        label: t('composer.deleteMeal'),
        run: () =>
          save(
            [{ kind: 'meal', id, body: null }],
            t('meals.deleted', { meal: t(`mealTypes.${logged.mealType}`) }),
          ),
      }}
    />
  );
}
