import type { WeekComparison } from '@metabolic/core/glucose/comparison';
import type { MealReport } from '@metabolic/core/glucose/mealReport';
import { dayOf } from '@metabolic/core/time/moment';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile } from '@/hooks/useLogbook';
import { formatChange, formatMealResult } from '@/lib/format/glucose';
import { formatDate } from '@/lib/format/time';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { MEAL_ICONS } from '../mealIcons';
import { Panel } from '../Panel';
import { Tap } from '../Tap';

const CELL = 'min-h-11 flex-1 items-center justify-center rounded-2xl';

interface WeekScoresProps {
  week: WeekComparison[];
  onOpenMeal?: (mealId: string) => void;
}

function ScoreCell({
  report,
  onOpenMeal,
}: { report?: MealReport } & Pick<WeekScoresProps, 'onOpenMeal'>): ReactNode {
  const unit = useProfile().glucoseUnit;
  if (!report) return <View className={CELL} />;
  const { meal, response, meter } = report;
  const label = t('glucose.compare.dayCell', {
    meal: t(`mealTypes.${meal.mealType}`),
    day: formatDate(dayOf(meal.eatenAt), 'EEEE d MMMM'),
    result: formatMealResult(report, unit) ?? t('glucose.response.notEnough'),
  });
  const props = {
    'aria-label': label,
    className: cn(CELL, 'bg-default'),
    children: (
      <Copy variant={response ? 'strong' : 'label'} tone={response || meter ? 'plain' : 'muted'}>
        {response?.score ?? (meter ? formatChange(meter.changeMgdl, unit) : '–')}
      </Copy>
    ),
  };
  return onOpenMeal ? (
    <Tap onPress={() => onOpenMeal(meal.id)} {...props} />
  ) : (
    <View accessible role="img" {...props} />
  );
}

/** The meals behind a 7-day average, newest first. */
export function WeekScores({ week, onOpenMeal }: WeekScoresProps): ReactNode {
  const reports = week.flatMap((column) => column.reports);
  if (!reports.some(({ response, meter }) => response ?? meter)) return null;
  const days = [...new Set(reports.map(({ meal }) => dayOf(meal.eatenAt)))].sort().reverse();
  return (
    <Panel className="gap-1.5">
      <Copy variant="heading">{t('glucose.compare.dayByDay')}</Copy>
      <View className="flex-row gap-1.5 pb-1">
        <View className="flex-1" />
        {week.map(({ mealType }) => (
          <View key={mealType} className="flex-1 items-center">
            <Icon icon={MEAL_ICONS[mealType]} color={mealType} />
          </View>
        ))}
      </View>
      {days.map((each) => (
        <View key={each} className="flex-row items-center gap-1.5">
          <Copy variant="label" tone="muted" className="flex-1">
            {formatDate(each, 'EEE d')}
          </Copy>
          {week.map((column) => (
            <ScoreCell
              key={column.mealType}
              report={column.reports.find(({ meal }) => dayOf(meal.eatenAt) === each)}
              onOpenMeal={onOpenMeal}
            />
          ))}
        </View>
      ))}
      {reports.some(({ meter }) => meter) && (
        <Copy variant="caption" className="pt-1">
          {t('glucose.compare.meterKey')}
        </Copy>
      )}
    </Panel>
  );
}
