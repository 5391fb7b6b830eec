import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { OwnMedia } from '@/services/generated';

import { MediaRow } from '../MediaRow';
import { MediaStatusBadge } from '../MediaStatusBadge';

export function OwnMediaRow({
  item,
  onDelete,
}: {
  item: OwnMedia;
  onDelete: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { id, rejectReason, isConverting } = item;
  const note = rejectReason
    ? t('media.rejectReason', { reason: rejectReason })
    : isConverting && t('media.converting');
  return (
    <MediaRow
      item={item}
      badge={<MediaStatusBadge status={item.status} />}
      onPress={() => router.push({ pathname: '/media/viewer', params: { id, list: 'own' } })}
      onDelete={onDelete}
    >
      {note && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </MediaRow>
  );
}
