import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button, for screens outside the navigator. Without `onBack`, it does what it otherwise would. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
