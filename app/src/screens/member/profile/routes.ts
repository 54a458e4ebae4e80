import type { FeatureRoutes } from '@/navigation/params';
import { ProfileScreen } from './Profile.screen';

export const profileRoutes: FeatureRoutes = { pages: { Profile: () => ProfileScreen } };
