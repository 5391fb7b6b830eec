import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 51.1, longitude: 71.4 } };

afterEach(() => {
  jest.resetAllMocks();
  jest.useRealTimers();
});

test('a recent fix is used without waiting for a new one', async () => {
  getLastKnownPositionAsync.mockResolvedValue(FIX);

  expect(await location.getPosition()).toEqual({ lat: 51.1, lng: 71.4 });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a new fix is requested without a system dialog', async () => {
  getCurrentPositionAsync.mockResolvedValue(FIX);

  expect(await location.getPosition()).toEqual({ lat: 51.1, lng: 71.4 });
  expect(getCurrentPositionAsync.mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);
});

test('a fix that never arrives times out', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const outcome = location.getPosition().catch((error) => error.message);
  await jest.runAllTimersAsync();

  expect(await outcome).toMatch(/No location fix/);
});
