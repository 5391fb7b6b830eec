import { useSyncExternalStore } from 'react';

const TICK_MS = 15_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let now = Date.now();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach((notify) => notify()), TICK_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  };
}

/** React needs a snapshot that stays equal between changes, so it advances in steps. */
function getSnapshot(): number {
  if (Math.abs(Date.now() - now) >= TICK_MS / 2) now = Date.now();
  return now;
}

/** The current time in milliseconds, for labels that age. All callers share one timer. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, getSnapshot);
}
