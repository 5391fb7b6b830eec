import { useCallback, useEffect, useState } from 'react';

import { useDevice } from '@/device';
import type { MediaPickResult, MediaSource, PickedMedia } from '@/device/mediaPicker';
import { type ExceededLimit, findExceededLimit } from '@/utils/mediaLimits';

type PickError = ExceededLimit | { name: 'unreadable' | 'cameraDenied'; max?: undefined };

export interface MediaPickerState {
  media: PickedMedia | null;
  /** Why the last pick gave no file. The earlier `media` stays. */
  error: PickError | null;
  isPicking: boolean;
  pickMedia: (source: MediaSource) => void;
}

/** Holds the file chosen for an upload, once it has passed the limits. */
export function useMediaPicker(): MediaPickerState {
  const { mediaPicker } = useDevice();
  const [media, setMedia] = useState<PickedMedia | null>(null);
  const [error, setError] = useState<PickError | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  const applyPick = useCallback(async (pick: Promise<MediaPickResult>) => {
    const result = await pick.catch(() => null);
    if (!result) return setError({ name: 'unreadable' });
    if (result.status === 'cancelled') return;
    if (result.status === 'denied') return setError({ name: 'cameraDenied' });
    const exceededLimit = findExceededLimit(result.media);
    if (exceededLimit) setError(exceededLimit);
    else setMedia(result.media);
  }, []);

  useEffect(() => void applyPick(mediaPicker.recoverPendingPick()), [applyPick, mediaPicker]);

  async function pickMedia(source: MediaSource): Promise<void> {
    setError(null);
    setIsPicking(true);
    await applyPick(mediaPicker.pickMedia(source));
    setIsPicking(false);
  }

  return { media, error, isPicking, pickMedia };
}
