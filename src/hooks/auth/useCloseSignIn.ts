import { router, useNavigation } from 'expo-router';

/** Returns a function that closes all sign-in screens, uncovering the screen that opened them. */
export function useCloseSignIn(): () => void {
  const navigation = useNavigation();
  const rootNavigation = navigation.getParent();
  return () => {
    // The user may have left during a request, and another screen would close instead.
    if (!navigation.isFocused()) return;
    if (rootNavigation?.canGoBack()) rootNavigation.goBack();
    else router.replace('/');
  };
}
