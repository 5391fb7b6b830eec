import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device';
import type { PickedDocument } from '@/device/documents';
import { useUploadImportFileMutation } from '@/services/uploads';

import { useErrorText } from '../useErrorText';
import { useWrite } from '../useWrite';

export const MAX_IMPORT_MEGABYTES = 50;

interface ImportUpload {
  /** Lets the editor choose a file, starts its dry run and opens the report. */
  pickAndUpload: () => Promise<void>;
  /** The sent share of the file, from 0 to 1, while it uploads. */
  progress: number | undefined;
  /** Stays until the next attempt, because it tells what to correct in the file. */
  errorText: string | undefined;
}

export function useImportUpload(): ImportUpload {
  const { t } = useTranslation();
  const { documents } = useDevice();
  const navigation = useNavigation();
  const runWrite = useWrite();
  const getErrorText = useErrorText();
  const [uploadImportFile, { isLoading }] = useUploadImportFileMutation();
  const [progress, setProgress] = useState(0);
  const [errorText, setErrorText] = useState<string>();

  async function uploadDocument(file: PickedDocument): Promise<void> {
    if ((file.byteCount ?? 0) > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
      setErrorText(t('editorDirectory.imports.tooLarge', { max: MAX_IMPORT_MEGABYTES }));
      return;
    }
    setProgress(0);
    const result = await runWrite(
      () => uploadImportFile({ file, dryRun: true, onProgress: setProgress }).unwrap(),
      {
        showError(error) {
          setErrorText(getErrorText(error).text);
          return true;
        },
      },
    );
    if (result.ok && navigation.isFocused()) router.push(`/editor/import/${result.data.id}`);
  }

  async function pickAndUpload(): Promise<void> {
    setErrorText(undefined);
    const file = await documents
      .pickSpreadsheet()
      .catch(() => setErrorText(t('editorDirectory.imports.pickFailed')));
    if (file) await uploadDocument(file);
  }

  return { pickAndUpload, progress: isLoading ? progress : undefined, errorText };
}
