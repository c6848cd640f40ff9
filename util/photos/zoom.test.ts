import { expect, test } from "vitest";
import { applyTouchMove, INITIAL_ZOOM, MAX_SCALE, transformZoom } from "./zoom";

const VIEWPORT = { width: 400, height: 800 };
const DOUBLE_ZOOM = { scale: 2, x: 0, y: 0 };

const createTouches = (...xOffsets) => xOffsets.map((x) => ({ x, y: 0 }));

test("a pinch keeps the content between the fingers in position", () => {
  const zoom = applyTouchMove(
    INITIAL_ZOOM,
    VIEWPORT,
    createTouches(90, 110),
    createTouches(80, 120),
  );
  expect(zoom).toEqual({ scale: 2, x: -100, y: 0 });
});

test("a drag moves the content with the finger", () => {
  expect(applyTouchMove(DOUBLE_ZOOM, VIEWPORT, createTouches(0), createTouches(30)).x).toBe(30);
});

test("a drag stops at the edge of the content", () => {
  expect(applyTouchMove(DOUBLE_ZOOM, VIEWPORT, createTouches(0), createTouches(999)).x).toBe(200);
});

test("lifting one of two fingers does not move the content", () => {
  const zoom = applyTouchMove(DOUBLE_ZOOM, VIEWPORT, createTouches(0, 100), createTouches(100));
  expect(zoom).toEqual(DOUBLE_ZOOM);
});

test("the scale stays within its limits", () => {
  expect(transformZoom(DOUBLE_ZOOM, VIEWPORT, 100).scale).toBe(MAX_SCALE);
  expect(transformZoom(DOUBLE_ZOOM, VIEWPORT, 0.01).scale).toBe(1);
});
