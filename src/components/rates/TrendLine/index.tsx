import { type ReactNode, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme';
import { createAreaPath, createLinePath, type Point } from '@/utils/chart';
import type { Trend } from '@/utils/money';

export const TREND_COLORS = {
  up: 'success',
  down: 'error',
  flat: 'textSecondary',
} as const satisfies Record<Trend, ColorName>;

interface Props {
  points: Point[];
  trend: Trend;
  /** The y coordinate at which the gradient under the line ends. */
  bottom: number;
  strokeWidth: number;
}

/** The content of a chart's `Svg`: a line over a fading fill. */
export function TrendLine({ points, trend, bottom, strokeWidth }: Props): ReactNode {
  const color = useTheme().colors[TREND_COLORS[trend]];
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.24} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={createAreaPath(points, bottom)} fill={`url(#${gradientId})`} />
      <Path
        d={createLinePath(points)}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
