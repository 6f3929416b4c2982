import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createTheme, ThemeContext } from '../theme/theme';
import { mapService } from './mapService';

const mockFitToCoordinates = jest.fn();
const mockRenderMarker = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: { android: true, ios: false } } } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFitToCoordinates }));
    return <View testID="map" {...props} />;
  }
  function Marker(props) {
    mockRenderMarker(props.identifier);
    return <View testID="marker" {...props} />;
  }
  function Circle(props) {
    return <View testID="circle" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker, Circle, PROVIDER_GOOGLE: 'google' };
});

const LIGHT_THEME = createTheme(false, 'en');
const DARK_THEME = createTheme(true, 'en');
const BOUNDS = { southWest: { lat: 43, lng: 76 }, northEast: { lat: 44, lng: 78 } };
const PIN = { id: 'hall', label: 'Hall', lat: 43.2, lng: 76.9, tone: 'accent', text: '1/3', radiusM: 150 };
const POINT_EVENT = { nativeEvent: { coordinate: { latitude: 43.5, longitude: 76.5 } } };

function buildMap({ isDark = false, ...props } = {}) {
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <mapService.MapView bounds={BOUNDS} pins={[PIN]} ownPosition={null} {...props} />
    </ThemeContext>
  );
}

async function renderReadyMap(props?) {
  render(buildMap(props));
  await act(async () => fireEvent(screen.getByTestId('map'), 'mapReady'));
}

function updateMap(props) {
  return screen.rerenderAsync(buildMap(props));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.clearAllTimers());

test("is unavailable when only the other platform's key is set", () => {
  expect(mapService.isAvailable).toBe(false);
});

describe('drawing', () => {
  test('uses Google as the provider', async () => {
    await renderReadyMap();

    expect(screen.getByTestId('map')).toHaveProp('provider', 'google');
  });

  test.each([
    [false, '#EDE9E3'],
    [true, '#1A1715'],
  ])('styles the land for isDark=%s', async (isDark, color) => {
    await renderReadyMap({ isDark });

    expect(screen.getByTestId('map').props.customMapStyle).toContainEqual({
      elementType: 'geometry',
      stylers: [{ color }],
    });
  });

  test("draws a pin's circle in meters", async () => {
    await renderReadyMap();

    expect(screen.getByTestId('circle').props).toMatchObject({
      center: { latitude: 43.2, longitude: 76.9 },
      radius: 150,
    });
  });

  test('draws only the accuracy circle when no pin has a radius', async () => {
    const ownPosition = { lat: 43.3, lng: 76.8, accuracy: 12, mocked: false };

    await renderReadyMap({ pins: [{ ...PIN, radiusM: undefined }], ownPosition });

    expect(screen.getByTestId('circle').props).toMatchObject({
      center: { latitude: 43.3, longitude: 76.8 },
      radius: 12,
    });
  });

  test('remounts a resized circle and every circle after it', async () => {
    const secondPin = { ...PIN, id: 'bar' };
    await renderReadyMap({ pins: [PIN, secondPin] });
    const previousCircles = screen.getAllByTestId('circle');

    await updateMap({ pins: [{ ...PIN, radiusM: 300 }, secondPin] });

    expect(screen.getAllByTestId('circle').map((circle) => previousCircles.includes(circle))).toEqual([false, false]);
  });

  test('stops tracking view changes once a marker is drawn', async () => {
    await renderReadyMap();

    act(() => jest.advanceTimersByTime(500));

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
  });

  test("tracks view changes again when a marker's text changes", async () => {
    await renderReadyMap();
    act(() => jest.advanceTimersByTime(500));

    await updateMap({ pins: [{ ...PIN, text: '2/3' }] });

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);
  });

  test('re-renders one marker when one of 200 pins changes', async () => {
    const pins = Array.from({ length: 200 }, (_, index) => ({ ...PIN, id: `site-${index}` }));
    await renderReadyMap({ pins });
    mockRenderMarker.mockClear();

    await updateMap({ pins: pins.map((pin) => ({ ...pin, text: pin.id === 'site-7' ? '2/3' : pin.text })) });

    expect(mockRenderMarker.mock.calls).toEqual([['site-7']]);
  });
});

describe('events', () => {
  test.each(['press', 'poiClick'])('reports %s as a tap on the map', async (eventName) => {
    const onPress = jest.fn();
    await renderReadyMap({ onPress });

    fireEvent(screen.getByTestId('map'), eventName, POINT_EVENT);

    expect(onPress.mock.calls).toEqual([[{ lat: 43.5, lng: 76.5 }]]);
  });

  test('ignores the map press that iOS sends for a marker', async () => {
    const onPress = jest.fn();
    await renderReadyMap({ onPress });

    fireEvent.press(screen.getByTestId('map'), { nativeEvent: { ...POINT_EVENT.nativeEvent, action: 'marker-press' } });

    expect(onPress).not.toHaveBeenCalled();
  });

  test("reports a pressed pin's id", async () => {
    const onPinPress = jest.fn();
    await renderReadyMap({ onPinPress });

    fireEvent.press(screen.getByTestId('marker'));

    expect(onPinPress.mock.calls).toEqual([['hall']]);
  });

  test.each([
    [undefined, false],
    [jest.fn(), true],
  ])('makes pins draggable only with onPinDrag (%#)', async (onPinDrag, expected) => {
    await renderReadyMap({ onPinDrag });

    expect(screen.getByTestId('marker')).toHaveProp('draggable', expected);
  });

  test('reports where a pin is dropped', async () => {
    const onPinDrag = jest.fn();
    await renderReadyMap({ onPinDrag });

    fireEvent(screen.getByTestId('marker'), 'dragEnd', POINT_EVENT);

    expect(onPinDrag.mock.calls).toEqual([[{ lat: 43.5, lng: 76.5 }]]);
  });
});

describe('camera', () => {
  test('sets no padding before the map is ready', () => {
    render(buildMap({ insets: { top: 80, bottom: 300 } }));

    expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();
  });

  test('pads the ready map by its insets', async () => {
    await renderReadyMap({ insets: { top: 80, bottom: 300 } });

    expect(screen.getByTestId('map')).toHaveProp('mapPadding', { top: 80, bottom: 300, left: 0, right: 0 });
  });

  test('fits the bounds once the map is ready', async () => {
    await renderReadyMap();

    expect(mockFitToCoordinates.mock.calls.map(([corners]) => corners)).toEqual([
      [
        { latitude: 43, longitude: 76 },
        { latitude: 44, longitude: 78 },
      ],
    ]);
  });

  test.each([
    ['refits for new insets', false, { insets: { top: 80, bottom: 200 } }, 2],
    ['stays for new insets after a gesture', true, { insets: { top: 80, bottom: 200 } }, 1],
    ['refits for new bounds after a gesture', true, { bounds: { ...BOUNDS } }, 2],
  ])('%s', async (_description, isGesture, props, expectedFitCount) => {
    await renderReadyMap();
    fireEvent(screen.getByTestId('map'), 'regionChangeStart', {}, { isGesture });

    await updateMap(props);

    expect(mockFitToCoordinates).toHaveBeenCalledTimes(expectedFitCount);
  });
});
