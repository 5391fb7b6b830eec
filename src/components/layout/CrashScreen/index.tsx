import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorMessage } from '@/components/states/ErrorMessage';
import { useStyles } from '@/hooks/useTheme';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { api } from '@/services/generated';
import { useAppDispatch } from '@/store/hooks';
import { offlineCacheCleared } from '@/store/offlineCache';
import { spacing, type Theme } from '@/theme';

/** Replaces the root layout after a rendering error, so it brings its own providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => void hideAsync(), []);
  return (
    <LanguageProvider>
      <ThemeProvider>
        <CrashMessage retry={retry} />
      </ThemeProvider>
    </LanguageProvider>
  );
}

function CrashMessage({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();

  // A damaged cached response would otherwise cause the same error on every start.
  function restartWithoutCache(): void {
    dispatch(offlineCacheCleared());
    dispatch(api.util.resetApiState());
    void retry();
  }

  return (
    <View style={styles.screen}>
      <ErrorMessage error={{ status: 'unknown' }} onRetry={restartWithoutCache} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, padding: spacing.gutter, backgroundColor: colors.background },
  });
}
