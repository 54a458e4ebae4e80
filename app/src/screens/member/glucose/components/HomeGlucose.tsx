import { dayAt } from '@metabolic/core/time/moment';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LatestGlucoseCard } from '@/components/glucose/LatestGlucoseCard';
import { useZone } from '@/hooks/useTime';
import { StaleSensorBanner } from './StaleSensorBanner';

/** Home's glucose card, which opens the day of its reading. */
export function HomeGlucose(): ReactNode {
  const navigation = useNavigation();
  const zone = useZone();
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
