import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { NativeMap } from './NativeMap';

const mockFitToCoordinates = jest.fn();
const mockSetCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View: HostView } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      fitToCoordinates: mockFitToCoordinates,
      setCamera: mockSetCamera,
    }));
    return <HostView testID='map' {...props} />;
  }
  function Marker({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ redraw: () => undefined }));
    return <HostView testID='marker' {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker,
    Polyline: HostView,
    Polygon: (props) => <HostView testID='polygon' {...props} />,
  };
});

const CAMERA = {
  kind: 'fit',
  bounds: { south: 51, west: -3, north: 52, east: -2 },
};

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 700 } } };

function renderMap(props = {}) {
  mockFitToCoordinates.mockClear();
  render(<NativeMap accessibilityLabel='Map' camera={CAMERA} {...props} />);
  return screen.getByTestId('map');
}

function renderReadyMap(props = {}) {
  const map = renderMap(props);
  act(() => map.props.onMapReady());
  act(() => map.props.onLayout(LAYOUT_EVENT));
  mockFitToCoordinates.mockClear();
  return map;
}

function increaseBottomPadding() {
  screen.rerender(
    <NativeMap
      accessibilityLabel='Map'
      camera={CAMERA}
      padding={{ top: 0, right: 0, bottom: 300, left: 0 }}
    />,
  );
}

function createMarker(id, overrides = {}) {
  return {
    id,
    position: { lat: 51.5, lon: -2.5 },
    content: <View testID='content' />,
    ...overrides,
  };
}

it('does not call fitToCoordinates before the first layout', () => {
  const map = renderMap();

  act(() => map.props.onMapReady());

  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

it('fits camera.bounds after onMapReady and the first layout', () => {
  const map = renderMap();

  act(() => map.props.onMapReady());
  act(() => map.props.onLayout(LAYOUT_EVENT));

  expect(mockFitToCoordinates).toHaveBeenCalledWith([
    { latitude: 51, longitude: -3 },
    { latitude: 52, longitude: -2 },
  ]);
});

it('fits the camera again when the padding changes', () => {
  renderReadyMap();

  increaseBottomPadding();

  expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
});

it('does not refit on a padding change after a user pan', () => {
  renderReadyMap().props.onTouchMove();

  increaseBottomPadding();

  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

it('fits the camera again when Android re-creates the map', () => {
  const map = renderReadyMap();

  act(() => map.props.onMapReady());

  expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
});

it('passes the rings after the first as the holes of a polygon', () => {
  const rings = [[{ lat: 1, lon: 2 }], [{ lat: 3, lon: 4 }]];

  renderMap({ polygons: [{ id: 'area', rings }] });

  expect(screen.getByTestId('polygon').props).toMatchObject({
    coordinates: [{ latitude: 1, longitude: 2 }],
    holes: [[{ latitude: 3, longitude: 4 }]],
  });
});

describe('with a follow camera', () => {
  const camera = {
    kind: 'follow',
    center: { lat: 60, lon: 0 },
    spanM: 390,
    headingDeg: 350,
  };
  const nextCamera = {
    ...camera,
    center: { lat: 60.001, lon: 0 },
    headingDeg: 30,
  };

  function followNextCamera() {
    screen.rerender(<NativeMap accessibilityLabel='Map' camera={nextCamera} />);
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('converts a follow camera to a native camera at 1 m per point', () => {
    renderReadyMap({ camera });

    expect(mockSetCamera).toHaveBeenLastCalledWith({
      center: { latitude: 60, longitude: 0 },
      heading: 350,
      pitch: 0,
      zoom: expect.closeTo(16.25, 1),
      altitude: expect.closeTo(1306, 0),
    });
  });

  it('interpolates the center, and the heading through north, after 500 ms', () => {
    renderReadyMap({ camera });

    followNextCamera();
    act(() => jest.advanceTimersByTime(500));

    expect(mockSetCamera.mock.lastCall[0]).toMatchObject({
      center: { latitude: expect.closeTo(60.0005, 4) },
      heading: expect.closeTo(10, -0.7),
    });
  });

  it('stops the animation on a user pan', () => {
    const map = renderReadyMap({ camera });
    followNextCamera();
    mockSetCamera.mockClear();

    act(() => map.props.onTouchMove());
    act(() => jest.advanceTimersByTime(500));

    expect(mockSetCamera).not.toHaveBeenCalled();
  });
});

it('converts the visible region to bounds for onBoundsChange', () => {
  const onBoundsChange = jest.fn();
  const map = renderMap({ onBoundsChange });

  map.props.onRegionChangeComplete({
    latitude: 51.5,
    longitude: -2.5,
    latitudeDelta: 1,
    longitudeDelta: 1,
  });

  expect(onBoundsChange).toHaveBeenCalledWith(CAMERA.bounds);
});

it('sets centerOffset.y to -17 for a bottom-anchored marker of height 34', () => {
  renderMap({ markers: [createMarker('pin', { anchor: { x: 0.5, y: 1 } })] });

  fireEvent(screen.getByTestId('content'), 'layout', {
    nativeEvent: { layout: { width: 26, height: 34 } },
  });

  expect(screen.getByTestId('marker').props.centerOffset).toEqual({
    x: 0,
    y: -17,
  });
});

it('renders at most 60 markers', () => {
  renderMap({
    markers: Array.from({ length: 200 }, (_, index) =>
      createMarker(String(index)),
    ),
  });

  expect(screen.getAllByTestId('marker')).toHaveLength(60);
});
