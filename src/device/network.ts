export interface NetworkAdapter {
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  subscribe: (listener: (hasNetwork: boolean) => void) => () => void;
}
