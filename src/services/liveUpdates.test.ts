import { createFakeSockets } from '@dev/device/sockets';

import { CONNECTED_POLL_MS, FALLBACK_POLL_MS, subscribeToLiveUpdates } from './liveUpdates';

const ALL_TOPICS = ['quotes', 'officeRates'];

function startSubscription() {
  const sockets = createFakeSockets();
  const connect = jest.spyOn(sockets, 'connect');
  const onChange = jest.fn();
  const unsubscribe = subscribeToLiveUpdates(sockets, 'ws://127.0.0.1:9/live', onChange);
  return { sockets, connect, onChange, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [{ type: 'quotes' }, [[['quotes']]]],
  [{ type: 'officeRates' }, [[['officeRates']]]],
  [{ type: 'weather' }, []],
  [null, []],
])('the message %j reports %j', (message, expectedCalls) => {
  const { sockets, onChange } = startSubscription();

  sockets.connections[0].onMessage(message);

  expect(onChange.mock.calls).toEqual(expectedCalls);
});

test('a reconnection reports every topic', () => {
  const { sockets, onChange } = startSubscription();
  sockets.connections[0].onOpen();
  sockets.connections[0].onClose();

  jest.advanceTimersByTime(1000);
  sockets.connections[0].onOpen();

  expect(onChange.mock.calls).toEqual([[ALL_TOPICS]]);
});

test('the retry delay grows with each failure', () => {
  const { sockets, connect } = startSubscription();
  for (const maxDelayMs of [1000, 2000, 4000]) {
    sockets.connections[0].onClose();
    jest.advanceTimersByTime(maxDelayMs);
  }

  sockets.connections[0].onClose();
  jest.advanceTimersByTime(3999);

  expect(connect).toHaveBeenCalledTimes(4);
});

test.each([
  ['onClose', FALLBACK_POLL_MS],
  ['onOpen', CONNECTED_POLL_MS],
])('after %s it polls every %d ms', (handlerName, intervalMs) => {
  const { sockets, onChange } = startSubscription();

  sockets.connections[0][handlerName]();
  jest.advanceTimersByTime(2 * intervalMs);

  expect(onChange.mock.calls).toEqual([[ALL_TOPICS], [ALL_TOPICS]]);
});

test('unsubscribing closes the socket and cancels the timers', () => {
  const { sockets, unsubscribe } = startSubscription();
  sockets.connections[0].onClose();

  unsubscribe();

  expect([sockets.connections.length, jest.getTimerCount()]).toEqual([0, 0]);
});
