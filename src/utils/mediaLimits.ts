import type { PickedMedia } from '@/device/mediaPicker';

export const MAX_CAPTION_LENGTH = 300;
export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_VIDEO_MEGABYTES = 100;
export const MAX_VIDEO_SECONDS = 60;

/** A camera that stops at the limit writes a slightly longer file. */
const VIDEO_TOLERANCE_SECONDS = 1;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface ExceededLimit {
  name: 'photoSize' | 'videoSize' | 'videoDuration';
  max: number;
}

/** Repeats the server's limits, so that a file it would refuse is never sent. */
export function findExceededLimit(media: PickedMedia): ExceededLimit | undefined {
  const megabytes = media.byteCount / BYTES_PER_MEGABYTE;
  if (media.type === 'photo') {
    return megabytes > MAX_PHOTO_MEGABYTES
      ? { name: 'photoSize', max: MAX_PHOTO_MEGABYTES }
      : undefined;
  }
  if ((media.durationSec ?? 0) > MAX_VIDEO_SECONDS + VIDEO_TOLERANCE_SECONDS) {
    return { name: 'videoDuration', max: MAX_VIDEO_SECONDS };
  }
  return megabytes > MAX_VIDEO_MEGABYTES
    ? { name: 'videoSize', max: MAX_VIDEO_MEGABYTES }
    : undefined;
}
