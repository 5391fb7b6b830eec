import { render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useMemo } from 'react';

import { video } from './video';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

function buildPlayer(props = {}) {
  return <video.Player uri="clip.mp4" accessibilityLabel="Видео" style={null} {...props} />;
}

/** Returns the native players. As in the library, each new source creates one. */
function renderPlayer(props = {}, status = 'loading') {
  const players = [];
  useVideoPlayer.mockImplementation(function useFakePlayer(uri, setUp) {
    return useMemo(() => {
      const player = Object.assign(new EventEmitter(), { uri, status, play: jest.fn() });
      players.push(player);
      setUp(player);
      return player;
      // eslint-disable-next-line react-hooks/exhaustive-deps
    }, [uri]);
  });
  render(buildPlayer(props));
  return players;
}

test("the view shows the player with the system's controls", () => {
  const [player] = renderPlayer();

  expect(screen.root.props.player).toBe(player);
  expect(screen.root.props.nativeControls).toBe(true);
});

test.each([
  [true, 1],
  [false, 0],
])('with autoPlay %s, playback starts %i times', (autoPlay, expectedCount) => {
  const [player] = renderPlayer({ autoPlay });

  expect(player.play).toHaveBeenCalledTimes(expectedCount);
});

test('a renewed URL does not restart the video', () => {
  const players = renderPlayer({ uri: 'clip.mp4?signature=1' });

  screen.rerender(buildPlayer({ uri: 'clip.mp4?signature=2' }));

  expect(players.map(({ uri }) => uri)).toEqual(['clip.mp4?signature=1']);
});

test.each([
  ['error', 1],
  ['readyToPlay', 0],
])('a change to the status %s calls onError %i times', (status, expectedCount) => {
  const onError = jest.fn();
  const [player] = renderPlayer({ onError });

  player.emit('statusChange', { status });

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});

test('an error that precedes the listener is reported', () => {
  const onError = jest.fn();

  renderPlayer({ onError }, 'error');

  expect(onError).toHaveBeenCalledTimes(1);
});

test('an error after unmounting is not reported', () => {
  const onError = jest.fn();
  const [player] = renderPlayer({ onError });
  screen.unmount();

  player.emit('statusChange', { status: 'error' });

  expect(onError).not.toHaveBeenCalled();
});
