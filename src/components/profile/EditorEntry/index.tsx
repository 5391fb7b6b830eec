import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import type { EditorSummary } from '@/services/generated';
import { countModerationItems } from '@/services/moderation';

export function EditorEntry({ summary }: { summary: EditorSummary | undefined }): ReactNode {
  const { t } = useTranslation();
  const total = summary ? countModerationItems(summary).total : 0;
  return (
    <Card>
      <MenuRow
        icon="shield-checkmark-outline"
        label={t('profile.editor.title')}
        value={total > 0 && <Badge tone="accent" label={t('profile.editor.pending', { total })} />}
        onPress={() => router.navigate('/editor')}
      />
    </Card>
  );
}
