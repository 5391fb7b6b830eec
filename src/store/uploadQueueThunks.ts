import { nanoid } from '@reduxjs/toolkit';

import { type ApiError, toApiError } from '@/api';
import type { PickedMedia } from '@/device/mediaPicker';
import type { OwnMedia } from '@/services/generated';
import { MEDIA_LIST_ARGS, mediaApi } from '@/services/media';
import { uploadsApi } from '@/services/uploads';

import { selectUser } from './session';
import {
  type QueuedUpload,
  uploadFailed,
  uploadProgressed,
  uploadQueued,
  uploadRemoved,
  uploadStarted,
} from './uploadQueue';

import type { AppThunk } from '.';

export const FILE_MISSING_ERROR: ApiError = { status: 422, code: 'local_file_missing' };

/** Rejects, and queues nothing, if the file cannot be stored. */
export function enqueueUpload(media: PickedMedia, caption: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const userId = selectUser(getState())?.id;
    if (!userId) throw new Error('enqueueUpload requires a signed-in user.');
    const id = nanoid();
    const fileName = id + (/\.\w+$/.exec(media.name)?.[0] ?? '');
    await device.files.storeFile(media.uri, fileName);
    const { mimeType, type, durationSec } = media;
    dispatch(
      uploadQueued({ id, userId, fileName, mimeType, type, caption, durationSec, rejection: null }),
    );
  };
}

export function removeUpload({ id, fileName }: QueuedUpload): AppThunk<Promise<void>> {
  return (dispatch, _getState, { device }) => {
    dispatch(uploadRemoved(id));
    return device.files.deleteStoredFile(fileName);
  };
}

/** Removes the uploads of every account except `userId`; null removes all. */
export function removeUploadsOfOtherUsers(userId: string | null): AppThunk {
  return (dispatch, getState) =>
    getState()
      .uploadQueue.items.filter((item) => item.userId !== userId)
      .forEach((item) => void dispatch(removeUpload(item)));
}

/** Deletes the files left by an app that was terminated between a file change and a queue write. */
export function deleteOrphanedFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { device }) => {
    for (const name of await device.files.listStoredFiles()) {
      const isQueued = getState().uploadQueue.items.some(({ fileName }) => fileName === name);
      if (!isQueued) await device.files.deleteStoredFile(name);
    }
  };
}

function postUpload(upload: QueuedUpload, signal: AbortSignal): AppThunk<Promise<OwnMedia>> {
  return async (dispatch, _getState, { device: { files } }) => {
    const { id, fileName, mimeType, caption } = upload;
    // The phone would report a missing file as a network error.
    if (!(await files.listStoredFiles()).includes(fileName)) throw FILE_MISSING_ERROR;
    if (signal.aborted) throw new Error(`Upload ${id} was aborted before its request.`);

    const request = dispatch(
      uploadsApi.endpoints.uploadMediaFile.initiate(
        {
          file: { uri: files.getStoredFileUri(fileName), name: fileName, mimeType },
          caption,
          idempotencyKey: id,
          onProgress: (progress) => dispatch(uploadProgressed({ id, progress })),
        },
        { track: false },
      ),
    );
    signal.addEventListener('abort', () => request.abort());
    return request.unwrap();
  };
}

/** Shows `item` in the user's list at once, so that its row does not vanish until the refetch. */
function addToOwnMedia(item: OwnMedia): AppThunk {
  return (dispatch) =>
    void dispatch(
      mediaApi.util.updateQueryData('listMyMediaPages', MEDIA_LIST_ARGS, ({ pages }) => {
        const isListed = pages.some((page) => page.items.some(({ id }) => id === item.id));
        if (!isListed) pages[0]?.items.unshift(item);
      }),
    );
}

/** Makes one attempt and records its outcome. Resolves to whether the server accepted the file. */
export function sendUpload(upload: QueuedUpload, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    dispatch(uploadStarted(upload.id));
    try {
      dispatch(addToOwnMedia(await dispatch(postUpload(upload, signal))));
    } catch (thrown) {
      if (!signal.aborted) dispatch(uploadFailed({ id: upload.id, error: toApiError(thrown) }));
      return false;
    }
    await dispatch(removeUpload(upload));
    return true;
  };
}
