import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';

import { MapView } from '../../../src/services/views/MapView';
import { TilelessMapView } from '../../../src/services/views/TilelessMapView';
import { describePlatform } from '../../support/describePlatform';

const mockNativeMap = { animateToRegion: jest.fn(), takeSnapshot: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  function MockMapView({ ref, children }) {
    useImperativeHandle(ref, () => mockNativeMap);
    return children;
  }
  return { __esModule: true, default: MockMapView, Marker: ({ children }) => children };
});

const POSITION = { latitude: 38.7, longitude: -9.1 };
const REGION = { ...POSITION, latitudeDelta: 0.1, longitudeDelta: 0.1 };
const SNAPSHOT_OPTIONS = { region: REGION, width: 600, height: 300 };
const MARKER = { id: 'bar', ...POSITION, element: <Text>Pin</Text>, accessibilityLabel: 'Bar' };

const getMapProps = () => screen.UNSAFE_getByType(NativeMapView).props;
const getMarkerProps = () => screen.UNSAFE_getByType(Marker).props;
const reportMapReady = () => act(() => getMapProps().onMapReady());

function renderMap(props) {
  const ref = createRef();
  render(<MapView ref={ref} initialRegion={REGION} markers={[MARKER]} {...props} />);
  return ref;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockNativeMap.animateToRegion.mockReset();
  mockNativeMap.takeSnapshot.mockReset().mockResolvedValue('AAEA');
});

test('reports the position of a long press', () => {
  const onLongPress = jest.fn();
  renderMap({ onLongPress });

  getMapProps().onLongPress({ nativeEvent: { coordinate: POSITION } });

  expect(onLongPress).toHaveBeenCalledWith(POSITION);
});

test("reports a dragged marker's new position", () => {
  const onMarkerDragEnd = jest.fn();
  renderMap({ onMarkerDragEnd });

  getMarkerProps().onDragEnd({ nativeEvent: { coordinate: POSITION } });

  expect(onMarkerDragEnd).toHaveBeenCalledWith('bar', POSITION);
});

test('does not report a marker press as a map press too', () => {
  const handlers = { onMarkerPress: jest.fn(), onPress: jest.fn() };
  renderMap(handlers);

  getMarkerProps().onPress();
  getMapProps().onPress();

  expect(handlers.onMarkerPress).toHaveBeenCalledWith('bar');
  expect(handlers.onPress).not.toHaveBeenCalled();
});

test('reports a later map press', () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  getMarkerProps().onPress();

  act(() => jest.advanceTimersByTime(1000));
  getMapProps().onPress();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('defers a camera move until the map is ready', () => {
  renderMap().current.animateToRegion(REGION);
  expect(mockNativeMap.animateToRegion).not.toHaveBeenCalled();

  reportMapReady();

  expect(mockNativeMap.animateToRegion).toHaveBeenCalledWith(REGION, expect.any(Number));
});

test('limits a region that is larger than the world', () => {
  const ref = renderMap();
  reportMapReady();

  ref.current.animateToRegion({ ...POSITION, latitudeDelta: 250, longitudeDelta: 500 });

  const [region] = mockNativeMap.animateToRegion.mock.lastCall;
  expect(region).toEqual({ ...POSITION, latitudeDelta: 170, longitudeDelta: 359 });
});

test('does not report holding a marker as a long press on the map', () => {
  const onLongPress = jest.fn();
  renderMap({ onLongPress });

  fireEvent(screen.getByLabelText('Bar'), 'touchStart');
  act(() => jest.advanceTimersByTime(500));
  getMapProps().onLongPress({ nativeEvent: { coordinate: POSITION } });

  expect(onLongPress).not.toHaveBeenCalled();
});

test('keeps mounted markers in their order when the list is reordered', () => {
  const otherMarker = { ...MARKER, id: 'cafe', accessibilityLabel: 'Cafe' };
  renderMap({ markers: [MARKER, otherMarker] });

  screen.rerender(<MapView markers={[otherMarker, MARKER]} />);

  const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Bar', 'Cafe']);
});

test('presents a still map as one image that takes no touches', () => {
  renderMap({ interactive: false, accessibilityLabel: 'Map of Bar' });

  expect(screen.getByRole('image', { name: 'Map of Bar' })).toHaveProp('pointerEvents', 'none');
});

test('lets the user drag a marker on a map that does not scroll', () => {
  const markers = [{ ...MARKER, draggable: true }];
  renderMap({ interactive: false, accessibilityLabel: 'Map of Bar', markers });

  expect(screen.getByLabelText('Map of Bar')).toHaveProp('pointerEvents', 'auto');
});

test('returns a snapshot as a data URI', async () => {
  const snapshot = await renderMap().current.takeSnapshot(SNAPSHOT_OPTIONS);

  expect(snapshot).toBe('data:image/jpeg;base64,AAEA');
});

test('returns no snapshot when the map fails', async () => {
  mockNativeMap.takeSnapshot.mockRejectedValue(new Error('snapshotterError'));

  expect(await renderMap().current.takeSnapshot(SNAPSHOT_OPTIONS)).toBeNull();
});

test('returns no snapshot after the timeout', async () => {
  mockNativeMap.takeSnapshot.mockReturnValue(new Promise(() => {}));

  const snapshot = renderMap().current.takeSnapshot(SNAPSHOT_OPTIONS);
  act(() => jest.runAllTimers());

  expect(await snapshot).toBeNull();
});

test('draws the fallback and has no snapshot without tiles', async () => {
  const ref = createRef();
  render(<TilelessMapView ref={ref} fallback={<Text>No map</Text>} />);

  expect(screen.getByText('No map')).toBeOnTheScreen();
  expect(await ref.current.takeSnapshot(SNAPSHOT_OPTIONS)).toBeNull();
});

describePlatform('ios', () => {
  test('offsets a marker so that its anchor is on the coordinate', () => {
    renderMap();

    fireEvent(screen.getByLabelText('Bar'), 'layout', {
      nativeEvent: { layout: { width: 44, height: 50 } },
    });

    expect(getMarkerProps().centerOffset).toEqual({ x: 0, y: -25 });
  });

  test('renders the snapshot at the requested size', async () => {
    await renderMap().current.takeSnapshot(SNAPSHOT_OPTIONS);

    expect(mockNativeMap.takeSnapshot.mock.lastCall[0]).toMatchObject(SNAPSHOT_OPTIONS);
  });
});

describePlatform('android', () => {
  test('stops redrawing a marker once it is drawn', () => {
    renderMap();

    act(() => jest.runAllTimers());

    expect(getMarkerProps().tracksViewChanges).toBe(false);
  });

  test('redraws a marker when its appearance changes', () => {
    renderMap();
    act(() => jest.runAllTimers());

    screen.rerender(<MapView markers={[{ ...MARKER, appearanceKey: 'selected' }]} />);

    expect(getMarkerProps().tracksViewChanges).toBe(true);
  });

  test('does not stretch the snapshot', async () => {
    await renderMap().current.takeSnapshot(SNAPSHOT_OPTIONS);

    expect(mockNativeMap.takeSnapshot.mock.lastCall[0]).not.toHaveProperty('width');
  });
});
