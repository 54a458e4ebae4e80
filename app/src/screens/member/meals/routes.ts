import type { FeatureRoutes } from '@/navigation/params';
import { MealOptionsSheet } from './sheets/MealOptions.sheet';

export const mealsRoutes: FeatureRoutes = {
  sheets: { MealOptions: () => MealOptionsSheet },
};
