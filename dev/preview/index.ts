import '@expo/metro-runtime';

import { TextInput } from 'react-native';

import { registerApp } from '@/registerApp';
import type { AppStore } from '@/store';

import { createFakeDevice, type FakeDevice } from '../device';

import { connectBrowserDocuments } from './browser/documents';
import { connectBrowserLinks } from './browser/links';
import { connectBrowserMedia } from './browser/media';
import { connectBrowserNetwork } from './browser/network';
import { connectBrowserSockets } from './browser/sockets';
import { browserStorage } from './browser/storage';

declare global {
  interface Window {
    /** Set by a browser test before the page loads. */
    previewApiUrl?: string;
    /** Lets a developer or a browser test control the fake device. */
    preview: { device: FakeDevice; store: AppStore };
  }
}

// The bottom sheet's input calls this method, which react-native-web has under its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

const device = createFakeDevice();
connectBrowserDocuments(device);
connectBrowserLinks(device.links);
connectBrowserMedia(device);
connectBrowserNetwork(device.network);
connectBrowserSockets(device);

const store = registerApp({
  device: { ...device, storage: browserStorage, secureStorage: browserStorage },
  apiUrl: window.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000',
});
window.preview = { device, store };
