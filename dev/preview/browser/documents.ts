import type { FakeDevice } from '../../device';

export function connectBrowserDocuments(_device: FakeDevice): void {}
