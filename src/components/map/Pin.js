import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

/** Sizes in dp; colours are names in the theme. */
const LOOKS = {
  start: { size: 16, fill: 'surface', ring: 'primary', ringWidth: 4 },
  destination: { size: 30, fill: 'onSurface', ring: 'surface', ringWidth: 2, ink: 'surface' },
  stop: { size: 28, fill: 'surface', ring: 'primary', ringWidth: 2, ink: 'primary' },
  target: { size: 36, fill: 'ok', ring: 'surface', ringWidth: 2, ink: 'surface' },
  car: { size: 22, fill: 'primary', ring: 'surface', ringWidth: 3, hasHalo: true },
};

/** In dp. Every pin is centred in a square of this side. */
export const PIN_BOX = 44;

const ICON_SHARE = 0.6;

export function Pin({ kind, icon }) {
  const { colors } = useTheme();
  const { size, fill, ring, ringWidth, ink, hasHalo } = LOOKS[kind];
  const disc = {
    width: size,
    height: size,
    backgroundColor: colors[fill],
    borderColor: colors[ring],
    borderWidth: ringWidth,
  };
  return (
    <View collapsable={false} style={styles.box} testID={`pin-${kind}`}>
      {hasHalo && <View style={[styles.halo, { backgroundColor: colors[fill] }]} />}
      <View style={[styles.disc, disc]}>
        {icon && <Icon source={icon} size={Math.round(size * ICON_SHARE)} color={colors[ink]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: PIN_BOX, height: PIN_BOX, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: PIN_BOX,
    height: PIN_BOX,
    borderRadius: PIN_BOX / 2,
    opacity: 0.22,
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: PIN_BOX / 2 },
});
