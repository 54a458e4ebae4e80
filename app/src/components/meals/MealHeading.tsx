import type { MealPart, MealType } from '@metabolic/core/schemas/meal';
import type { ClockTime } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatClock } from '@/lib/format/time';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { MEAL_ICONS } from '../mealIcons';
import { kcalText } from './wording';

interface MealHeadingProps {
  mealType: MealType;
  time: ClockTime;
  parts: readonly MealPart[];
  className?: string;
}

/** The top of a logged or planned meal's card. */
export function MealHeading({ mealType, time, parts, className }: MealHeadingProps): ReactNode {
  return (
    <View className={className}>
      <View className="flex-row items-center gap-3">
        <Icon icon={MEAL_ICONS[mealType]} color={mealType} size={24} />
        <View className="flex-1">
          <Copy variant="strong">{t(`mealTypes.${mealType}`)}</Copy>
          <Copy variant="caption">{`${formatClock(time)} · ${kcalText(parts)}`}</Copy>
        </View>
      </View>
    </View>
  );
}
