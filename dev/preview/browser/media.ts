import { createElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MediaPickResult, MediaSource, PickedMedia } from '@/device/mediaPicker';
import type { VideoPlayerProps } from '@/device/video';

import type { FakeDevice } from '../../device';
import type { FakeFiles } from '../../device/files';

import { chooseFile } from './fileInput';

const ACCEPTED_TYPES: Record<MediaSource, string> = {
  library: 'image/*,.heic,video/*',
  photoLibrary: 'image/*,.heic',
  photoCamera: 'image/*',
  videoCamera: 'video/*',
};

/** Resolves to null if the browser cannot decode the video. */
function readDuration(uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? video.duration : null);
    video.onerror = () => resolve(null);
    video.src = uri;
  });
}

async function describeFile(file: File): Promise<PickedMedia> {
  const uri = URL.createObjectURL(file);
  const isVideo = file.type.startsWith('video/');
  return {
    uri,
    name: file.name,
    mimeType: file.type,
    type: isVideo ? 'video' : 'photo',
    byteCount: file.size,
    durationSec: isVideo ? await readDuration(uri) : null,
  };
}

async function pickWithFileInput(source: MediaSource): Promise<MediaPickResult> {
  const file = await chooseFile(ACCEPTED_TYPES[source]);
  return file ? { status: 'picked', media: await describeFile(file) } : { status: 'cancelled' };
}

/** Keeps stored files in the Cache API, so that they survive a reload. */
function connectBrowserFiles(files: FakeFiles): void {
  const restoredCache = caches.open('uploads').then(async (cache) => {
    for (const request of await cache.keys()) {
      const content = await (await cache.match(request))?.blob();
      const name = new URL(request.url).pathname.slice(1);
      if (content) files.storedUris.set(name, URL.createObjectURL(content));
    }
    return cache;
  });
  const { storeFile, listStoredFiles, deleteStoredFile } = files;

  files.storeFile = async (uri, name) => {
    await storeFile(uri, name);
    await (await restoredCache).put(`/${name}`, new Response(await (await fetch(uri)).blob()));
  };
  files.listStoredFiles = () => restoredCache.then(listStoredFiles);
  files.deleteStoredFile = async (name) => {
    await (await restoredCache).delete(`/${name}`);
    await deleteStoredFile(name);
  };
  files.createUploadPart = async ({ uri, name, mimeType }) =>
    new File([await (await fetch(uri)).blob()], name, { type: mimeType });
}

function BrowserPlayer(props: VideoPlayerProps): ReactNode {
  const video = createElement('video', {
    src: props.uri,
    'aria-label': props.accessibilityLabel,
    autoPlay: props.autoPlay,
    onError: props.onError,
    controls: true,
    playsInline: true,
    style: { position: 'absolute', width: '100%', height: '100%' },
  });
  return createElement(View, { style: props.style }, video);
}

export function connectBrowserMedia({ files, mediaPicker, video }: FakeDevice): void {
  connectBrowserFiles(files);
  video.Player = BrowserPlayer;
  const pickFakeMedia = mediaPicker.pickMedia;
  mediaPicker.pickMedia = async (source) => {
    const result = await pickFakeMedia(source);
    return result.status === 'denied' ? result : pickWithFileInput(source);
  };
}
