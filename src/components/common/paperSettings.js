import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** An icon is a glyph of a font, which a screen reader must not read as part of a label. */
export const paperSettings = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />
  ),
};
