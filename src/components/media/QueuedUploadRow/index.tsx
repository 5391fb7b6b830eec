import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/device';
import { selectIsOnline } from '@/store/connectivity';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  needsManualRetry,
  type QueuedUpload,
  selectUploadFailure,
  selectUploadProgress,
  uploadRetried,
} from '@/store/uploadQueue';
import { FILE_MISSING_ERROR } from '@/store/uploadQueueThunks';

import { MediaRow } from '../MediaRow';

interface Props {
  upload: QueuedUpload;
  onDelete: () => void;
}

function Note({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

export function QueuedUploadRow({ upload, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const progress = useAppSelector((state) => selectUploadProgress(state, upload.id));
  const failure = useAppSelector((state) => selectUploadFailure(state, upload.id));
  const thumbUrl = upload.type === 'photo' ? files.getStoredFileUri(upload.fileName) : null;
  const rowProps = { item: { ...upload, thumbUrl, thumbId: null }, onDelete };

  if (upload.rejection) {
    const { code, message = t('media.queue.rejectedNote') } = upload.rejection;
    return (
      <MediaRow {...rowProps} badge={<Badge tone="error" label={t('media.queue.rejected')} />}>
        <Note text={code === FILE_MISSING_ERROR.code ? t('media.queue.fileMissing') : message} />
      </MediaRow>
    );
  }
  if (progress !== undefined) {
    const label = t('media.queue.sending', { percent: Math.round(progress * 100) });
    return (
      <MediaRow {...rowProps} badge={<Badge tone="primary" icon="arrow-up" label={label} />}>
        <ProgressBar label={label} progress={progress} />
      </MediaRow>
    );
  }
  if (failure && needsManualRetry(failure)) {
    return (
      <MediaRow
        {...rowProps}
        badge={<Badge tone="error" label={t('media.queue.failed')} />}
        onPress={() => dispatch(uploadRetried(upload.id))}
      >
        {failure.error.message && <Note text={failure.error.message} />}
        <Text variant="caption" weight="semibold" color="primary">
          {t('media.queue.tapToRetry')}
        </Text>
      </MediaRow>
    );
  }
  return (
    <MediaRow {...rowProps} badge={<Badge icon="time-outline" label={t('media.queue.waiting')} />}>
      {!isOnline && <Note text={t('media.queue.waitingForNetwork')} />}
    </MediaRow>
  );
}
