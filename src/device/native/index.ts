import type { Device } from '..';

import { calendar } from './calendar';
import { datePicker } from './datePicker';
import { documents } from './documents';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { location } from './location';
import { map } from './map';
import { mediaPicker } from './mediaPicker';
import { network } from './network';
import { notifications } from './notifications';
import { sockets } from './sockets';
import { speech } from './speech';
import { secureStorage, storage } from './storage';
import { video } from './video';

export const nativeDevice: Device = {
  calendar,
  datePicker,
  documents,
  files,
  haptics,
  links,
  location,
  map,
  mediaPicker,
  network,
  notifications,
  sockets,
  speech,
  video,
  storage,
  secureStorage,
};
