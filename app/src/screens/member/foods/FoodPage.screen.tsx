import { snapshotOf } from '@metabolic/core/foods/snapshot';
import type { Food } from '@metabolic/core/schemas/food';
import { useIsFocused } from '@react-navigation/native';
import { t } from 'i18next';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { EmptyState } from '@/components/EmptyState';
import { PortionCard } from '@/components/food/PortionCard';
import { SwapList } from '@/components/food/SwapList';
import { OwnEvidence } from '@/components/insights/OwnEvidence';
import { PillButton } from '@/components/PillButton';
import { useKnownFoods } from '@/hooks/foods/useKnownFoods';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/params';

type Props = ScreenProps<'FoodPage'>;

interface KnownFoodProps extends Pick<Props, 'navigation'> {
  food: Food;
  initialGrams: number;
}

function KnownFoodPage({ food, initialGrams, navigation }: KnownFoodProps): ReactNode {
  const [grams, setGrams] = useState<number | undefined>(initialGrams);
  return (
    <PageLayout
      title={food.name}
      action={
        food.custom && (
          <PillButton
            variant="link"
            label={t('common.edit')}
            onPress={() => navigation.navigate('CustomFood', { id: food.id })}
          />
        )
      }
      footer={
        <PillButton
          label={t('foods.addToMeal')}
          disabled={grams === undefined}
          onPress={() => navigation.navigate('MealEditor', { food: snapshotOf(food), grams })}
        />
      }
    >
      <PortionCard food={food} initialGrams={initialGrams} onChange={setGrams} />
      <OwnEvidence foodId={food.id} className="px-1" />
      <SwapList
        food={food}
        grams={grams ?? initialGrams}
        onOpen={({ id }, likeGrams) => navigation.push('FoodPage', { foodId: id, grams: likeGrams })}
      />
      <Copy variant="caption" className="px-1">
        {t('foods.aboutGi')} {t('common.informationalOnly')}
      </Copy>
    </PageLayout>
  );
}

export function FoodPageScreen({ route: { params }, navigation }: Props): ReactNode {
  const known = useKnownFoods();
  const food = known.find(params.foodId);

  // Coming back from deleting the food, there is nothing left here to see.
  const [wasKnown] = useState(food !== undefined);
  const shouldLeave = useIsFocused() && wasKnown && !food;
  useEffect(() => {
    if (shouldLeave) navigation.goBack();
  }, [shouldLeave, navigation]);

  if (food) {
    const initialGrams = params.grams ?? known.gramsFor(food);
    return <KnownFoodPage key={food.id} food={food} initialGrams={initialGrams} navigation={navigation} />;
  }
  return (
    <PageLayout title={t('foods.food')}>
      <EmptyState icon={SearchX} title={t('foods.gone')} message={t('foods.goneHelp')}>
        <PillButton
          variant="secondary"
          label={t('foods.lookUp')}
          onPress={() => navigation.popTo('FoodLookup')}
        />
      </EmptyState>
    </PageLayout>
  );
}
