import {
  type DOMAttributes,
  type MouseEvent,
  type PointerEvent,
  useEffect,
  useRef,
} from 'react';

import type { Vector } from './mercator';
import type { ViewportUpdater } from './useViewport';
import { moveViewport } from './viewport';

const LONG_PRESS_DURATION_MS = 500;
const DRAG_THRESHOLD_PX = 5;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

function getPixel(event: MouseEvent): Vector {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function getPixelDistance(first: Vector, second: Vector): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/**
 * Returns DOM event handlers that call `updateViewport` to pan on a drag, and to zoom on a wheel
 * event, double click or pinch.
 */
export function useMapGestures(
  updateViewport: ViewportUpdater,
  onLongPress: (pixel: Vector) => void,
): DOMAttributes<HTMLElement> {
  const pixelsByPointerId = useRef(new Map<number, Vector>());
  const longPressTimer = useRef<number>(undefined);
  const cancelLongPress = (): void =>
    window.clearTimeout(longPressTimer.current);
  useEffect(() => cancelLongPress, []);

  function zoomAt(pixel: Vector, zoomFactor: number): void {
    updateViewport((viewport) =>
      moveViewport(viewport, pixel, pixel, zoomFactor),
    );
  }

  function startPress(event: PointerEvent): void {
    const pixel = getPixel(event);
    pixelsByPointerId.current.set(event.pointerId, pixel);
    cancelLongPress();
    if (pixelsByPointerId.current.size > 1) return;
    longPressTimer.current = window.setTimeout(
      () => onLongPress(pixel),
      LONG_PRESS_DURATION_MS,
    );
  }

  function dragPointer(event: PointerEvent): void {
    const start = pixelsByPointerId.current.get(event.pointerId);
    if (!start) return;
    const end = getPixel(event);
    const isDragging = event.currentTarget.hasPointerCapture(event.pointerId);
    if (!isDragging && getPixelDistance(start, end) < DRAG_THRESHOLD_PX) return;

    cancelLongPress();
    // `setPointerCapture` is deferred to the first move, so that markers and lines still receive clicks.
    event.currentTarget.setPointerCapture(event.pointerId);
    pixelsByPointerId.current.set(event.pointerId, end);
    const pivot = [...pixelsByPointerId.current.values()].find(
      (pixel) => pixel !== end,
    );
    if (pivot)
      zoomAt(
        pivot,
        getPixelDistance(pivot, end) / getPixelDistance(pivot, start),
      );
    else updateViewport((viewport) => moveViewport(viewport, start, end, 1));
  }

  function endPress(event: PointerEvent): void {
    pixelsByPointerId.current.delete(event.pointerId);
    cancelLongPress();
  }

  return {
    onPointerDown: startPress,
    onPointerMove: dragPointer,
    onPointerUp: endPress,
    onPointerCancel: endPress,
    onPointerLeave: endPress,
    onDoubleClick: (event) => zoomAt(getPixel(event), 2),
    onWheel: (event) =>
      zoomAt(
        getPixel(event),
        2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL),
      ),
  };
}
