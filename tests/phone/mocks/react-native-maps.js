import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const fitToCoordinates = jest.fn();

/** Like the real one, it is not ready until told so: fire `mapReady` on it. */
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ fitToCoordinates }));
  return <View testID="tile-map" {...props} />;
}

export function Marker(props) {
  return <View testID="marker" {...props} />;
}

export function Polyline(props) {
  return <View testID="polyline" {...props} />;
}
