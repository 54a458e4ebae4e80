import { METER_AFTER } from '@metabolic/core/glucose/mealReport';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { instantOf } from '@metabolic/core/time/moment';
import { useIsFocused } from '@react-navigation/native';
import { t } from 'i18next';
import Pencil from 'lucide-react-native/icons/pencil';
import Utensils from 'lucide-react-native/icons/utensils';
import { useEffect, useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { MealDetails } from '@/components/glucose/MealDetails';
import { IconButton } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { useLogbook } from '@/hooks/useLogbook';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/params';

export function MealPageScreen({ navigation, route }: ScreenProps<'MealPage'>): ReactNode {
  const { mealId } = route.params;
  const meal = useLogbook('meal').get('meal', mealId);
  const [wasThere] = useState(meal !== undefined);
  const isFocused = useIsFocused();
  // Deleting the meal in the editor leaves nothing to come back to.
  useEffect(() => {
    if (wasThere && !meal && isFocused) navigation.goBack();
  }, [wasThere, meal, isFocused, navigation]);

  if (!meal) {
    return (
      <PageLayout title={t('glucose.meal.title')}>
        <EmptyState icon={Utensils} title={t('glucose.meal.gone')}>
          <PillButton variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      </PageLayout>
    );
  }

  const addReading = (): void => {
    const isAfter = Date.now() - instantOf(meal.eatenAt) >= METER_AFTER.from * MINUTE_MS;
    navigation.navigate('TypedReading', { tag: isAfter ? 'afterMeal' : undefined });
  };
  return (
    <PageLayout
      title={t(`mealTypes.${meal.mealType}`)}
      action={
        <IconButton
          icon={Pencil}
          color="accent-text"
          label={t('common.edit')}
          onPress={() => navigation.navigate('MealEditor', { mealId })}
        />
      }
    >
      <MealDetails
        meal={meal}
        onAddReading={addReading}
        onOpenFood={({ id }, grams) => navigation.navigate('FoodPage', { foodId: id, grams })}
      />
    </PageLayout>
  );
}
