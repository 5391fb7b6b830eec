import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device';
import type { MediaPickResult, MediaSource, PickedMedia } from '@/device/mediaPicker';
import { findExceededLimit } from '@/utils/mediaLimits';

export interface MediaPickerState {
  media: PickedMedia | null;
  /** Why the last pick gave no file. The earlier `media` stays. */
  problem: { text: string; isPermissionDenied?: boolean } | null;
  isPicking: boolean;
  pickMedia: (source: MediaSource) => void;
}

/** Holds the file chosen for an upload, once it has passed the limits. */
export function useMediaPicker(): MediaPickerState {
  const { t } = useTranslation();
  const { mediaPicker } = useDevice();
  const [media, setMedia] = useState<PickedMedia | null>(null);
  const [problem, setProblem] = useState<MediaPickerState['problem']>(null);
  const [isPicking, setIsPicking] = useState(false);

  const applyPick = useCallback(
    async (pick: Promise<MediaPickResult>) => {
      const result = await pick.catch(() => null);
      if (!result) return setProblem({ text: t('media.upload.unreadable') });
      if (result.status === 'cancelled') return;
      if (result.status === 'denied') {
        return setProblem({ text: t('media.upload.cameraDenied'), isPermissionDenied: true });
      }
      const limit = findExceededLimit(result.media);
      if (limit) return setProblem({ text: t(`media.limits.${limit.name}`, { max: limit.max }) });
      setMedia(result.media);
    },
    [t],
  );

  useEffect(() => void applyPick(mediaPicker.recoverPendingPick()), [applyPick, mediaPicker]);

  async function pickMedia(source: MediaSource): Promise<void> {
    setProblem(null);
    setIsPicking(true);
    await applyPick(mediaPicker.pickMedia(source));
    setIsPicking(false);
  }

  return { media, problem, isPicking, pickMedia };
}
