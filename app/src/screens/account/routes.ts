import type { FeatureRoutes } from '@/navigation/params';
import { AccountMenuSheet } from './AccountMenu.sheet';
import { RefusedLogsScreen } from './RefusedLogs.screen';

export const accountRoutes: FeatureRoutes = {
  pages: { RefusedLogs: () => RefusedLogsScreen },
  sheets: { AccountMenu: () => AccountMenuSheet },
};
