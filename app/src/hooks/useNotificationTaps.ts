import { useEffect } from 'react';
import { navigationRef, openDestination } from '@/lib/navigationRef';
import { awaitedDestination } from '@/lib/notifier/answers';

function openAwaited(): void {
  const destination = awaitedDestination.get();
  if (!destination || !navigationRef.isReady()) return;
  awaitedDestination.set(undefined);
  openDestination(destination);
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
