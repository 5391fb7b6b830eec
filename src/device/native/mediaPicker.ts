import type { MediaPickerAdapter } from '../mediaPicker';

export const mediaPicker: MediaPickerAdapter = {};
