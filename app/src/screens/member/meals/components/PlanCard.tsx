import type { Entry } from '@metabolic/core/sync/kinds';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { MealHeading } from '@/components/meals/MealHeading';
import { PartLines } from '@/components/meals/PartLines';
import { Panel } from '@/components/Panel';
import { Tap } from '@/components/Tap';
import { useSave } from '@/hooks/useSave';
import { formatWeekdays } from '@/lib/format/schedule';
import { PlanAdvice } from './PlanAdvice';

export function PlanCard({ plan: { id, ...plan } }: { plan: Entry<'mealPlan'> }): ReactNode {
  const navigation = useNavigation();
  const save = useSave();
  const repeats = formatWeekdays(plan.weekdays);

  return (
    <Panel testID="planned-meal">
      <Tap onPress={() => navigation.navigate('PlanEditor', { planId: id })} className="gap-3">
        <MealHeading mealType={plan.mealType} time={plan.time} parts={plan.items} />
        <PartLines parts={plan.items} />
        <View className="border-border border-t pt-3">
          <Copy variant="caption">{`${repeats} · ${t(`mealPlans.goalNotes.${plan.goalTag}`)}`}</Copy>
        </View>
      </Tap>
      <PlanAdvice
        plan={plan}
        onSwap={(items) => save([{ kind: 'mealPlan', id, body: { ...plan, items } }], t('mealPlans.swapped'))}
      />
    </Panel>
  );
}
