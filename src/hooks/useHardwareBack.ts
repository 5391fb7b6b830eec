import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler } from 'react-native';

/** Runs `onBack`, when given, in place of Android's back navigation from the focused screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  // The newest listener runs first, so subscribing again would take priority over an open sheet.
  const latestOnBack = useRef(onBack);
  useEffect(() => {
    latestOnBack.current = onBack;
  });

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const handleBack = latestOnBack.current;
        handleBack?.();
        return handleBack !== undefined;
      });
      return () => subscription.remove();
    }, []),
  );
}
