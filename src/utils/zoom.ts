export interface Size {
  width: number;
  height: number;
}

/** A scale about the frame's centre, then a translation in points. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 5;

function clampOffset(offset: number, contentLength: number, frameLength: number): number {
  'worklet';
  const limit = Math.max(0, (contentLength - frameLength) / 2);
  return Math.min(limit, Math.max(-limit, offset));
}

/** Limits the translation so that the picture, fitted into `frame`, leaves no gap at an edge. */
export function clampZoom({ scale, x, y }: Zoom, picture: Size, frame: Size): Zoom {
  'worklet';
  const factor = scale * Math.min(frame.width / picture.width, frame.height / picture.height);
  return {
    scale,
    x: clampOffset(x, picture.width * factor, frame.width),
    y: clampOffset(y, picture.height * factor, frame.height),
  };
}

/** Scales by `factor`, keeping in place the content under `focus`, a point in `frame`. */
export function zoomAtPoint(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  frame: Size,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const ratio = scale / zoom.scale;
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  return { scale, x: focusX - (focusX - zoom.x) * ratio, y: focusY - (focusY - zoom.y) * ratio };
}
