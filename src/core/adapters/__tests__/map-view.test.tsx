import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';
import {
  getPosition,
  ORIGIN,
} from '../../../../test/factories/location.factory';
import { themes } from '../../../shared/theme';
import type { MapViewProps } from '../../interfaces/map-view.interface';
import {
  convertToMapCoordinate,
  getFittingRegion,
} from '../map/map-region.util';
import { NativeMapView } from '../map/map-view.component';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const DESTINATION = getPosition(1400);
const PANNED_REGION = { latitude: 28.2, longitude: -15.5 };

const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTime(durationMs));

function renderMap(initialProps: Partial<MapViewProps> = {}) {
  jest.useFakeTimers();
  const animateToRegion = jest.fn();
  const handlers = { onPanStart: jest.fn(), onPanEnd: jest.fn() };
  const buildMap = (props: Partial<MapViewProps>) => (
    <NativeMapView
      colorScheme="light"
      visibleCoordinates={[ORIGIN]}
      {...handlers}
      {...props}
    />
  );
  render(buildMap(initialProps), {
    createNodeMock: () => ({ animateToRegion }),
  });
  const map = screen.UNSAFE_getByType(MapView);
  fireEvent(map, 'layout', { nativeEvent: { layout: { height: 600 } } });
  fireEvent(map, 'mapReady');
  advanceTime(100);
  animateToRegion.mockClear();

  function updateMap(props: Partial<MapViewProps>) {
    screen.rerender(buildMap(props));
    advanceTime(100);
  }
  return { ...handlers, map, animateToRegion, updateMap };
}

describe('camera', () => {
  it('starts on the visible coordinates', () => {
    const { map } = renderMap();

    expect(map.props.initialRegion).toMatchObject({
      latitude: ORIGIN.lat,
      longitude: ORIGIN.lng,
    });
  });

  it('moves when the visible coordinates change', () => {
    const { updateMap, animateToRegion } = renderMap();

    updateMap({ visibleCoordinates: [DESTINATION] });

    expect(animateToRegion.mock.lastCall[0].latitude).toBe(DESTINATION.lat);
  });

  it('fits again when the insets change', () => {
    const { updateMap, animateToRegion } = renderMap();

    updateMap({ insets: { top: 100, bottom: 200 } });

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['equal coordinates', { visibleCoordinates: [{ ...ORIGIN }] }],
    ['no coordinates', { visibleCoordinates: null }],
    ['insets that cover the map', { insets: { top: 200, bottom: 400 } }],
  ])('stays still for %s', (_description, props) => {
    const { updateMap, animateToRegion } = renderMap();

    updateMap(props);

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('shows one coordinate at street zoom', () => {
    expect(getFittingRegion([ORIGIN])?.latitudeDelta).toBe(0.004);
  });

  it('takes the short way across the antimeridian', () => {
    const region = getFittingRegion([
      { lat: -16.8, lng: 179.9 },
      { lat: -16.8, lng: -179.7 },
    ]);

    expect(region).toMatchObject({
      longitude: expect.closeTo(-179.9),
      longitudeDelta: expect.closeTo(0.58),
    });
  });

  it('does not extend past a pole', () => {
    const region = getFittingRegion([
      { lat: 0, lng: 0 },
      { lat: 88, lng: 0 },
    ])!;

    expect(region.latitude + region.latitudeDelta / 2).toBe(90);
  });
});

describe('overlays', () => {
  it('draws the travelled route in grey and the rest in blue', () => {
    const route = [ORIGIN, DESTINATION];
    renderMap({ travelledRoute: route, remainingRoute: route });

    const { travelledLine, routeLine } = themes.light.colors;
    expect(
      screen.UNSAFE_getAllByType(Polyline).map(line => line.props.strokeColor),
    ).toEqual([travelledLine, routeLine]);
  });

  it('draws no line for a journey without a route', () => {
    renderMap({ remainingRoute: [] });

    expect(screen.UNSAFE_queryByType(Polyline)).toBeNull();
  });

  it('marks the destination', () => {
    renderMap({ destination: DESTINATION });

    expect(screen.UNSAFE_getByType(Marker).props.coordinate.latitude).toBe(
      DESTINATION.lat,
    );
  });

  it('draws the accuracy circle in the alert colour during an alert', () => {
    renderMap({ position: { ...ORIGIN, accuracyM: 35 }, isAlerting: true });

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      radius: 35,
      fillColor: `${themes.light.colors.danger}33`,
    });
  });

  it('moves the position marker gradually', () => {
    const { updateMap } = renderMap({ position: ORIGIN });

    updateMap({ position: DESTINATION });

    const { latitude } = screen.UNSAFE_getByType(Marker).props.coordinate;
    expect(latitude).toBeGreaterThan(ORIGIN.lat);
    expect(latitude).toBeLessThan(DESTINATION.lat);
  });

  it('ends on a position that arrives during the animation', () => {
    const { updateMap } = renderMap({ position: ORIGIN });

    updateMap({ position: getPosition(50) });
    updateMap({ position: DESTINATION });
    advanceTime(1000);

    expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual(
      convertToMapCoordinate(DESTINATION),
    );
  });

  it('styles both map providers for the dark scheme', () => {
    const { map } = renderMap({ colorScheme: 'dark' });

    expect(map.props.userInterfaceStyle).toBe('dark');
    expect(JSON.stringify(map.props.customMapStyle)).toContain(
      themes.dark.colors.mapLand,
    );
  });
});

describe.each([
  ['android', true],
  ['ios', false],
] as const)('panning on %s', (platform, isGestureReported) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it("reports the start and the end of the user's move", () => {
    const { map, onPanStart, onPanEnd } = renderMap();

    fireEvent(map, 'touchStart');
    fireEvent(map, 'regionChangeStart', {}, { isGesture: isGestureReported });
    fireEvent(map, 'regionChangeComplete', PANNED_REGION);

    expect(onPanStart).toHaveBeenCalled();
    expect(onPanEnd).toHaveBeenCalledWith({ lat: 28.2, lng: -15.5 });
  });

  it("does not report the app's own move after a tap", () => {
    const { map, updateMap, onPanStart, onPanEnd } = renderMap();
    fireEvent(map, 'touchStart');

    updateMap({ visibleCoordinates: [DESTINATION] });
    fireEvent(map, 'regionChangeStart', {}, { isGesture: false });
    fireEvent(map, 'regionChangeComplete', PANNED_REGION);

    expect(onPanStart).not.toHaveBeenCalled();
    expect(onPanEnd).not.toHaveBeenCalled();
  });
});
