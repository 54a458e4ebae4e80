import { repeatableMeals, withCurrentFoods, type RepeatableMeal } from '@metabolic/core/meals/repeats';
import type { Meal, MealType } from '@metabolic/core/schemas/meal';
import type { Day } from '@metabolic/core/time/day';
import { dayOf } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { kcalText, partNames } from '@/components/meals/wording';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { Tap } from '@/components/Tap';
import { useLogbook } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';
import { formatDay } from '@/lib/format/time';
import type { SuggestionActions } from '../composer/Composer';

interface RepeatMealsProps {
  history: Meal[];
  mealType: MealType;
  day: Day;
  actions: SuggestionActions;
  /** Whether a meal's button logs it at once, or adds its foods to the plate. */
  logsAtOnce: boolean;
}

/** Recent and frequent meals of this type, to have again without searching. */
export function RepeatMeals({ history, mealType, day, actions, logsAtOnce }: RepeatMealsProps): ReactNode {
  const today = useToday();
  const customFoods = useLogbook('customFood');
  const repeats = useMemo(() => repeatableMeals(history, mealType, day), [history, mealType, day]);
  if (repeats.length === 0) return null;

  function whyOffered({ latest, times, sameAsYesterday }: RepeatableMeal): string {
    if (sameAsYesterday && day === today) return t('composer.repeat.yesterday');
    if (times > 1) return t('composer.repeat.often', { count: times });
    return t('composer.repeat.once', {
      meal: t(`mealNames.${latest.mealType}`),
      day: formatDay(dayOf(latest.eatenAt), today),
    });
  }

  return (
    <Panel className="py-3 pr-3">
      {repeats.map((repeat) => {
        const parts = withCurrentFoods(customFoods, repeat.latest.items);
        const foods = partNames(parts);
        const verb = logsAtOnce ? 'log' : 'add';
        function adjust(): void {
          actions.add(parts);
          actions.review();
        }
        return (
          <View
            key={repeat.key}
            testID="repeat-meal"
            className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1"
          >
            <Tap
              accessibilityHint={t('composer.repeat.adjustHint')}
              onPress={adjust}
              className="shrink grow basis-[8rem] justify-center"
            >
              <Copy variant="strong" numberOfLines={2} className="leading-[1.25rem]">
                {foods}
              </Copy>
              <Copy variant="caption">{`${whyOffered(repeat)} · ${kcalText(parts)}`}</Copy>
            </Tap>
            <PillButton
              variant="tinted"
              className="min-w-16 px-3"
              label={t(`composer.repeat.${verb}`)}
              aria-label={t(`composer.repeat.${verb}Spoken`, { foods })}
              onPress={() => (logsAtOnce ? actions.saveAs(parts) : actions.add(parts))}
            />
          </View>
        );
      })}
    </Panel>
  );
}
