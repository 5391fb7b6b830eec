import type { MapAdapter } from '../map';

export const map: MapAdapter = {};
