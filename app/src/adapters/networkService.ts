import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkService } from '../services/NetworkService';

export const networkService: NetworkService = {
  subscribe(listener) {
    const handleStateChange = (state: NetworkState): void => listener(state.isConnected !== false);
    const subscription = addNetworkStateListener(handleStateChange);

    void getNetworkStateAsync().then(handleStateChange);
    return () => subscription.remove();
  },
};
