import { StyleSheet } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { THEMES } from '../../constants/theme.js';
import { useTrip } from '../../stores/trip.js';

/** Drawn over a picture, so it takes the dark theme's bright colours in both. */
const { colors } = THEMES.dark;

export function FaceGuide() {
  const hasFace = useTrip(({ cameraSetup }) => ['measuring', 'ready'].includes(cameraSetup.stage));
  const oval = { cx: 50, cy: 50, rx: 34, ry: 44, fill: 'none' };
  return (
    <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Ellipse {...oval} stroke={colors.background} strokeOpacity={0.5} strokeWidth={3.5} />
      <Ellipse
        {...oval}
        stroke={hasFace ? colors.ok : colors.onSurface}
        strokeWidth={2}
        strokeDasharray={hasFace ? undefined : [5, 4]}
      />
    </Svg>
  );
}
