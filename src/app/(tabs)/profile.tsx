import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollPage } from '@/components/layout/ScrollPage';
import { AccountHeader } from '@/components/profile/AccountHeader';
import { AccountMenu } from '@/components/profile/AccountMenu';
import { ActivityMenu } from '@/components/profile/ActivityMenu';
import { EditorEntry } from '@/components/profile/EditorEntry';
import { GuestHeader } from '@/components/profile/GuestHeader';
import { SettingsMenu } from '@/components/profile/SettingsMenu';
import { CacheBanner } from '@/components/states/CacheBanner';
import { Notice } from '@/components/ui/Notice';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { type Account, api } from '@/services/generated';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

export default function ProfileScreen(): ReactNode {
  const user = useAppSelector(selectUser);
  // The key drops one account's open sheets and typed text when another signs in after a 401.
  if (user) return <AccountProfile key={user.id} user={user} />;
  return (
    <>
      <GuestHeader />
      <ScrollPage>
        <ActivityMenu summary={undefined} />
        <SettingsMenu />
      </ScrollPage>
    </>
  );
}

function AccountProfile({ user }: { user: Account }): ReactNode {
  const { t } = useTranslation();
  const isEditor = user.role === 'editor';
  const summary = useCachedQuery(api.endpoints.getAccountSummary, undefined);
  const editorSummary = useCachedQuery(
    api.endpoints.getEditorSummary,
    isEditor ? undefined : skipToken,
    { persist: false },
  );

  return (
    <>
      <AccountHeader user={user} />
      <ScrollPage onRefresh={() => Promise.all([summary.refresh(), editorSummary.refresh()])}>
        <CacheBanner query={summary} />
        {user.isSuspended && (
          <Notice tone="error" icon="hand-left-outline" text={t('profile.suspended')} />
        )}
        {isEditor && <EditorEntry summary={editorSummary.data} />}
        <ActivityMenu summary={summary.data} />
        <SettingsMenu />
        <AccountMenu email={user.email} />
      </ScrollPage>
    </>
  );
}
