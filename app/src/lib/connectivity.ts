import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Tells TanStack Query when the phone is connected and when the app is in front. */
export function watchConnectivity(): void {
  onlineManager.setEventListener((setOnline) => {
    const update = ({ isConnected }: NetworkState): void => setOnline(isConnected !== false);
    void getNetworkStateAsync().then(update);
    const subscription = addNetworkStateListener(update);
    return () => subscription.remove();
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}
