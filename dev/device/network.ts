import type { NetworkAdapter } from '@/device/network';

export interface FakeNetwork extends NetworkAdapter {
  hasNetwork: boolean;
  setHasNetwork: (hasNetwork: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(hasNetwork: boolean) => void>();
  const network: FakeNetwork = {
    hasNetwork: true,
    setHasNetwork(hasNetwork) {
      network.hasNetwork = hasNetwork;
      listeners.forEach((listener) => listener(hasNetwork));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(network.hasNetwork);
      return () => listeners.delete(listener);
    },
  };
  return network;
}
