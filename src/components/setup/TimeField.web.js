import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TextInput, useTheme } from 'react-native-paper';
import { GAP } from '../../constants/layout.js';
import { timeOfDayText } from '../../utils/timeOfDay.js';

function parse(text) {
  if (!text) return null;
  const [hours, minutes] = text.split(':').map(Number);
  return { hours, minutes };
}

export function TimeField({ label, value, placeholder, error, onChange }) {
  const { colors, dark, fonts } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const text = value ? timeOfDayText(value) : '';
  // A time input has no placeholder of its own, so one is laid over its dashes.
  const showsPlaceholder = Boolean(placeholder) && !value && !isFocused;

  const renderInput = ({ ref, onFocus, onBlur, onLayout }) => (
    <View onLayout={onLayout}>
      <input
        ref={ref}
        type="time"
        aria-label={label}
        aria-invalid={error}
        value={text}
        onChange={(event) => onChange(parse(event.target.value))}
        onFocus={onFocus}
        onBlur={onBlur}
        style={{
          ...INPUT_CSS,
          fontFamily: fonts.bodyLarge.fontFamily,
          fontSize: fonts.bodyLarge.fontSize,
          color: showsPlaceholder ? 'transparent' : colors.onSurface,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
      {showsPlaceholder && (
        <Text
          variant="bodyLarge"
          numberOfLines={1}
          style={[styles.placeholder, { color: colors.onSurfaceVariant }]}
        >
          {placeholder}
        </Text>
      )}
    </View>
  );

  return (
    <TextInput
      mode="outlined"
      label={label}
      // Paper lifts the label only off a field with a value, and this one always shows something.
      value=" "
      error={error}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      render={renderInput}
    />
  );
}

// Plain CSS: a DOM element does not take a StyleSheet's styles.
const INPUT_CSS = {
  appearance: 'none',
  background: 'none',
  border: 'none',
  outline: 'none',
  boxSizing: 'border-box',
  width: '100%',
  height: 56,
  padding: `0 ${GAP.sm}px 0 ${GAP.md}px`,
};

const styles = StyleSheet.create({
  placeholder: {
    position: 'absolute',
    bottom: GAP.md,
    left: GAP.md,
    right: GAP.xl,
    pointerEvents: 'none',
  },
});
