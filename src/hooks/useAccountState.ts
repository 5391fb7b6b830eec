import { useCallback, useState } from 'react';

import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectUser } from '@/store/session';

/**
 * State that is cleared when the user who set it signs out or is replaced, as can happen in the
 * sign-in after a 401. A guest's value survives the sign-in.
 */
export function useAccountState<Value>(): [Value | null, (value: Value | null) => void] {
  const store = useAppStore();
  const userId = useAppSelector(selectUser)?.id;
  const [state, setState] = useState<{ value: Value | null; ownerId?: string }>({ value: null });
  if (state.ownerId !== userId) {
    setState({ value: state.ownerId ? null : state.value, ownerId: userId });
  }
  const setValue = useCallback(
    (value: Value | null) => setState({ value, ownerId: selectUser(store.getState())?.id }),
    [store],
  );
  return [state.value, setValue];
}
