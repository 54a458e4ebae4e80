import type { Day } from '@metabolic/core/time/day';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { DayStepper } from '@/components/DayStepper';
import { Deferred } from '@/components/Deferred';
import { DayIntakeCard } from '@/components/meals/DayIntakeCard';
import { DayMeals } from '@/components/meals/DayMeals';
import { Panel } from '@/components/Panel';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { useLogbook } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';

function MealList({ day }: { day: Day }): ReactNode {
  const navigation = useNavigation();
  const isToday = day === useToday();
  return (
    <>
      <DayMeals
        day={day}
        emptyHelp={t(isToday ? 'meals.noneTodayHelp' : 'meals.nonePastHelp')}
        onOpen={({ id }) => navigation.navigate('MealPage', { mealId: id })}
        onOptions={({ id }) => navigation.navigate('MealOptions', { mealId: id })}
      />
      <Panel>
        <Row
          icon={Search}
          title={t('meals.lookUp')}
          detail={t('meals.lookUpHelp')}
          onPress={() => navigation.navigate('FoodLookup')}
        />
      </Panel>
      <Copy variant="caption" className="px-2 text-center">
        {t('meals.guideNote')}
      </Copy>
    </>
  );
}

export function DayView({ day, onChangeDay }: { day: Day; onChangeDay: (day: Day) => void }): ReactNode {
  const navigation = useNavigation();
  const isToday = day === useToday();
  const loggedDays = useLogbook('meal').days('meal');

  return (
    <>
      <DayStepper day={day} onChange={onChangeDay} isMarked={(each) => loggedDays.includes(each)} />
      <DayIntakeCard day={day} />
      <ButtonRow>
        <PillButton
          label={t('meals.add')}
          className="grow basis-[8rem]"
          onPress={() => navigation.navigate('MealEditor', isToday ? undefined : { day })}
        />
        <PillButton
          variant="secondary"
          label={t('mealPlans.title')}
          className="grow basis-[8rem]"
          onPress={() => navigation.navigate('WeekPlan')}
        />
      </ButtonRow>
      <Deferred>
        <MealList day={day} />
      </Deferred>
    </>
  );
}
