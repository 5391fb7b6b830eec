import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_SCREEN_OPTIONS } from '@/components/layout/StackHeader';

// These draw their own controls over a cover or a picture; the editor area has its own stack.
const ROUTES_WITHOUT_HEADER = [
  'news/[id]',
  'events/[id]',
  'organizations/[id]',
  'media/viewer',
  'editor',
];

export default function StacksLayout(): ReactNode {
  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      {ROUTES_WITHOUT_HEADER.map((name) => (
        <Stack.Screen key={name} name={name} options={{ headerShown: false }} />
      ))}
    </Stack>
  );
}
