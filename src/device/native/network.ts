import { addEventListener } from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../network';

export const network: NetworkAdapter = {
  // `isConnected` is null until the system has answered.
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
