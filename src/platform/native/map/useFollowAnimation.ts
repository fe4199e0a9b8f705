import { useEffect, useEffectEvent, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getDistanceM, getTurnDeg, interpolatePoint } from '@scoring';

import {
  FOLLOW_TRANSITION_MS,
  type FollowCamera,
  type MapCamera,
} from '../../map';

/**
 * `MIN_FRAME_INTERVAL_MS` limits the animation to about 30 frames per second, to reduce battery
 * use.
 */
const MIN_FRAME_INTERVAL_MS = 30;

function interpolateCamera(
  from: FollowCamera,
  to: FollowCamera,
  fraction: number,
): FollowCamera {
  const turnDeg = getTurnDeg(from.headingDeg, to.headingDeg);
  return {
    kind: 'follow',
    center: interpolatePoint(from.center, to.center, fraction),
    spanM: from.spanM + (to.spanM - from.spanM) * fraction,
    headingDeg: (from.headingDeg + turnDeg * fraction + 360) % 360,
  };
}

/**
 * Calls `onFrame` with linearly interpolated cameras while `camera` is a `FollowCamera`.
 * `animateCamera` is unsuitable, because Apple Maps ignores its duration and Google Maps eases each
 * call.
 */
export function useFollowAnimation(
  camera: MapCamera | null,
  onFrame: (frame: FollowCamera) => void,
): void {
  const isMotionReduced = useReducedMotion();
  const lastFrameRef = useRef<FollowCamera>(null);
  const emitFrame = useEffectEvent((frame: FollowCamera) => {
    lastFrameRef.current = frame;
    onFrame(frame);
  });

  useEffect(() => {
    if (camera?.kind !== 'follow') {
      lastFrameRef.current = null;
      return;
    }
    const from = lastFrameRef.current;
    if (
      !from ||
      isMotionReduced ||
      getDistanceM(from.center, camera.center) > camera.spanM
    ) {
      return emitFrame(camera);
    }
    const startTime = Date.now();
    let frameTime = 0;
    const renderFrame = (): void => {
      const now = Date.now();
      const fraction = (now - startTime) / FOLLOW_TRANSITION_MS;
      if (fraction >= 1) return emitFrame(camera);
      if (now - frameTime >= MIN_FRAME_INTERVAL_MS) {
        frameTime = now;
        emitFrame(interpolateCamera(from, camera, fraction));
      }
      requestId = requestAnimationFrame(renderFrame);
    };
    let requestId = requestAnimationFrame(renderFrame);
    return () => cancelAnimationFrame(requestId);
  }, [camera, isMotionReduced]);
}
