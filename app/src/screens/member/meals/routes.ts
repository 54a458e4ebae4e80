import type { FeatureRoutes } from '@/navigation/params';

export const mealsRoutes: FeatureRoutes = {};
