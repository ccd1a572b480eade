import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { CORNER, GAP, TARGET } from '../../constants/layout.js';

function Chip({ role, label, icon, isOn, onPress }) {
  const { colors } = useTheme();
  const color = isOn ? colors.onSecondaryContainer : colors.onSurface;
  const skin = isOn
    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  const shownIcon = isOn ? 'check' : icon;
  return (
    <TouchableRipple
      role={role}
      aria-checked={isOn}
      aria-label={label}
      onPress={onPress}
      borderless
      style={[styles.chip, skin]}
    >
      <View style={styles.content}>
        {shownIcon && <Icon source={shownIcon} size={20} color={color} />}
        <Text variant="labelLarge" style={{ color }}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

/** Chips for `options`, named by `labels`. `chosen` is one option, or a list to allow several. */
export function Choices({ label, options, labels, icons, chosen, onPress, wrap = true }) {
  const isMany = Array.isArray(chosen);
  return (
    <View
      role={isMany ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, wrap && styles.wrap]}
    >
      {options.map((option) => (
        <Chip
          key={option}
          role={isMany ? 'checkbox' : 'radio'}
          label={labels[option]}
          icon={icons?.[option]}
          isOn={isMany ? chosen.includes(option) : chosen === option}
          onPress={() => onPress(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: GAP.sm },
  wrap: { flexWrap: 'wrap' },
  chip: { flexGrow: 1, borderRadius: CORNER, borderWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.xs + 2,
    minHeight: TARGET.parked,
    paddingHorizontal: GAP.sm + GAP.xs,
  },
});
