import { clockOf, dayOf } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { PillButton } from '@/components/PillButton';
import { formatClock } from '@/lib/format/time';
import type { RouteParams } from '@/navigation/params';
import { Composer } from '../composer/Composer';
import { useDraftMeal } from '../hooks/useDraftMeal';
import { MealTimeButton } from './MealTimeButton';
import { RepeatMeals } from './RepeatMeals';
import { UnfinishedMeals } from './UnfinishedMeals';

export function NewMealComposer({ params }: { params: NonNullable<RouteParams['MealEditor']> }): ReactNode {
  const meal = useDraftMeal(params);
  const { mealType, eatenAt, likelierAt, items } = meal;
  return (
    <Composer
      header={{
        title: t('meals.add'),
        mealType,
        onChangeType: (chosen) => meal.choose({ mealType: chosen }),
        time: <MealTimeButton eatenAt={eatenAt} onChange={(chosen) => meal.choose({ eatenAt: chosen })} />,
        hint: likelierAt && (
          <PillButton
            variant="link"
            icon={Clock}
            className="-mb-2"
            label={t('composer.time.likelier', { clock: formatClock(clockOf(likelierAt)) })}
            onPress={() => meal.choose({ eatenAt: likelierAt })}
          />
        ),
      }}
      parts={items}
      onChange={meal.setItems}
      firstStep={params.food || params.draftId ? 'review' : 'search'}
      suggestions={(actions) => (
        <>
          <UnfinishedMeals meal={meal} onReview={actions.review} />
          <RepeatMeals
            history={meal.history}
            mealType={mealType}
            day={dayOf(eatenAt)}
            actions={actions}
            logsAtOnce={items.length === 0}
          />
        </>
      )}
      saveLabel={t('composer.save', { meal: t(`mealNames.${mealType}`) })}
      onSave={meal.log}
      removal={
        items.length > 0
          ? { label: t('composer.draft.discard'), run: () => meal.discard(meal.id) }
          : undefined
      }
    />
  );
}
