import { createContext, use } from 'react';

import type { CalendarAdapter } from './calendar';
import type { DatePickerAdapter } from './datePicker';
import type { DocumentsAdapter } from './documents';
import type { FilesAdapter } from './files';
import type { HapticsAdapter } from './haptics';
import type { LinksAdapter } from './links';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { MediaPickerAdapter } from './mediaPicker';
import type { NetworkAdapter } from './network';
import type { NotificationsAdapter } from './notifications';
import type { SocketsAdapter } from './sockets';
import type { SpeechAdapter } from './speech';
import type { KeyValueStorage } from './storage';
import type { VideoAdapter } from './video';

/** Everything that exists only on a phone. The entry point supplies the adapters. */
export interface Device {
  calendar: CalendarAdapter;
  datePicker: DatePickerAdapter;
  documents: DocumentsAdapter;
  files: FilesAdapter;
  haptics: HapticsAdapter;
  links: LinksAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  mediaPicker: MediaPickerAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  sockets: SocketsAdapter;
  speech: SpeechAdapter;
  video: VideoAdapter;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice was called outside EnvironmentProvider.');
  return device;
}
