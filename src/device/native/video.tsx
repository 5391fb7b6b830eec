import type { VideoAdapter } from '../video';

export const video: VideoAdapter = {};
