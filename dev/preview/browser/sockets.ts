import type { FakeDevice } from '../../device';

export function connectBrowserSockets(_device: FakeDevice): void {}
