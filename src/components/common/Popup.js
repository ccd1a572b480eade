import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { COLUMN_WIDTH, GAP } from '../../constants/layout.js';
import { text } from '../../i18n/index.js';
import { Action } from './Action.js';

/** A dialog that is open while it is mounted. With no `actions` it offers Close. */
export function Popup({ title, onClose, actions, children }) {
  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        <View style={styles.actions}>
          {actions ?? (
            <Action mode="contained-tonal" label={text.app.close} onPress={onClose} grow />
          )}
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '92%', maxWidth: COLUMN_WIDTH, maxHeight: '92%' },
  content: { paddingHorizontal: GAP.lg, gap: GAP.sm },
  actions: { flexDirection: 'row', gap: GAP.sm, padding: GAP.md },
});
