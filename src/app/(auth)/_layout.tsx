import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { STACK_SCREEN_OPTIONS } from '@/components/layout/StackHeader';
import { useSignIn } from '@/hooks/useSignIn';

export default function AuthLayout(): ReactNode {
  const { handleSignInClosed } = useSignIn();
  useEffect(() => handleSignInClosed, [handleSignInClosed]);
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
