import { router, useNavigation } from 'expo-router';

/** Returns a function that closes all sign-in screens, uncovering the screen that opened them. */
export function useCloseSignIn(): () => void {
  const rootNavigation = useNavigation().getParent();
  return () => (rootNavigation?.canGoBack() ? rootNavigation.goBack() : router.replace('/'));
}
