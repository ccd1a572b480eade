import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';
import { COLUMN_WIDTH, TARGET } from '../../constants/layout.js';
import { device } from '../../i18n/device.js';
import { dateAt, timeOfDay } from '../../utils/timeOfDay.js';
import { TimeButton } from './TimeButton.js';

/**
 * A field for a time of day, `{ hours, minutes }`, or null to show `placeholder`.
 * This is the iOS one. Its wheels report only a turn, so Done is what accepts the time they open on.
 */
export function TimeField({ value, onChange, ...field }) {
  const { dark } = useTheme();
  const [draft, setDraft] = useState(null);
  const close = () => setDraft(null);

  function confirm() {
    close();
    onChange(draft);
  }

  return (
    <>
      <TimeButton
        {...field}
        value={value}
        onPress={() => setDraft(value ?? timeOfDay(new Date()))}
      />
      {draft && (
        <Portal>
          <Dialog visible onDismiss={close} style={styles.dialog}>
            <Dialog.Title>{field.label}</Dialog.Title>
            <DateTimePicker
              mode="time"
              display="spinner"
              // iOS has no 24-hour switch, only locales that imply one.
              locale="en-GB"
              themeVariant={dark ? 'dark' : 'light'}
              value={dateAt(draft)}
              onValueChange={(_event, date) => setDraft(timeOfDay(date))}
              style={styles.wheels}
            />
            <Dialog.Actions>
              <Button onPress={close} contentStyle={styles.action}>
                {device.cancelTime}
              </Button>
              <Button onPress={confirm} contentStyle={styles.action}>
                {device.confirmTime}
              </Button>
            </Dialog.Actions>
          </Dialog>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '90%', maxWidth: COLUMN_WIDTH },
  // Short enough to leave the buttons on screen in landscape.
  wheels: { alignSelf: 'center', height: 160 },
  action: { minHeight: TARGET.parked },
});
