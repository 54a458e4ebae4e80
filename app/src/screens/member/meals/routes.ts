import type { FeatureRoutes } from '@/navigation/params';
import { MealEditorScreen } from './MealEditor.screen';
import { PlanEditorScreen } from './PlanEditor.screen';
import { MealOptionsSheet } from './sheets/MealOptions.sheet';
import { WeekPlanScreen } from './WeekPlan.screen';

export const mealsRoutes: FeatureRoutes = {
  pages: {
    MealEditor: () => MealEditorScreen,
    WeekPlan: () => WeekPlanScreen,
    PlanEditor: () => PlanEditorScreen,
  },
  sheets: { MealOptions: () => MealOptionsSheet },
};
