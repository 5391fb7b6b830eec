import { act, render, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, Text } from 'react-native';

import { map } from './map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'GoogleMapView',
  Marker: 'GoogleMarker',
  PROVIDER_GOOGLE: 'google',
}));

const REGION = { lat: 51.1, lng: 71.4, latDelta: 0.1, lngDelta: 0.2 };
const COORDINATE = { latitude: 51.2, longitude: 71.5 };

beforeEach(() => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false));
afterEach(() => jest.useRealTimers());

function buildMarker(text) {
  return (
    <map.Marker position={REGION} label="Шипа">
      <Text>{text}</Text>
    </map.Marker>
  );
}

function renderMarker(text) {
  jest.useFakeTimers();
  const redraw = jest.fn();
  render(buildMarker(text), { createNodeMock: () => ({ redraw }) });
  return redraw;
}

test('a press on a marker is not also a press on the map', async () => {
  const onPress = jest.fn();
  await renderAsync(<map.MapView initialRegion={REGION} isDark={false} onPress={onPress} />);

  screen.root.props.onPress({ nativeEvent: { action: 'marker-press', coordinate: COORDINATE } });
  screen.root.props.onPress({ nativeEvent: { coordinate: COORDINATE } });

  expect(onPress.mock.calls).toEqual([[{ lat: 51.2, lng: 71.5 }]]);
});

test('a region survives the conversion to the library and back', async () => {
  const onRegionChange = jest.fn();
  await renderAsync(<map.MapView initialRegion={REGION} isDark onRegionChange={onRegionChange} />);

  screen.root.props.onRegionChangeComplete(screen.root.props.initialRegion);

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

test('the padding is set only after the map is ready', async () => {
  await renderAsync(<map.MapView initialRegion={REGION} isDark bottomInset={20} />);
  expect(screen.root.props.mapPadding).toBeUndefined();

  act(() => screen.root.props.onMapReady());

  expect(screen.root.props.mapPadding.bottom).toBe(20);
});

test('new content of a marker is redrawn explicitly on Android only', () => {
  const redraw = renderMarker('469,90');

  screen.rerender(buildMarker('470,10'));
  act(() => jest.runAllTimers());

  expect(redraw).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a marker with equal content is not redrawn', () => {
  const redraw = renderMarker('1');
  act(() => jest.runAllTimers());
  redraw.mockClear();

  screen.rerender(buildMarker('1'));
  act(() => jest.runAllTimers());

  expect(redraw).not.toHaveBeenCalled();
});

test('a marker is tracked only until its new content is drawn', () => {
  renderMarker('1');
  act(() => jest.runAllTimers());
  expect(screen.root.props.tracksViewChanges).toBe(false);

  screen.rerender(buildMarker('2'));

  expect(screen.root.props.tracksViewChanges).toBe(true);
});

test.each([
  [true, 'Шипа'],
  [false, undefined],
])('with a screen reader %s, the title of a marker is %s', async (isEnabled, expectedTitle) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isEnabled);

  await renderAsync(
    <map.MapView initialRegion={REGION} isDark>
      {buildMarker('1')}
    </map.MapView>,
  );

  expect(screen.root.findByType('GoogleMarker').props.title).toBe(expectedTitle);
});
