import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { NativeMap } from './NativeMap';

const mockFitToCoordinates = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View: HostView } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      fitToCoordinates: mockFitToCoordinates,
    }));
    return <HostView testID='map' {...props} />;
  }
  function Marker({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ redraw: () => undefined }));
    return <HostView testID='marker' {...props} />;
  }
  return { __esModule: true, default: MapView, Marker, Polyline: HostView };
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

function renderReadyMap() {
  const map = renderMap();
  act(() => map.props.onMapReady());
  act(() => map.props.onLayout(LAYOUT_EVENT));
  mockFitToCoordinates.mockClear();
  return map;
}

function raiseBottomPadding() {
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

it('does not move a map that is ready but has no size yet', () => {
  const map = renderMap();

  act(() => map.props.onMapReady());

  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

it('fits the camera’s bounds once the map is ready and has a size', () => {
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

  raiseBottomPadding();

  expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
});

it('stays where the user moved it when the padding changes', () => {
  renderReadyMap().props.onTouchMove();

  raiseBottomPadding();

  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

it('reports the visible region as bounds', () => {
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

it('raises a pin by half its height for Apple Maps', () => {
  renderMap({ markers: [createMarker('pin', { anchor: { x: 0.5, y: 1 } })] });

  fireEvent(screen.getByTestId('content'), 'layout', {
    nativeEvent: { layout: { width: 26, height: 34 } },
  });

  expect(screen.getByTestId('marker').props.centerOffset).toEqual({
    x: 0,
    y: -17,
  });
});

it('draws at most 60 markers', () => {
  renderMap({
    markers: Array.from({ length: 200 }, (_, index) =>
      createMarker(String(index)),
    ),
  });

  expect(screen.getAllByTestId('marker')).toHaveLength(60);
});
