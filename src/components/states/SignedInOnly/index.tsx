import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignIn } from '@/hooks/useSignIn';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

import { StateMessage } from '../StateMessage';

/** Offers a guest the sign-in in place of `children`, for a private screen opened by a link. */
export function SignedInOnly({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { requireSignIn } = useSignIn();
  const user = useAppSelector(selectUser);
  if (user) return children;
  return (
    <StateMessage
      icon="person-circle-outline"
      title={t('common.signInRequired.title')}
      text={t('common.signInRequired.text')}
      actions={[{ label: t('common.signIn'), variant: 'primary', onPress: requireSignIn }]}
    />
  );
}
