import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar', () => ({
  CalendarDialogResultActions: { saved: 'saved' },
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', '16.7', 'denied'],
  ['ios', '17.0', 'saved'],
  ['android', 16, 'saved'],
])('without the permission, the form on %s %s ends as %s', async (system, version, expected) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
  createEventInCalendarAsync.mockResolvedValue({ action: 'saved' });

  expect(await calendar.openEventForm({ title: 'Концерт' })).toBe(expected);
});
