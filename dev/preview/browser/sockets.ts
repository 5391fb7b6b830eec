import { sockets } from '@/device/native/sockets';

import type { FakeDevice } from '../../device';

/** A browser has the same WebSocket API as a phone, so the preview uses the real adapter. */
export function connectBrowserSockets(device: FakeDevice): void {
  device.sockets.connect = sockets.connect;
}
