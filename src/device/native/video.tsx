import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useState } from 'react';

import type { VideoAdapter, VideoPlayerProps } from '../video';

function Player({ uri, autoPlay, onError, ...viewProps }: VideoPlayerProps): ReactNode {
  // A refetch renews a signed URL, and the hook would restart the video for each new source.
  const [initialUri] = useState(uri);
  const player = useVideoPlayer(initialUri, (createdPlayer) => {
    if (autoPlay) createdPlayer.play();
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError?.();
  });
  // Loading starts during the render, so it can fail before the listener is added.
  useEffect(() => {
    if (player.status === 'error') onError?.();
  }, [player, onError]);

  // Android's default SurfaceView ignores the transforms and clipping of a pager.
  return <VideoView {...viewProps} player={player} nativeControls surfaceType="textureView" />;
}

export const video: VideoAdapter = { Player };
