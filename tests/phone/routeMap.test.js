import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { PIN_BOX } from '../../src/components/map/Pin.js';
import { RouteMap } from '../../src/components/map/RouteMap';
import { SvgMap } from '../../src/components/map/SvgMap.js';
import { THEMES } from '../../src/constants/theme.js';
import { fitToCoordinates } from './mocks/react-native-maps.js';

jest.mock('react-native-maps', () => require('./mocks/react-native-maps.js'));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({
  __esModule: true,
  default: () => null,
}));

const HIDDEN = { includeHiddenElements: true };
const SIZE = { width: 360, height: 640 };
const inset = { top: 120, right: 0, bottom: 260, left: 0 };
const routeLine = [
  [49, 2],
  [46, 2],
];
const position = { lat: 48, lon: 2 };
const cafe = { id: 'cafe', name: 'Meadow Café', category: 'food', lat: 47.9, lon: 2.01 };
const park = { id: 'park', name: 'Valley Park', category: 'nature', lat: 47, lon: 2 };

const themed = (element, theme = THEMES.light) => (
  <ThemeProvider theme={theme}>{element}</ThemeProvider>
);
const find = (testID) => screen.queryByTestId(testID, HIDDEN);
const fittedLatitudes = () => fitToCoordinates.mock.lastCall[0].map(({ latitude }) => latitude);

function show(element) {
  render(themed(element));
  fireEvent(screen.getByLabelText('Route'), 'layout', { nativeEvent: { layout: SIZE } });
}

function showTiles(props) {
  show(<RouteMap label="Route" routeLine={routeLine} {...props} />);
  expect(fitToCoordinates).not.toHaveBeenCalled();
  fireEvent(find('tile-map'), 'mapReady');
}

beforeEach(() => {
  fitToCoordinates.mockClear();
  Constants.expoConfig.extra.hasAndroidMapKey = true;
});

test('without a map key, Android draws the schematic map and iOS its own', () => {
  Constants.expoConfig.extra.hasAndroidMapKey = false;
  show(<RouteMap label="Route" routeLine={routeLine} />);
  expect(Boolean(find('tile-map'))).toBe(Platform.OS === 'ios');
  expect(Boolean(find('route-line'))).toBe(Platform.OS === 'android');
});

describe('the tile map', () => {
  test('fits the whole route once it is ready, clear of the cards', () => {
    showTiles({ position, inset });
    expect(Math.min(...fittedLatitudes())).toBeCloseTo(46, 1);
    expect(Math.max(...fittedLatitudes())).toBeCloseTo(49, 1);
    expect(find('tile-map').props.mapPadding).toEqual(inset);
  });

  test('follows the car and the next 30 km', () => {
    showTiles({ position, follow: true });
    expect(Math.min(...fittedLatitudes())).toBeCloseTo(47.73, 1);
    expect(Math.max(...fittedLatitudes())).toBeCloseTo(48, 1);
  });

  test('follows the car and its target, which is named and pinned once', () => {
    showTiles({ position, follow: true, stops: [cafe, park], target: cafe });
    expect(Math.min(...fittedLatitudes())).toBe(cafe.lat);
    expect(screen.getByText(cafe.name, HIDDEN)).toBeTruthy();
    expect(screen.getAllByTestId('pin-stop', HIDDEN)).toHaveLength(1);
  });

  test('is not fitted again for props that are merely new objects', () => {
    showTiles({ position, follow: true });
    screen.rerender(
      themed(<RouteMap label="Route" routeLine={routeLine} position={{ ...position }} follow />),
    );
    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('keeps some room when the cards cover it all', () => {
    showTiles({ target: cafe, inset: { top: 300, bottom: 400 } });
    const { top, bottom } = find('tile-map').props.mapPadding;
    const { edgePadding } = fitToCoordinates.mock.lastCall[1];
    expect(top + bottom + edgePadding.top + edgePadding.bottom).toBeLessThan(SIZE.height);
  });

  test('is not fitted to nothing', () => {
    showTiles({ routeLine: null, follow: true });
    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  test('goes dark with the theme, which on Android takes a new map', () => {
    showTiles({ inset });
    screen.rerender(
      themed(<RouteMap label="Route" routeLine={routeLine} inset={inset} />, THEMES.dark),
    );
    expect(find('tile-map').props.userInterfaceStyle).toBe('dark');
    expect(find('tile-map').props.mapPadding).toEqual(Platform.OS === 'ios' ? inset : undefined);
  });
});

describe('the schematic map', () => {
  function centreOf(kind) {
    let node = find(`pin-${kind}`);
    while (StyleSheet.flatten(node.props.style)?.left === undefined) node = node.parent;
    const { left, top } = StyleSheet.flatten(node.props.style);
    return { x: left + PIN_BOX / 2, y: top + PIN_BOX / 2 };
  }

  test.each([
    ['the whole route', { routeLine }, ['start', 'destination']],
    [
      'the car and its target',
      { routeLine, position, target: cafe, follow: true },
      ['car', 'target'],
    ],
    ['a car with no route', { routeLine: null, position }, ['car']],
    [
      'a route across the antimeridian',
      {
        routeLine: [
          [-17, 178],
          [-16, -179],
        ],
      },
      ['start', 'destination'],
    ],
  ])('keeps %s clear of the cards', (_, props, kinds) => {
    show(<SvgMap label="Route" inset={inset} {...props} />);
    for (const { x, y } of kinds.map(centreOf)) {
      expect(
        Math.min(x, SIZE.width - x, y - inset.top, SIZE.height - inset.bottom - y),
      ).toBeGreaterThan(PIN_BOX / 2);
    }
  });

  test('is bare ground with no route and no position', () => {
    show(<SvgMap label="Route" routeLine={null} position={null} follow />);
    expect(screen.queryAllByTestId(/^pin-|route-line/, HIDDEN)).toEqual([]);
  });
});
