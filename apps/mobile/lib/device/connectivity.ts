import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { apiAddress } from '@/lib/api/address';

/** Tells the query cache when the phone is connected and the app is in front. */
export function watchConnectivity(): void {
  // Left alone, netinfo probes a Google host.
  NetInfo.configure({
    reachabilityUrl: apiAddress('/v1/health/live'),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
