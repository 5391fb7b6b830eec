export interface Point {
  x: number;
  y: number;
}

export interface ChartFrame {
  width: number;
  height: number;
  /** The margin that keeps the stroke and the cursor inside the frame. */
  inset: number;
}

/** Maps the range of `values` to `start`–`end`. Equal values map to the midpoint. */
function createScale(values: number[], start: number, end: number): (value: number) => number {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return (value) => start + (span === 0 ? 0.5 : (value - minimum) / span) * (end - start);
}

/** Converts `samples` to the coordinates of `frame`, with the highest value at the top. */
export function scaleToFrame(samples: Point[], { width, height, inset }: ChartFrame): Point[] {
  const scaleX = createScale(
    samples.map(({ x }) => x),
    inset,
    width - inset,
  );
  const scaleY = createScale(
    samples.map(({ y }) => y),
    height - inset,
    inset,
  );
  return samples.map(({ x, y }) => ({ x: scaleX(x), y: scaleY(y) }));
}

export function createLinePath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L')}`;
}

/** The region between the line through `points` and the horizontal line at `bottom`. */
export function createAreaPath(points: Point[], bottom: number): string {
  return `${createLinePath(points)}V${bottom}H${points[0]?.x.toFixed(1)}Z`;
}

export function findNearestIndex(points: Point[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
