import type { LocationAdapter } from '../location';

export const location: LocationAdapter = {};
