import type { FeatureRoutes } from '@/navigation/params';
import { DevicesScreen } from './Devices.screen';
import { GlucoseImportScreen } from './GlucoseImport.screen';

export const devicesRoutes: FeatureRoutes = {
  pages: { Devices: () => DevicesScreen, GlucoseImport: () => GlucoseImportScreen },
};
