import { useDevice } from '@/device';
import { useUploadCoverFileMutation } from '@/services/uploads';

import { useWrite } from '../useWrite';

export interface CoverUpload {
  isUploading: boolean;
  pickCover: () => Promise<void>;
  removeCover: () => void;
}

/** Uploads a cover as soon as it is picked, so that the form and its draft hold only a URL. */
export function useCoverUpload(onChange: (url: string | null) => void): CoverUpload {
  const { mediaPicker } = useDevice();
  const runWrite = useWrite();
  const [uploadCover, { isLoading }] = useUploadCoverFileMutation();

  async function pickAndUpload(): Promise<void> {
    const pick = await mediaPicker.pickMedia('photoLibrary');
    if (pick.status !== 'picked') return;
    const cover = await uploadCover({ file: pick.media }).unwrap();
    onChange(cover.url);
  }

  return {
    isUploading: isLoading,
    pickCover: async () => void (await runWrite(pickAndUpload)),
    removeCover: () => onChange(null),
  };
}
