import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { MapFrame } from './MapFrame.js';
import { Pin } from './Pin.js';
import { PinName } from './PinName.js';
import { isNameBelow, LINE_WIDTH, lineOf, pinsOf, pointsInView } from './scene.js';

/** Apple's map centres a marker on its point by itself; Google's must be told to. */
const CENTRED = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

function Tiles({ size, inset, margin, routeLine, position, stops, target, follow, progressM }) {
  const { colors, dark } = useTheme();
  const map = useRef(null);
  const hasFitted = useRef(false);
  const [isReady, setReady] = useState(false);
  const line = useMemo(() => lineOf(routeLine).map(toCoordinate), [routeLine]);
  const { top, right, bottom, left } = inset;
  const { x, y } = margin;
  const followed = follow || !routeLine ? position : null;

  useEffect(() => {
    const inView = pointsInView({ routeLine, position: followed, target, follow, progressM });
    if (!isReady || inView.length === 0) return;
    map.current.fitToCoordinates(inView.map(toCoordinate), {
      edgePadding: { top: y, right: x, bottom: y, left: x },
      animated: hasFitted.current,
    });
    hasFitted.current = true;
  }, [
    isReady,
    routeLine,
    followed,
    target,
    follow,
    progressM,
    size,
    top,
    right,
    bottom,
    left,
    x,
    y,
  ]);

  const pins = pinsOf({ routeLine, position, stops, target });
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      // Android throws on padding that arrives between its layout and its map.
      mapPadding={isReady ? inset : undefined}
      onMapReady={() => setReady(true)}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {routeLine && (
        <>
          <Polyline
            coordinates={line}
            geodesic
            strokeColor={colors.secondaryContainer}
            strokeWidth={LINE_WIDTH.casing}
          />
          <Polyline
            coordinates={line}
            geodesic
            strokeColor={colors.primary}
            strokeWidth={LINE_WIDTH.route}
            zIndex={1}
          />
        </>
      )}
      {pins.map(({ key, kind, icon, point }, index) => (
        <Marker key={key} coordinate={toCoordinate(point)} anchor={CENTRED} zIndex={index}>
          <Pin kind={kind} icon={icon} />
        </Marker>
      ))}
      {target && (
        <Marker
          key={target.id}
          coordinate={toCoordinate(target)}
          anchor={CENTRED}
          zIndex={pins.length}
        >
          <PinName name={target.name} below={isNameBelow({ routeLine, position, target })} />
        </Marker>
      )}
    </MapView>
  );
}

/** The phone's own map: Apple's on iOS, Google's on Android. */
export function TileMap({ label, style, inset, ...scene }) {
  const { dark } = useTheme();
  // Android reads the colour scheme only when its map is made.
  const key = Platform.OS === 'android' && dark ? 'remade dark' : 'map';
  return (
    <MapFrame label={label} style={style} inset={inset} target={scene.target}>
      {(room) => <Tiles key={key} {...scene} {...room} />}
    </MapFrame>
  );
}
