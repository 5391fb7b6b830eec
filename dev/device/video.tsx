import { View } from 'react-native';

import type { VideoAdapter } from '@/device/video';

export type FakeVideo = VideoAdapter;

/** The player is an empty view whose `testID` is `video:` and the URI. */
export function createFakeVideo(): FakeVideo {
  return { Player: ({ uri, ...viewProps }) => <View {...viewProps} testID={`video:${uri}`} /> };
}
