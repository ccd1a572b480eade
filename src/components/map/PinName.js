import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CORNER, GAP } from '../../constants/layout.js';

/** In dp: the room that the name takes, centred on its pin, with the name above or below. */
export const NAME_BOX = { width: 176, height: 96 };

/** Larger text would run into the pin. */
const MAX_FONT_SCALE = 1.2;

/** `align` moves the name to one side of its box, for a box that could not be centred. */
export function PinName({ name, below, align = 'center' }) {
  const { colors } = useTheme();
  const placing = { justifyContent: below ? 'flex-end' : 'flex-start', alignItems: align };
  const tint = {
    color: colors.onOkContainer,
    backgroundColor: colors.okContainer,
    borderColor: colors.ok,
  };
  return (
    <View collapsable={false} style={[NAME_BOX, placing]}>
      <Text
        variant="labelLarge"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.name, tint]}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: {
    maxWidth: '100%',
    paddingHorizontal: GAP.sm,
    paddingVertical: 2,
    borderRadius: CORNER,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
