import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarAdapter } from '../calendar';

/** Android and iOS 17 or later show the form outside the app, without a permission. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

export const calendar: CalendarAdapter = {
  async openEventForm(event) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    const { action } = await createEventInCalendarAsync(event);
    return action === CalendarDialogResultActions.saved ? 'saved' : 'closed';
  },
};
