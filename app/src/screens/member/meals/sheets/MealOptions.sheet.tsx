import { mealCopiedTo } from '@metabolic/core/meals/repeats';
import type { Change } from '@metabolic/core/sync/logbook';
import type { Day } from '@metabolic/core/time/day';
import { dayOf } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CopyIcon from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { MonthCalendar } from '@/components/MonthCalendar';
import { PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { useLogbook } from '@/hooks/useLogbook';
import { useSave } from '@/hooks/useSave';
import { useToday } from '@/hooks/useTime';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { deviceZone } from '@/lib/clock';
import { formatMoment } from '@/lib/format/time';
import type { ScreenProps } from '@/navigation/params';

export function MealOptionsSheet({ navigation, route }: ScreenProps<'MealOptions'>): ReactNode {
  const logbook = useLogbook('meal', 'customFood');
  const today = useToday();
  const save = useSave();
  // Held, so that the sheet keeps its contents while it closes on a deleted meal.
  const [meal] = useState(() => logbook.get('meal', route.params.mealId));
  const [choosingDay, setChoosingDay] = useState(false);
  const acted = useRef(false);
  if (!meal) return <SheetLayout title={t('meals.gone')}>{null}</SheetLayout>;
  const mealId = meal.id;
  const name = t(`mealTypes.${meal.mealType}`);

  async function finish(change: Change, done: string): Promise<void> {
    if (acted.current) return;
    acted.current = true;
    if (await save([change], done)) navigation.goBack();
    else acted.current = false;
  }
  const copyTo = (day: Day): Promise<void> => {
    const body = mealCopiedTo(logbook, meal, day, Date.now(), deviceZone);
    return finish(
      { kind: 'meal', body },
      t('meals.copied', { meal: name, when: formatMoment(body.eatenAt, today) }),
    );
  };

  if (choosingDay) {
    return (
      <SheetLayout title={t('meals.copyToDay')}>
        <MonthCalendar selected={dayOf(meal.eatenAt)} canSelect={(day) => day <= today} onSelect={copyTo} />
      </SheetLayout>
    );
  }
  return (
    <SheetLayout title={name}>
      <Copy variant="caption" className="-mt-4 px-1">
        {formatMoment(meal.eatenAt, today)}
      </Copy>
      <Row
        icon={Pencil}
        title={t('common.edit')}
        onPress={() => navigation.replace('MealEditor', { mealId })}
      />
      {dayOf(meal.eatenAt) !== today && (
        <Row icon={Repeat} title={t('meals.copyToToday')} onPress={() => copyTo(today)} />
      )}
      <Row icon={CopyIcon} title={t('meals.copyToDay')} onPress={() => setChoosingDay(true)} />
      <Row
        icon={CalendarPlus}
        title={t('meals.planAgain')}
        onPress={() => navigation.replace('PlanEditor', { mealId })}
      />
      <PillButton
        variant="dangerLink"
        icon={Trash}
        label={t('common.delete')}
        onPress={() => finish({ kind: 'meal', id: mealId, body: null }, t('meals.deleted', { meal: name }))}
      />
    </SheetLayout>
  );
}
