import type { FeatureRoutes } from '@/navigation/params';

export const devicesRoutes: FeatureRoutes = {};
