import {
  EVIDENCE_DAYS,
  riseLevel,
  type MealEvidence,
  type RiseLevel,
} from '@metabolic/core/insights/evidence';
import { dayOf } from '@metabolic/core/time/moment';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Salad from 'lucide-react-native/icons/salad';
import type { ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { EmptyState } from '@/components/EmptyState';
import { partNames } from '@/components/meals/wording';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { useYourFoods } from '@/hooks/insights/useYourFoods';
import { useProfile } from '@/hooks/useLogbook';
import { formatDate } from '@/lib/format/time';
import { EvidenceRow, scaleFor } from './EvidenceRow';

function Group({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Panel testID="evidence-group">
      <Copy variant="overline" role="heading">
        {title}
      </Copy>
      {rows}
    </Panel>
  );
}

export function YourFoodsList(): ReactNode {
  const navigation = useNavigation();
  const { glucoseUnit: unit } = useProfile();
  const { foods, nearlyKnown, gentlestMeals, sharpestMeals } = useYourFoods();
  const scaleMgdl = scaleFor([...foods, ...gentlestMeals, ...sharpestMeals]);

  const foodRows = (level: RiseLevel): ReactNode[] =>
    (level === 'sharp' ? [...foods].reverse() : foods)
      .filter(({ meanMgdl }) => riseLevel(meanMgdl) === level)
      .map(({ portion: { food, grams }, ...evidence }) => (
        <EvidenceRow
          key={food.id}
          name={food.name}
          evidence={evidence}
          scaleMgdl={scaleMgdl}
          onPress={() => navigation.navigate('FoodPage', { foodId: food.id, grams })}
        />
      ));
  const mealRow = ({ meal, ...evidence }: MealEvidence): ReactNode => (
    <EvidenceRow
      key={meal.id}
      name={partNames(meal.items)}
      note={
        evidence.count === 1
          ? `${t(`mealTypes.${meal.mealType}`)}, ${formatDate(dayOf(meal.eatenAt))}`
          : undefined
      }
      evidence={evidence}
      scaleMgdl={scaleMgdl}
      onPress={() => navigation.navigate('MealPage', { mealId: meal.id })}
    />
  );

  const hasMeals = gentlestMeals.length + sharpestMeals.length > 0;
  return (
    <>
      {foods.length === 0 && (
        <Panel>
          <EmptyState icon={Salad} title={t('yourFoods.emptyTitle')} message={t('yourFoods.emptyMessage')}>
            {!hasMeals && (
              <PillButton label={t('insights.addMeal')} onPress={() => navigation.navigate('MealEditor')} />
            )}
          </EmptyState>
        </Panel>
      )}
      {(foods.length > 0 || hasMeals) && (
        <Copy variant="caption" className="px-1">
          {t('yourFoods.intro', { unit, days: EVIDENCE_DAYS })}
        </Copy>
      )}
      {(['gentle', 'moderate', 'sharp'] as const).map((level) => (
        <Group key={level} title={t(`yourFoods.levels.${level}`)} rows={foodRows(level)} />
      ))}
      <Group title={t('yourFoods.gentlestMeals')} rows={gentlestMeals.map(mealRow)} />
      <Group title={t('yourFoods.sharpestMeals')} rows={sharpestMeals.map(mealRow)} />
      {nearlyKnown.length > 0 && (
        <Panel className="gap-2">
          <Copy variant="overline" role="heading">
            {t('yourFoods.nearlyKnown')}
          </Copy>
          <Copy variant="label">{nearlyKnown.map(({ portion }) => portion.food.name).join(' · ')}</Copy>
          <Copy variant="caption">{t('yourFoods.nearlyKnownHelp')}</Copy>
        </Panel>
      )}
    </>
  );
}
