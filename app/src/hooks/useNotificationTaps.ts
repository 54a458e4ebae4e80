import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { navigationRef } from '@/lib/navigationRef';
import { awaitedDestination } from '@/lib/notifier/answers';

function openAwaited(): void {
  const destination = awaitedDestination.get();
  if (!destination || !navigationRef.isReady()) return;
  awaitedDestination.set(undefined);
  navigationRef.dispatch(CommonActions.navigate(destination.name, destination.params, { pop: true }));
}

/** Opens the screen of a tapped notification, also one that started the app. */
export function useNotificationTaps(): void {
  useEffect(() => {
    openAwaited();
    const stops = [
      awaitedDestination.subscribe(openAwaited),
      navigationRef.addListener('ready', openAwaited),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
