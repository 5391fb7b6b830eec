export type MapAdapter = object;
