import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NoticeButton, SettingsButton } from '../components/common/Header.js';
import { BreakCard } from '../components/drive/BreakCard.js';
import { CameraDot } from '../components/drive/CameraDot.js';
import { CarWarningButton } from '../components/drive/CarWarningButton.js';
import { DriveControls } from '../components/drive/DriveControls.js';
import { DriveMap } from '../components/drive/DriveMap.js';
import { Guidance, SlowPhoneNotice, StandstillQuestion } from '../components/drive/DriveNotices.js';
import { DriveStatus } from '../components/drive/DriveStatus.js';
import { GAP } from '../constants/layout.js';
import { useDrive } from '../hooks/useDrive.js';
import { useFrontOnGuidance } from '../hooks/useFrontOnGuidance.js';
import { useIsLandscape } from '../hooks/useIsLandscape.js';
import { text } from '../i18n/index.js';
import { takeBreak } from '../stores/drive.js';

const LANDSCAPE_COLUMN = 320;
/** With less clear height than this, the map stays as it was rather than squeeze into it. */
const LEAST_MAP_HEIGHT = 100;

/** The part of the map that nothing covers, reported as the inset that leaves it. */
function ClearSpace({ onInset }) {
  const space = useRef(null);
  const window = useWindowDimensions();
  const measure = () =>
    space.current?.measureInWindow((left, top, width, height) => {
      const [right, bottom] = [window.width - left - width, window.height - top - height];
      if (height >= LEAST_MAP_HEIGHT) onInset({ top, left, right, bottom });
    });
  return <View ref={space} collapsable={false} onLayout={measure} style={styles.clear} />;
}

export function DriveScreen({ navigation }) {
  const isLandscape = useIsLandscape();
  const [inset, setInset] = useState(undefined);
  const hasCard = useDrive((drive) => drive.card !== null);
  useFrontOnGuidance(navigation);

  const status = (
    <>
      <View style={styles.topBar}>
        <CameraDot />
        <View style={styles.icons}>
          <NoticeButton />
          <SettingsButton />
        </View>
      </View>
      <DriveStatus isSmall={hasCard && !isLandscape} />
    </>
  );
  // A break card needs all the room there is, so the lesser notices wait for it.
  const overMap = (
    <View style={styles.overMap}>
      {!hasCard && <SlowPhoneNotice />}
      {!hasCard && <Guidance />}
      <ClearSpace onInset={setInset} />
      {!hasCard && <StandstillQuestion />}
      <BreakCard />
    </View>
  );
  const controls = (
    <View style={styles.controls}>
      <CarWarningButton />
      <DriveControls icon="coffee-outline" label={text.drive.takeBreak} onPress={takeBreak} />
    </View>
  );

  return (
    <View style={styles.fill}>
      <DriveMap inset={inset} />
      <SafeAreaView style={styles.fill}>
        {isLandscape ? (
          <View style={[styles.layer, styles.sideBySide]}>
            <View style={styles.column}>
              <View style={styles.controls}>{status}</View>
              {controls}
            </View>
            {overMap}
          </View>
        ) : (
          <View style={styles.layer}>
            {status}
            {overMap}
            {controls}
          </View>
        )}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, padding: GAP.sm, gap: GAP.xs },
  sideBySide: { flexDirection: 'row', gap: GAP.sm },
  column: { width: LANDSCAPE_COLUMN, justifyContent: 'space-between' },
  topBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  icons: { flexDirection: 'row' },
  overMap: { flex: 1, gap: GAP.xs },
  clear: { flexGrow: 1 },
  controls: { gap: GAP.xs },
});
