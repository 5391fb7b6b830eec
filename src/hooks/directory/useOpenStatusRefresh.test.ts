import { renderHook } from '@testing-library/react-native';

import { api } from '@/services/generated';

import { useOpenStatusRefresh } from './useOpenStatusRefresh';

const mockDispatch = jest.fn();
jest.mock('@/store/hooks', () => ({ useAppDispatch: () => mockDispatch }));

beforeEach(() => {
  mockDispatch.mockClear();
  jest.useFakeTimers({ now: Date.parse('2027-01-10T09:00:00Z') });
});
afterEach(() => jest.useRealTimers());

function renderStatus(changesAt) {
  return renderHook(() => useOpenStatusRefresh([{ openStatus: { state: 'open', changesAt } }]));
}

test('a render just after the change does not cancel the refetch', () => {
  const { rerender } = renderStatus('2027-01-10T09:01:00Z');

  jest.advanceTimersByTime(61_000);
  rerender(undefined);
  jest.advanceTimersByTime(1000);

  expect(mockDispatch.mock.calls).toEqual([[api.util.invalidateTags(['organizations'])]]);
});

test.each([null, '2027-01-10T08:00:00Z'])('a change at %s causes no refetch', (changesAt) => {
  renderStatus(changesAt);

  jest.advanceTimersByTime(60_000);

  expect(mockDispatch).not.toHaveBeenCalled();
});
