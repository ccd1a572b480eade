import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { GAP, TARGET } from '../../constants/layout.js';
import { text } from '../../i18n/index.js';
import { Disclaimer } from './Disclaimer.js';
import { IconAction } from './IconAction.js';
import { Popup } from './Popup.js';

export function NoticeButton() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconAction
        icon="information-outline"
        label={text.notice.title}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Popup title={text.notice.title} onClose={() => setOpen(false)}>
          <Disclaimer />
        </Popup>
      )}
    </>
  );
}

export function SettingsButton() {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Settings');
  return <IconAction icon="cog-outline" label={text.settings.title} onPress={open} />;
}

/** A centred title, with the disclaimer one tap away. */
export function Header({ title, hasBack = false, hasSettings = true }) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {hasBack && (
          <IconAction icon="arrow-left" label={text.app.back} onPress={navigation.goBack} />
        )}
      </View>
      <Text variant="titleLarge" role="heading" style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>
        <NoticeButton />
        {hasSettings && <SettingsButton />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: GAP.xs },
  side: { flexDirection: 'row', width: 2 * TARGET.parked },
  end: { justifyContent: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
});
