import type { FeatureRoutes } from '@/navigation/params';

export const foodsRoutes: FeatureRoutes = {};
