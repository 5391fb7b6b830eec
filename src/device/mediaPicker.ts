import type { LocalFile } from './files';

/** Android's camera captures one kind of media a launch, so it is two sources. */
export type MediaSource = 'library' | 'photoLibrary' | 'photoCamera' | 'videoCamera';

export interface PickedMedia extends LocalFile {
  type: 'photo' | 'video';
  byteCount: number;
  durationSec: number | null;
}

export type MediaPickResult =
  { status: 'picked'; media: PickedMedia } | { status: 'cancelled' } | { status: 'denied' };

export interface MediaPickerAdapter {
  /** A photo arrives as a downscaled JPEG. Rejects if the file cannot be read. */
  pickMedia: (source: MediaSource) => Promise<MediaPickResult>;
  /** Returns the result that was lost when Android destroyed the app behind the camera. */
  recoverPendingPick: () => Promise<MediaPickResult>;
}
