import { z } from 'zod';

import type { SocketsAdapter } from '@/device/sockets';

/** Each topic is also the cache tag of the data that changed. */
export const LIVE_TOPICS = ['quotes', 'officeRates'] as const;
export const FALLBACK_POLL_MS = 30_000;
/** A mobile connection can drop without a close event, so polling never stops entirely. */
export const CONNECTED_POLL_MS = 5 * 60_000;
const FIRST_RETRY_MS = 1000;
const MAX_RETRY_MS = 60_000;

const messageSchema = z.object({ type: z.enum(LIVE_TOPICS) });

/** Calls `onChange` with the topics whose data may have changed. Returns the unsubscribe function. */
export function subscribeToLiveUpdates(
  sockets: SocketsAdapter,
  url: string,
  onChange: (topics: (typeof LIVE_TOPICS)[number][]) => void,
): () => void {
  let failureCount = 0;
  let closeSocket: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function reportAllTopics(): void {
    onChange([...LIVE_TOPICS]);
  }

  function startPolling(intervalMs: number): void {
    clearInterval(pollTimer);
    pollTimer = setInterval(reportAllTopics, intervalMs);
  }

  function connectSocket(): void {
    closeSocket?.();
    closeSocket = sockets.connect(url, {
      onOpen() {
        // The server does not replay the messages that were sent during the outage.
        if (failureCount > 0) reportAllTopics();
        failureCount = 0;
        startPolling(CONNECTED_POLL_MS);
      },
      onMessage(message) {
        const { data } = messageSchema.safeParse(message);
        if (data) onChange([data.type]);
      },
      onClose() {
        if (failureCount === 0) startPolling(FALLBACK_POLL_MS);
        const backoffMs = Math.min(FIRST_RETRY_MS * 2 ** failureCount, MAX_RETRY_MS);
        failureCount += 1;
        // Jitter spreads the clients' reconnections after a server restart.
        retryTimer = setTimeout(connectSocket, backoffMs * (0.5 + Math.random() / 2));
      },
    });
  }

  startPolling(FALLBACK_POLL_MS);
  connectSocket();
  return () => {
    clearTimeout(retryTimer);
    clearInterval(pollTimer);
    closeSocket?.();
  };
}
