import type { GlucoseDay } from '@metabolic/core/glucose/summary';
import type { TypedReading } from '@metabolic/core/glucose/typedReading';
import type { Entry } from '@metabolic/core/sync/kinds';
import { clockOf, instantOf, type Moment } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/contexts/Palette.context';
import { useProfile } from '@/hooks/useLogbook';
import { formatReadingWithUnit } from '@/lib/format/glucose';
import { formatClock } from '@/lib/format/time';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { MEAL_ICONS } from '../mealIcons';
import { partNames } from '../meals/wording';
import { Panel } from '../Panel';
import { Tap } from '../Tap';
import { BandTag } from './BandTag';
import { MealScore } from './MealScore';

interface LogLineProps {
  at: Moment;
  icon: LucideIcon;
  color: ColorName;
  title: string;
  detail: string;
  end: ReactNode;
  onPress?: () => void;
}

function LogLine({ at, icon, color, title, detail, end, onPress }: LogLineProps): ReactNode {
  const props = {
    className: 'min-h-11 flex-row items-center gap-3',
    children: (
      <>
        <Icon icon={icon} color={color} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Copy variant="strong">{title}</Copy>
            {end}
          </View>
          <Copy variant="caption" numberOfLines={1}>
            {[formatClock(clockOf(at)), detail].filter(Boolean).join(' · ')}
          </Copy>
        </View>
      </>
    ),
  };
  return onPress ? <Tap onPress={onPress} {...props} /> : <View {...props} />;
}

interface DayLogProps {
  data: GlucoseDay;
  onOpenMeal?: (mealId: string) => void;
  onOpenReading?: (id: string) => void;
}

/** The day's meals and typed readings, in the order that they happened. */
export function DayLog({ data: { meals, typed }, onOpenMeal, onOpenReading }: DayLogProps): ReactNode {
  const unit = useProfile().glucoseUnit;
  if (meals.length + typed.length === 0) return null;

  const mealLine = (meal: Entry<'meal'>): LogLineProps => ({
    at: meal.eatenAt,
    icon: MEAL_ICONS[meal.mealType],
    color: meal.mealType,
    title: t(`mealTypes.${meal.mealType}`),
    detail: partNames(meal.items),
    end: <MealScore meal={meal} />,
    onPress: onOpenMeal && (() => onOpenMeal(meal.id)),
  });
  const readingLine = (reading: TypedReading): LogLineProps => ({
    at: reading.at,
    icon: Droplet,
    color: 'line',
    title: formatReadingWithUnit(reading, unit),
    detail: reading.tag ? t(`glucose.tags.${reading.tag}`) : t('glucose.meter'),
    end: <BandTag mgdl={reading.mgdl} />,
    onPress: onOpenReading && (() => onOpenReading(reading.id)),
  });

  return (
    <Panel testID="day-log" className="gap-2">
      <Copy variant="heading">{t('glucose.day.log')}</Copy>
      {[...typed.map(readingLine), ...meals.map(mealLine)]
        .sort((first, second) => instantOf(first.at) - instantOf(second.at))
        .map((line, index) => (
          <LogLine key={index} {...line} />
        ))}
    </Panel>
  );
}
