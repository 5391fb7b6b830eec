import type { VideoAdapter } from '@/device/video';

export type FakeVideo = VideoAdapter;

export function createFakeVideo(): FakeVideo {
  return {};
}
