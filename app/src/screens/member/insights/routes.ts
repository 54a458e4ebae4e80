import type { FeatureRoutes } from '@/navigation/params';

export const insightsRoutes: FeatureRoutes = {};
