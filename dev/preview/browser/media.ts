import type { FakeDevice } from '../../device';

export function connectBrowserMedia(_device: FakeDevice): void {}
