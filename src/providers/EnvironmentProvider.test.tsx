import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createHttpClient } from '@/api';
import { createAppStore } from '@/store';
import { reviewDraftChanged } from '@/store/reviewDrafts';
import { createFakeDevice } from '@dev/device';

import { EnvironmentProvider } from './EnvironmentProvider';

afterEach(() => jest.useRealTimers());

test('a draft is stored when the app leaves the foreground, before any timer fires', async () => {
  jest.useFakeTimers();
  const device = createFakeDevice();
  const app = createAppStore({ device, httpClient: createHttpClient('https://api.example.com') });
  render(<EnvironmentProvider device={device} {...app} />);
  await act(() => jest.runAllTimersAsync());
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  app.store.dispatch(
    reviewDraftChanged({ organizationId: '1', draft: { stars: 5, text: 'Отлично' } }),
  );

  handleAppState('background');

  expect(await device.storage.getItem('qalada.reviewDrafts')).toContain('Отлично');
});
