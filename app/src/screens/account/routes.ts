import type { FeatureRoutes } from '@/navigation/params';
import { AboutScreen } from './About.screen';
import { AccountMenuSheet } from './AccountMenu.sheet';
import { RefusedLogsScreen } from './RefusedLogs.screen';

export const accountRoutes: FeatureRoutes = {
  pages: { About: () => AboutScreen, RefusedLogs: () => RefusedLogsScreen },
  sheets: { AccountMenu: () => AccountMenuSheet },
};
