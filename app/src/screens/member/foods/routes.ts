import type { FeatureRoutes } from '@/navigation/params';
import { CustomFoodScreen } from './CustomFood.screen';
import { FoodLookupScreen } from './FoodLookup.screen';
import { FoodPageScreen } from './FoodPage.screen';

export const foodsRoutes: FeatureRoutes = {
  pages: {
    FoodLookup: () => FoodLookupScreen,
    FoodPage: () => FoodPageScreen,
    CustomFood: () => CustomFoodScreen,
  },
};
