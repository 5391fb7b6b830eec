import { use } from 'react';

import { SignInContext, type SignInFlow } from '@/providers/SignInProvider';

export function useSignIn(): SignInFlow {
  const flow = use(SignInContext);
  if (!flow) throw new Error('useSignIn was called outside SignInProvider.');
  return flow;
}
