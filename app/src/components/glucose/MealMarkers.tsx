import type { Entry } from '@metabolic/core/sync/kinds';
import { clockOf, instantOf } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { usePalette } from '@/contexts/Palette.context';
import { formatClock } from '@/lib/format/time';
import { spreadApart, xScale, type Extent } from '../charts/plot';
import { Icon, IconButton } from '../Icon';
import { MEAL_ICONS } from '../mealIcons';

const TARGET = 44;
const ICON = 20;

interface MealMarkersProps {
  meals: Entry<'meal'>[];
  domain: Extent;
  width: number;
  onOpen?: (mealId: string) => void;
}

/**
 * A row of meal icons above the day's chart, each a thumb wide and joined to its time by a line. Snacks get one
 * where there is room; the list under the chart has every meal.
 */
export function MealMarkers({ meals, domain, width, onOpen }: MealMarkersProps): ReactNode {
  const palette = usePalette();
  const x = xScale(domain, width);
  const placed = meals.map((meal) => ({ meal, at: x(instantOf(meal.eatenAt)) }));
  const markers = placed.filter(({ meal }) => meal.mealType !== 'snack');
  for (const snack of placed) {
    if (markers.every(({ at }) => Math.abs(at - snack.at) >= TARGET * 0.6)) markers.push(snack);
  }
  const shown = markers.slice(0, Math.floor(width / TARGET)).sort((first, second) => first.at - second.at);
  const centres = spreadApart(
    shown.map(({ at }) => at),
    TARGET,
    width,
  );

  return (
    <View className="-mt-2" style={{ height: TARGET }}>
      <View aria-hidden>
        <Svg width={width} height={TARGET}>
          {shown.map(({ meal, at }, index) => (
            <Line
              key={index}
              x1={centres[index]}
              y1={(TARGET + ICON) / 2 + 3}
              x2={at}
              y2={TARGET}
              stroke={palette[meal.mealType]}
            />
          ))}
        </Svg>
      </View>
      {shown.map(({ meal: { id, mealType, eatenAt } }, index) => {
        const icon = { icon: MEAL_ICONS[mealType], color: mealType, size: ICON };
        const label = t('glucose.day.openMeal', {
          meal: t(`mealTypes.${mealType}`),
          time: formatClock(clockOf(eatenAt)),
        });
        return (
          <View
            key={index}
            className="absolute size-11 items-center justify-center"
            style={{ left: (centres[index] ?? 0) - TARGET / 2 }}
          >
            {onOpen ? <IconButton {...icon} label={label} onPress={() => onOpen(id)} /> : <Icon {...icon} />}
          </View>
        );
      })}
    </View>
  );
}
