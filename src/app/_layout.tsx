import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/layout/ToastHost';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { useBackgroundTasks } from '@/hooks/background';
import { useTheme } from '@/hooks/useTheme';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { SignInProvider } from '@/providers/SignInProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';

export { CrashScreen as ErrorBoundary } from '@/components/layout/CrashScreen';

// A screen opened by a link or a push gets the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  useEffect(() => void hideAsync(), []);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <LanguageProvider>
          <ThemeProvider>
            <SignInProvider>
              <SheetProvider>
                <RootNavigator />
              </SheetProvider>
              <BackgroundTasks />
              <ToastHost />
            </SignInProvider>
          </ThemeProvider>
        </LanguageProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootNavigator(): ReactNode {
  const { isDark } = useTheme();
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(stacks)" />
        <Stack.Screen name="(auth)" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </>
  );
}

/** A component of its own, so that the tasks' state changes re-render no screen. */
function BackgroundTasks(): ReactNode {
  useBackgroundTasks();
  return null;
}
