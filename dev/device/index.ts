import type { Device } from '@/device';

import { createFakeCalendar, type FakeCalendar } from './calendar';
import { createFakeDatePicker, type FakeDatePicker } from './datePicker';
import { createFakeDocuments, type FakeDocuments } from './documents';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeLinks, type FakeLinks } from './links';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeMap, type FakeMap } from './map';
import { createFakeMediaPicker, type FakeMediaPicker } from './mediaPicker';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakeSockets, type FakeSockets } from './sockets';
import { createFakeSpeech, type FakeSpeech } from './speech';
import { createFakeStorage, type FakeStorage } from './storage';
import { createFakeVideo, type FakeVideo } from './video';

/** Stand-ins for the native adapters, shared by the browser preview and the tests. */
export interface FakeDevice extends Device {
  calendar: FakeCalendar;
  datePicker: FakeDatePicker;
  documents: FakeDocuments;
  files: FakeFiles;
  haptics: FakeHaptics;
  links: FakeLinks;
  location: FakeLocation;
  map: FakeMap;
  mediaPicker: FakeMediaPicker;
  network: FakeNetwork;
  notifications: FakeNotifications;
  sockets: FakeSockets;
  speech: FakeSpeech;
  video: FakeVideo;
  storage: FakeStorage;
  secureStorage: FakeStorage;
}

export function createFakeDevice(): FakeDevice {
  return {
    calendar: createFakeCalendar(),
    datePicker: createFakeDatePicker(),
    documents: createFakeDocuments(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    map: createFakeMap(),
    mediaPicker: createFakeMediaPicker(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    sockets: createFakeSockets(),
    speech: createFakeSpeech(),
    video: createFakeVideo(),
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
  };
}
