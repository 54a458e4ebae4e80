import type { FeatureRoutes } from '@/navigation/params';

export const coachRoutes: FeatureRoutes = {};
