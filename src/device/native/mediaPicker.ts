import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  type MediaType,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { MAX_VIDEO_SECONDS } from '@/utils/mediaLimits';

import type { MediaPickerAdapter, MediaPickResult, MediaSource, PickedMedia } from '../mediaPicker';

/** The largest size that the server keeps. */
const MAX_PHOTO_SIDE = 2560;
const JPEG_QUALITY = 0.85;

const MEDIA_TYPES: Record<MediaSource, MediaType[]> = {
  library: ['images', 'videos'],
  photoLibrary: ['images'],
  photoCamera: ['images'],
  videoCamera: ['videos'],
};

function describeFile(uri: string): Pick<PickedMedia, 'uri' | 'name' | 'byteCount'> {
  const { name, size } = new File(uri);
  return { uri, name, byteCount: size };
}

async function convertPhoto(asset: ImagePickerAsset): Promise<PickedMedia> {
  const context = ImageManipulator.manipulate(asset.uri);
  // The asset's own dimensions may be 0, or ignore the EXIF orientation.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > MAX_PHOTO_SIDE) {
    image.release();
    context.resize(width >= height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE });
    image = await context.renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { ...describeFile(uri), type: 'photo', mimeType: 'image/jpeg', durationSec: null };
}

function describeVideo({ uri, mimeType = 'video/mp4', duration }: ImagePickerAsset): PickedMedia {
  const durationSec = duration ? duration / 1000 : null;
  return { ...describeFile(uri), type: 'video', mimeType, durationSec };
}

async function convertResult({ assets }: ImagePickerResult): Promise<MediaPickResult> {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  const media = asset.type === 'video' ? describeVideo(asset) : await convertPhoto(asset);
  return { status: 'picked', media };
}

export const mediaPicker: MediaPickerAdapter = {
  async pickMedia(source) {
    const mediaTypes = MEDIA_TYPES[source];
    // The system picker runs outside the app and needs no permission.
    if (source === 'library' || source === 'photoLibrary') {
      return convertResult(
        await launchImageLibraryAsync({ mediaTypes, shouldDownloadFromNetwork: true }),
      );
    }
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return convertResult(
      await launchCameraAsync({ mediaTypes, videoMaxDuration: MAX_VIDEO_SECONDS }),
    );
  },
  async recoverPendingPick() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? convertResult(result) : { status: 'cancelled' };
  },
};
