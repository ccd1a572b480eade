import { StyleSheet } from 'react-native';
import { useDrive } from '../../hooks/useDrive.js';
import { text } from '../../i18n/index.js';
import { RouteMap } from '../map/RouteMap';

export function DriveMap({ inset }) {
  const scene = useDrive((_drive, { route, position, waypoints, target, progressM }) => ({
    routeLine: route?.routeLine ?? null,
    stops: waypoints,
    position,
    target,
    progressM,
  }));
  if (!scene) return null;
  return (
    <RouteMap
      {...scene}
      follow
      inset={inset}
      label={text.drive.map}
      style={StyleSheet.absoluteFill}
    />
  );
}
