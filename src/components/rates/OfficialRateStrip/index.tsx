import type { ReactNode } from 'react';

export function OfficialRateStrip(): ReactNode {
  return null;
}
