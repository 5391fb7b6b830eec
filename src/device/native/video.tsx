import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';

import type { VideoAdapter, VideoPlayerProps } from '../video';

function Player({ uri, autoPlay, onError, ...viewProps }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri, (createdPlayer) => {
    if (autoPlay) createdPlayer.play();
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError?.();
  });
  // Android's default SurfaceView ignores the transforms and clipping of a pager.
  return <VideoView {...viewProps} player={player} nativeControls surfaceType="textureView" />;
}

export const video: VideoAdapter = { Player };
