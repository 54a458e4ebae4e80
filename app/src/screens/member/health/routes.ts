import type { FeatureRoutes } from '@/navigation/params';

export const healthRoutes: FeatureRoutes = {};
