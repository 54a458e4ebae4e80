import type { Entry } from '@metabolic/core/sync/kinds';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Copy } from '../Copy';
import type { PortionAction } from '../food/FoodResult';
import { MealCurve } from './MealCurve';
import { MealFoods } from './MealFoods';
import { MealResult } from './MealResult';
import { ScoreWorking } from './ScoreWorking';
import { useMealReport } from './useMealReport';

interface MealDetailsProps {
  meal: Entry<'meal'>;
  onAddReading?: () => void;
  onOpenFood?: PortionAction;
}

/** The cards of a meal's own page. */
export function MealDetails({ meal, onAddReading, onOpenFood }: MealDetailsProps): ReactNode {
  const report = useMealReport(meal);
  return (
    <>
      <MealResult report={report} onAddReading={onAddReading} />
      <MealCurve report={report} />
      <MealFoods parts={meal.items} onOpenFood={onOpenFood} />
      {report.response && <ScoreWorking report={report} response={report.response} />}
      <Copy variant="caption" className="px-1 text-center">
        {t('common.informationalOnly')}
      </Copy>
    </>
  );
}
