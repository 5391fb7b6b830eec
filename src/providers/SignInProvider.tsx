import { router } from 'expo-router';
import { createContext, type PropsWithChildren, type ReactNode, useMemo, useRef } from 'react';

import { useAppStore } from '@/store/hooks';
import { selectIsSessionExpired, selectIsSignedIn } from '@/store/session';
import { closeExpiredSession } from '@/store/sessionThunks';

export interface SignInFlow {
  /** Runs `action` now for a signed-in user, or after the sign-in for a guest. */
  requireSignIn: (action?: () => void) => void;
  /** Called when the sign-in screens close, whether the user finished or left. */
  handleSignInClosed: () => void;
}

export const SignInContext = createContext<SignInFlow | null>(null);

export function SignInProvider({ children }: PropsWithChildren): ReactNode {
  const store = useAppStore();
  const pendingAction = useRef<(() => void) | undefined>(undefined);

  const flow = useMemo<SignInFlow>(
    () => ({
      requireSignIn(action) {
        if (selectIsSignedIn(store.getState())) return action?.();
        pendingAction.current = action;
        router.navigate('/sign-in');
      },
      handleSignInClosed() {
        const action = pendingAction.current;
        pendingAction.current = undefined;
        if (selectIsSignedIn(store.getState())) action?.();
        if (selectIsSessionExpired(store.getState())) store.dispatch(closeExpiredSession());
      },
    }),
    [store],
  );

  return <SignInContext value={flow}>{children}</SignInContext>;
}
