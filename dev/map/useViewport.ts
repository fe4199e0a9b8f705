import { type RefObject, useLayoutEffect, useMemo, useState } from 'react';

import type { FollowCamera, MapCamera, MapPadding } from '@/platform/map';
import { useFollowAnimation } from '@/platform/native/map/useFollowAnimation';

import { frameCamera, type Size, type Viewport } from './viewport';

export type ViewportUpdater = (
  update: (viewport: Viewport) => Viewport,
) => void;

function useElementSize(
  elementRef: RefObject<HTMLElement | null>,
): Size | null {
  const [size, setSize] = useState<Size | null>(null);

  useLayoutEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => {
      const { width, height } = contentRect;
      // `width` and `height` are 0 in a hidden tab; skipping `setSize` preserves its viewport.
      if (width > 0 && height > 0) setSize({ width, height });
    });
    if (elementRef.current) observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);

  return size;
}

/** Derives the viewport from `camera`; a gesture overrides it until `camera` changes. */
export function useViewport(
  elementRef: RefObject<HTMLElement | null>,
  camera: MapCamera,
  { top, right, bottom, left }: MapPadding,
): [Viewport | null, ViewportUpdater] {
  const size = useElementSize(elementRef);
  const [moved, setMoved] = useState<{
    camera: MapCamera;
    viewport: Viewport;
  } | null>(null);

  const [followFrame, setFollowFrame] = useState<FollowCamera | null>(null);
  useFollowAnimation(camera, setFollowFrame);
  const framedCamera =
    camera.kind === 'follow' ? (followFrame ?? camera) : camera;

  const viewport = useMemo(() => {
    if (!size) return null;
    if (moved?.camera === camera) return { ...moved.viewport, ...size };
    return frameCamera(framedCamera, size, { top, right, bottom, left });
  }, [camera, framedCamera, moved, size, top, right, bottom, left]);

  const updateViewport: ViewportUpdater = (update) => {
    if (!viewport) return;
    setMoved((previous) => ({
      camera,
      viewport: update(
        previous?.camera === camera ? previous.viewport : viewport,
      ),
    }));
  };

  return [viewport, updateViewport];
}
