import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { CORNER, GAP, TARGET } from '../../constants/layout.js';
import { text } from '../../i18n/index.js';
import { endTrip } from '../../stores/drive.js';
import { Action } from '../common/Action.js';
import { Popup } from '../common/Popup.js';
import { RoundButton } from '../common/RoundButton.js';

function SideButton({ icon, label, onPress }) {
  const { colors } = useTheme();
  const color = colors.onSecondaryContainer;
  return (
    <TouchableRipple
      role="button"
      borderless
      onPress={onPress}
      style={[styles.side, { backgroundColor: colors.secondaryContainer }]}
    >
      <View style={styles.sideContent}>
        <Icon source={icon} size={26} color={color} />
        <Text variant="labelLarge" maxFontSizeMultiplier={1.3} style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

function EndTripButton() {
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);

  // Android's back gesture would otherwise leave the app, and stop the camera, by accident.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setAsking(true);
        return true;
      });
      return () => listener.remove();
    }, []),
  );

  const answers = (
    <>
      <Action driving grow mode="outlined" label={text.drive.keepGoing} onPress={close} />
      <Action driving grow label={text.drive.endTrip} onPress={() => endTrip()} />
    </>
  );
  return (
    <>
      <SideButton
        icon="flag-checkered"
        label={text.drive.endTrip}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Popup title={text.drive.confirmEnd} onClose={close} actions={answers}>
          <Text variant="bodyLarge">{text.drive.confirmEndBody}</Text>
        </Popup>
      )}
    </>
  );
}

/** The foot of Drive and of Break: the round button, given as props, between the other two. */
export function DriveControls(roundButton) {
  const navigation = useNavigation();
  return (
    <View style={styles.controls}>
      <SideButton
        icon="map-marker-multiple"
        label={text.drive.showStops}
        onPress={() => navigation.navigate('Stops')}
      />
      <RoundButton {...roundButton} />
      <EndTripButton />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  side: { flex: 1, borderRadius: CORNER },
  sideContent: {
    minHeight: TARGET.driving + GAP.sm,
    padding: GAP.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { textAlign: 'center' },
});
