import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';

import { mediaPicker } from './mediaPicker';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ name: 'name', size: 1234 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function mockPhoto(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}` });
  const context = {
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    resize: jest.fn(),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  picker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ type: 'image', uri: 'file:///original.heic' }],
  });
  return context;
}

test('a HEIC photo arrives as a JPEG', async () => {
  mockPhoto(800, 600);

  const { media } = await mediaPicker.pickMedia('library');

  expect(media).toMatchObject({ uri: 'file:///converted.jpeg', mimeType: 'image/jpeg' });
});

test.each([
  [4032, 3024, [[{ width: 2560 }]]],
  [3024, 4032, [[{ height: 2560 }]]],
  [2560, 1920, []],
])('a photo of %i by %i is resized with %j', async (width, height, expected) => {
  const context = mockPhoto(width, height);

  await mediaPicker.pickMedia('library');

  expect(context.resize.mock.calls).toEqual(expected);
});

test('a video reports its duration in seconds', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ assets: [{ type: 'video', duration: 61_500 }] });

  const { media } = await mediaPicker.pickMedia('videoCamera');

  expect(media).toMatchObject({ type: 'video', durationSec: 61.5, byteCount: 1234 });
});

test('a denied camera permission is reported', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await mediaPicker.pickMedia('photoCamera')).toEqual({ status: 'denied' });
});

test.each([null, { code: 'ERR' }, { canceled: true, assets: null }])(
  'the pending result %j recovers nothing',
  async (result) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await mediaPicker.recoverPendingPick()).toEqual({ status: 'cancelled' });
  },
);
