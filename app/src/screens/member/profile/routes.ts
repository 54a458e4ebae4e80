import type { FeatureRoutes } from '@/navigation/params';

export const profileRoutes: FeatureRoutes = {};
