import type { FilesAdapter } from '../files';

export const files: FilesAdapter = {};
