import { dayAt } from '@metabolic/core/time/moment';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LatestGlucoseCard } from '@/components/glucose/LatestGlucoseCard';
import { useZone } from '@/hooks/useTime';
import { useFollowsGlucose } from '../../insights/hooks/useFollowsGlucose';
import { StaleSensorBanner } from './StaleSensorBanner';

/** Home's glucose card, which opens the day of its reading. */
export function HomeGlucose(): ReactNode {
  const navigation = useNavigation();
  const zone = useZone();
  if (!useFollowsGlucose()) return null;
  return (
    <>
      <StaleSensorBanner />
      <LatestGlucoseCard
        onPress={(latest) =>
          navigation.navigate('Tabs', {
            screen: 'Glucose',
            params: { view: 'day', day: latest && dayAt(latest.atMs, zone) },
          })
        }
      />
    </>
  );
}
