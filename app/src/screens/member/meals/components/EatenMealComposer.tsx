import { mealEdited } from '@metabolic/core/meals/edits';
import type { Meal } from '@metabolic/core/schemas/meal';
import type { Entry } from '@metabolic/core/sync/kinds';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useSave } from '@/hooks/useSave';
import { Composer } from '../composer/Composer';
import { MealTimeButton } from './MealTimeButton';

/** Corrects a logged meal. */
export function EatenMealComposer({ logged: { id, ...logged } }: { logged: Entry<'meal'> }): ReactNode {
  const navigation = useNavigation();
  const save = useSave();
  const [meal, setMeal] = useState<Meal>(logged);
  const change = (changed: Partial<Meal>): void => setMeal((held) => ({ ...held, ...changed }));
  const { mealType, eatenAt, items } = meal;

  async function remove(): Promise<boolean> {
    const done = t('meals.deleted', { meal: t(`mealTypes.${logged.mealType}`) });
    if (!(await save([{ kind: 'meal', id, body: null }], done))) return false;
    // The meal's own page, if the editor was opened from it, has nothing left to show.
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'MealPage');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    return true;
  }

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
          (logbook) => [mealEdited(logbook, { id, ...logged }, meal)],
          t('meals.updated', { meal: t(`mealTypes.${mealType}`) }),
        )
      }
      removal={{ label: t('composer.deleteMeal'), run: remove }}
    />
  );
}
