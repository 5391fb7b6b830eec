export type VideoAdapter = object;
