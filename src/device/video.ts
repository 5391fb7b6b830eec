import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface VideoPlayerProps {
  /** Read on mount only. Change the player's `key` to show another video. */
  uri: string;
  accessibilityLabel: string;
  /** Starts playback on mount. Unmounting the player stops it. */
  autoPlay?: boolean;
  onError?: () => void;
  style: StyleProp<ViewStyle>;
}

export interface VideoAdapter {
  /** Plays a local or remote video with the system's controls. */
  Player: ComponentType<VideoPlayerProps>;
}
