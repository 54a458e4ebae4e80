import type { FeatureRoutes } from '@/navigation/params';

export const coachingRoutes: FeatureRoutes = {};
