import type { FeatureRoutes } from '@/navigation/params';

export const glucoseRoutes: FeatureRoutes = {};
