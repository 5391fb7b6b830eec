import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_SCREEN_OPTIONS } from '@/components/layout/StackHeader';
import { ErrorMessage } from '@/components/states/ErrorMessage';
import { SignedInOnly } from '@/components/states/SignedInOnly';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

export default function EditorLayout(): ReactNode {
  const isEditor = useAppSelector(selectUser)?.role === 'editor';
  return (
    <SignedInOnly>
      {isEditor ? (
        <Stack screenOptions={STACK_SCREEN_OPTIONS} />
      ) : (
        <ErrorMessage error={{ status: 404 }} />
      )}
    </SignedInOnly>
  );
}
