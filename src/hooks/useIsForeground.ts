import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Stays true under a system dialog, which iOS reports as `inactive`. */
export function useIsForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}
