import { shiftDay, type Day } from '@metabolic/core/time/day';
import { clockOf, dayOf } from '@metabolic/core/time/moment';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { MEAL_ICONS } from '@/components/mealIcons';
import { partNames } from '@/components/meals/wording';
import { useMealDrafts } from '@/hooks/useMealDrafts';
import type { ScheduleLine } from '../components/ScheduleRow';

/** Meals begun and not saved, which would otherwise be missing from the ring with no word of why. */
export function useDraftLines(today: Day): ScheduleLine[] {
  const navigation = useNavigation();
  return useMealDrafts()
    .filter(({ eatenAt }) => dayOf(eatenAt) === today || dayOf(eatenAt) === shiftDay(today, -1))
    .map(({ id, mealType, eatenAt, items }) => ({
      key: `mealDraft ${id}`,
      time: clockOf(eatenAt),
      isYesterdays: dayOf(eatenAt) < today,
      icon: MEAL_ICONS[mealType],
      title: t(`mealTypes.${mealType}`),
      detail: partNames(items),
      status: { label: t('composer.draft.notSaved'), tone: 'caution' },
      onPress: () => navigation.navigate('MealEditor', { draftId: id }),
    }));
}
