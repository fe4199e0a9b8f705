import { act, renderHook } from '@testing-library/react-native';

import { useLiveCamera } from './useLiveCamera';

const STATIONARY_VIEW = {
  position: { lat: 51.45, lon: -2.58 },
  headingDeg: 90,
  speedMps: 0,
};

it('returns a new camera object from recenter while the car is stationary', () => {
  const { result } = renderHook(() => useLiveCamera(STATIONARY_VIEW));
  act(() => result.current.handleGesture());
  const pannedCamera = result.current.camera;

  act(() => result.current.recenter());

  expect(result.current.camera).toEqual(pannedCamera);
  expect(result.current.camera).not.toBe(pannedCamera);
});
