import type { MediaPickerAdapter, MediaPickResult, PickedMedia } from '@/device/mediaPicker';

/** A valid JPEG of 16 by 12 pixels in one colour. */
const JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAMABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABAX/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCMAYjv/9k=';

export const SAMPLE_PHOTO: PickedMedia = {
  type: 'photo',
  uri: `data:image/jpeg;base64,${JPEG_BASE64}`,
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  byteCount: atob(JPEG_BASE64).length,
  durationSec: null,
};

export interface FakeMediaPicker extends MediaPickerAdapter {
  /** What the user picks; null cancels the picker. */
  nextMedia: PickedMedia | null;
  /** What the user picked before the system destroyed the app. */
  pendingMedia: PickedMedia | null;
  isCameraDenied: boolean;
}

function createResult(media: PickedMedia | null): MediaPickResult {
  return media ? { status: 'picked', media } : { status: 'cancelled' };
}

export function createFakeMediaPicker(): FakeMediaPicker {
  const picker: FakeMediaPicker = {
    nextMedia: SAMPLE_PHOTO,
    pendingMedia: null,
    isCameraDenied: false,
    pickMedia: async (source) =>
      picker.isCameraDenied && source.endsWith('Camera')
        ? { status: 'denied' }
        : createResult(picker.nextMedia),
    async recoverPendingPick() {
      const result = createResult(picker.pendingMedia);
      picker.pendingMedia = null;
      return result;
    },
  };
  return picker;
}
