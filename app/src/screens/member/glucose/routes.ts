import type { FeatureRoutes } from '@/navigation/params';
import { MealPageScreen } from './MealPage.screen';
import { TypedReadingSheet } from './sheets/TypedReading.sheet';

export const glucoseRoutes: FeatureRoutes = {
  pages: { MealPage: () => MealPageScreen },
  sheets: { TypedReading: () => TypedReadingSheet },
};
