import type { DayIntake } from '@metabolic/core/nutrition/week';
import type { Day } from '@metabolic/core/time/day';
import { scaleLinear } from 'd3-scale';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Line, Rect } from 'react-native-svg';
import { usePalette } from '@/contexts/Palette.context';
import { formatNumber } from '@/lib/format/number';
import { formatDate } from '@/lib/format/time';
import { AxisLabel, ChartCanvas } from '../charts/ChartCanvas';
import { Tap } from '../Tap';

const HEIGHT = 156;
const BASE = HEIGHT - 40;
const BAR_WIDTH = 22;

interface WeekBarsProps {
  days: DayIntake[];
  measure: 'kcal' | 'carbs';
  onOpenDay?: (day: Day) => void;
}

/** A bar a day, against that day's dashed target. */
export function WeekBars({ days, measure, onOpenDay }: WeekBarsProps): ReactNode {
  const palette = usePalette();
  const highest = Math.max(
    1,
    ...days.flatMap(({ totals, target }) => [totals?.[measure] ?? 0, target?.[measure] ?? 0]),
  );
  const y = scaleLinear([0, highest], [BASE, 4]);
  const spoken = ({ day, totals }: DayIntake): string =>
    `${formatDate(day, 'EEEE d MMMM')}: ${
      totals
        ? t(`mealWeek.${measure}.amount`, { amount: formatNumber(totals[measure]) })
        : t('mealWeek.notLogged')
    }`;

  return (
    <View>
      <ChartCanvas height={HEIGHT} summary={days.map(spoken).join('. ')}>
        {(width) =>
          days.map(({ day, totals, target }, index) => {
            const step = width / days.length;
            const middle = (index + 0.5) * step;
            const top = Math.min(BASE - 3, y(totals?.[measure] ?? 0));
            return (
              <G key={day}>
                <Rect
                  x={middle - BAR_WIDTH / 2}
                  y={top}
                  width={BAR_WIDTH}
                  height={BASE - top}
                  rx={Math.min(7, (BASE - top) / 2)}
                  fill={totals ? palette[measure === 'kcal' ? 'line' : 'carbs'] : palette.default}
                />
                {target && (
                  <Line
                    x1={index * step}
                    x2={(index + 1) * step}
                    y1={y(target[measure])}
                    y2={y(target[measure])}
                    stroke={palette.foreground}
                    strokeDasharray={[step / 10, step / 10]}
                  />
                )}
                <AxisLabel x={middle} y={BASE + 18} textAnchor="middle" fill={palette.foreground}>
                  {totals ? formatNumber(totals[measure]) : '–'}
                </AxisLabel>
                <AxisLabel x={middle} y={BASE + 36} textAnchor="middle">
                  {formatDate(day, 'EEE')}
                </AxisLabel>
              </G>
            );
          })
        }
      </ChartCanvas>
      {onOpenDay && (
        <View className="absolute inset-0 flex-row">
          {days.map((intake) => (
            <Tap
              key={intake.day}
              aria-label={spoken(intake)}
              onPress={() => onOpenDay(intake.day)}
              className="min-w-0 flex-1 rounded-xl active:bg-default"
            />
          ))}
        </View>
      )}
    </View>
  );
}
