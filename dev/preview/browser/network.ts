import type { FakeNetwork } from '../../device/network';

export function connectBrowserNetwork(network: FakeNetwork): void {
  window.addEventListener('online', () => network.setHasNetwork(true));
  window.addEventListener('offline', () => network.setHasNetwork(false));
}
