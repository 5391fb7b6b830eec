type OpenState = 'open' | 'closed' | 'unknown';

/** The state at `now` (milliseconds). A status says nothing about the time after `changesAt`. */
export function resolveOpenState(
  { state, changesAt }: { state: OpenState; changesAt: string | null },
  now: number,
): OpenState {
  return changesAt && Date.parse(changesAt) <= now ? 'unknown' : state;
}
