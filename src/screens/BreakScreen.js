import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Action } from '../components/common/Action.js';
import { Callout } from '../components/common/Callout.js';
import { Header } from '../components/common/Header.js';
import { Meter } from '../components/common/Meter.js';
import { Panel } from '../components/common/Panel.js';
import { Row } from '../components/common/Row.js';
import { Column, Screen } from '../components/common/Screen.js';
import { CameraDot } from '../components/drive/CameraDot.js';
import { DriveControls } from '../components/drive/DriveControls.js';
import { Guidance } from '../components/drive/DriveNotices.js';
import { MapsSearch } from '../components/drive/MapsSearch.js';
import { PLACE_ICONS } from '../constants/categories.js';
import { SECOND } from '../constants/time.js';
import { useDrive } from '../hooks/useDrive.js';
import { useFrontOnGuidance } from '../hooks/useFrontOnGuidance.js';
import { counter } from '../i18n/format.js';
import { text } from '../i18n/index.js';
import { SCHEDULE } from '../rules/thresholds.js';
import { hasMapsApp } from '../services/mapsApp.js';
import { resumeDriving } from '../stores/drive.js';
import { stopAtCar } from '../stores/stops.js';

function BreakTimer() {
  const { colors } = useTheme();
  const seconds = useDrive(({ rest, now }) =>
    rest?.stop ? Math.floor((now - rest.stop.at) / SECOND) : 0,
  );
  const share = (seconds * SECOND) / SCHEDULE.breakMs;
  const advice = share >= 1 ? text.rest.enough : text.rest.suggested;
  return (
    <Panel>
      <Text variant="displayLarge" role="timer" maxFontSizeMultiplier={1.3} style={styles.centred}>
        {counter(seconds)}
      </Text>
      <Meter label={advice} share={share} color={share >= 1 ? colors.ok : colors.primary} />
      <Text variant="titleMedium" style={styles.centred}>
        {advice}
      </Text>
    </Panel>
  );
}

function StopDetails({ name, category, rating, address }) {
  const facts = [text.categories[category], rating && text.stops.rating(rating), address];
  return (
    <Panel>
      <Row icon={PLACE_ICONS[category]} title={name} detail={facts.filter(Boolean).join(' · ')} />
    </Panel>
  );
}

export function BreakScreen({ navigation }) {
  const { isPullingOver, isWatched, isNapAdvised, hasCamera, target } =
    useDrive((drive, trip) => ({
      isPullingOver: drive.rest?.stop === null,
      isWatched: drive.isSampling,
      isNapAdvised: drive.isNapAdvised,
      hasCamera: drive.calibration !== null,
      target: stopAtCar(trip),
    })) ?? {};
  useFrontOnGuidance(navigation);
  const tips = [...(isNapAdvised ? text.rest.napFirst : []), ...text.rest.stretches];

  return (
    <Screen
      header={<Header title={text.rest.title} />}
      footer={<DriveControls icon="steering" label={text.rest.resume} onPress={resumeDriving} />}
    >
      <Column>
        {isWatched && <CameraDot />}
        {isPullingOver ? (
          <>
            <Callout icon="car-brake-parking" title={text.rest.pullingOver} />
            <Guidance />
          </>
        ) : (
          <>
            <BreakTimer />
            {target && <StopDetails {...target} />}
          </>
        )}
        <Panel title={text.rest.tips}>
          {tips.map(({ icon, line }) => (
            <Row key={icon} icon={icon} title={line} />
          ))}
        </Panel>
        {hasMapsApp && !isPullingOver && <MapsSearch />}
        <Action
          mode="outlined"
          icon="camera-retake-outline"
          label={hasCamera ? text.rest.recalibrate : text.rest.setUpCamera}
          onPress={() => navigation.navigate('Recalibrate')}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
