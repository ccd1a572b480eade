import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GAP } from '../../constants/layout.js';

/** The ground of every screen: clear of the system bars and the keyboard, `footer` always in view. */
export function Screen({ header, footer, children }) {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.background, colors.backgroundFade]} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          {header}
          <View style={styles.fill}>{children}</View>
          {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
        </SafeAreaView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

/** A scrolling column of cards. */
export function Column({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View style={[styles.column, styles.cards]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: GAP.md },
  cards: { gap: GAP.md, paddingVertical: GAP.sm },
  footer: { gap: GAP.xs, paddingVertical: GAP.sm },
});
