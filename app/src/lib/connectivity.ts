import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Tells TanStack Query when the phone is connected and when the app is in front. */
export function watchConnectivity(): void {
  onlineManager.setEventListener((setOnline) => {
    const update = ({ isConnected }: NetworkState): void => setOnline(isConnected !== false);
    const look = (): void => void getNetworkStateAsync().then(update, () => setOnline(true));
    look();
    const subscriptions = [
      addNetworkStateListener(update),
      // Android cuts an app in the background off, and nothing is sent for as long as it believes itself offline.
      AppState.addEventListener('change', (state) => state === 'active' && look()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}
