import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkService } from '../services/NetworkService';

export const networkService: NetworkService = {
  subscribe(listener) {
    let previousState: NetworkState | undefined;

    function handleStateChange(state: NetworkState): void {
      // Android repeats the state whenever the signal strength changes.
      if (previousState && previousState.type === state.type && previousState.isConnected === state.isConnected) return;

      previousState = state;
      listener(state.isConnected !== false);
    }

    const subscription = addNetworkStateListener(handleStateChange);
    void getNetworkStateAsync().then(handleStateChange);
    return () => subscription.remove();
  },
};
