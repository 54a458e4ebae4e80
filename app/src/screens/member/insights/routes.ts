import type { FeatureRoutes } from '@/navigation/params';
import { InsightsScreen } from './Insights.screen';
import { LowGuidanceSheet } from './sheets/LowGuidance.sheet';

export const insightsRoutes: FeatureRoutes = {
  pages: { Insights: () => InsightsScreen },
  sheets: { LowGuidance: () => LowGuidanceSheet },
};
