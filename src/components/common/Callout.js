import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { CORNER, GAP } from '../../constants/layout.js';

const TONES = {
  info: { icon: 'information-outline', ground: 'primaryContainer', ink: 'onPrimaryContainer' },
  ok: { icon: 'check-circle-outline', ground: 'okContainer', ink: 'onOkContainer' },
  warn: { icon: 'alert-outline', ground: 'warnContainer', ink: 'onWarnContainer' },
  alert: { icon: 'alert-octagon-outline', ground: 'alertContainer', ink: 'onAlertContainer' },
};

/** A coloured line of status, with room for a button at its end. */
export function Callout({ tone = 'info', icon, title, message, children }) {
  const { colors } = useTheme();
  const { ground, ink } = TONES[tone];
  const color = colors[ink];
  return (
    <View role="status" style={[styles.callout, { backgroundColor: colors[ground] }]}>
      <Icon source={icon ?? TONES[tone].icon} size={24} color={color} />
      <View style={styles.words}>
        {title ? (
          <Text variant="titleMedium" style={{ color }}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="bodyMedium" style={{ color }}>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    borderRadius: CORNER,
    paddingVertical: GAP.sm,
    paddingLeft: GAP.md,
    paddingRight: GAP.sm,
  },
  words: { flex: 1 },
});
