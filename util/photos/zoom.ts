export const MIN_SCALE = 1;
export const MAX_SCALE = 8;

/** An offset from the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
}

/** The content is scaled about its centre, then translated by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = { scale: MIN_SCALE, x: 0, y: 0 };
const CENTER: Point = { x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Scales by `factor` and moves the content at `from` to `to`, keeping the viewport covered. */
export function transformZoom(
  zoom: Zoom,
  viewport: Viewport,
  factor: number,
  from = CENTER,
  to = from,
): Zoom {
  const scale = clampValue(zoom.scale * factor, MIN_SCALE, MAX_SCALE);
  function calculateOffset(axis: keyof Point, length: number): number {
    const maxOffset = ((scale - 1) * length) / 2;
    const offset = to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale;
    return clampValue(offset, -maxOffset, maxOffset);
  }
  return {
    scale,
    x: calculateOffset("x", viewport.width),
    y: calculateOffset("y", viewport.height),
  };
}

function measureTouches([first = CENTER, second = first]: Point[]) {
  return {
    midpoint: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    distance: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** Applies one step of a drag (one touch) or a pinch (two touches). */
export function applyTouchMove(
  zoom: Zoom,
  viewport: Viewport,
  previousTouches: Point[],
  touches: Point[],
): Zoom {
  // The midpoint jumps when a finger is added or lifted.
  if (previousTouches.length !== touches.length) return zoom;
  const previous = measureTouches(previousTouches);
  const current = measureTouches(touches);
  const factor = previous.distance > 0 ? current.distance / previous.distance : 1;
  return transformZoom(zoom, viewport, factor, previous.midpoint, current.midpoint);
}
