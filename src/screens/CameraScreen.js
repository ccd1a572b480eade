import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CalibrationStatus } from '../components/camera/CalibrationStatus.js';
import { PreviewSlot } from '../components/camera/PreviewSlot.js';
import { Action } from '../components/common/Action.js';
import { AlarmCheck } from '../components/common/AlarmCheck.js';
import { Callout } from '../components/common/Callout.js';
import { Column } from '../components/common/Screen.js';
import { SetupStep } from '../components/setup/SetupStep.js';
import { SleepCautions } from '../components/setup/SleepCautions.js';
import { COLUMN_WIDTH, GAP } from '../constants/layout.js';
import { useDrive } from '../hooks/useDrive.js';
import { useIsLandscape } from '../hooks/useIsLandscape.js';
import { text } from '../i18n/index.js';
import { hasBreakQuestion } from '../rules/drive/breaks.js';
import {
  enterCameraStep,
  leaveCameraStep,
  startCalibration,
  stopCamera,
} from '../stores/cameraSetup.js';
import { startDriving } from '../stores/drive.js';
import { useTrip } from '../stores/trip.js';

/**
 * Step 4 of set-up, and the screen for calibrating again in mid-drive. It never closes by itself:
 * only the driver can see that the face in the guide is theirs, and not a passenger's.
 */
export function CameraScreen({ navigation, route }) {
  const isMidDrive = route.name === 'Recalibrate';
  const startsAtOnce = route.params?.startsAtOnce;
  const isLandscape = useIsLandscape();
  const [choseTimerOnly, setChoseTimerOnly] = useState(false);
  const { stage, problem, speed, isCalibrated, sleep } = useTrip(
    useShallow(({ cameraSetup, calibration, ...trip }) => ({
      stage: cameraSetup.stage,
      problem: cameraSetup.problem,
      speed: cameraSetup.speed,
      isCalibrated: calibration !== null,
      sleep: trip.sleep,
    })),
  );
  const hasQuestion = useDrive(hasBreakQuestion);
  const hasFailed = stage === 'failed';
  const isTimerOnly = !isCalibrated && (hasFailed || (stage === 'off' && choseTimerOnly));

  useEffect(() => {
    enterCameraStep();
    if (startsAtOnce) startCalibration();
    return leaveCameraStep;
  }, [startsAtOnce]);

  function chooseTimerOnly() {
    stopCamera();
    setChoseTimerOnly(true);
  }

  const calibrateLabel = {
    off: isCalibrated ? text.camera.again : text.camera.turnOn,
    ready: text.camera.again,
    failed: text.camera.tryAgain,
  }[stage];
  const canStart = isCalibrated || isTimerOnly;
  const isCalibratingNext = stage === 'off' && (isMidDrive || !canStart);

  const footer = (
    <View style={isLandscape ? styles.across : styles.stacked}>
      {calibrateLabel && (
        <Action
          grow
          driving={isMidDrive}
          mode={isCalibratingNext ? 'contained' : 'outlined'}
          label={calibrateLabel}
          onPress={startCalibration}
        />
      )}
      {!isMidDrive && !canStart && (
        <Action grow mode="text" label={text.camera.useTimerOnly} onPress={chooseTimerOnly} />
      )}
      {!isMidDrive && canStart && (
        <Action grow label={text.camera.startDrive} onPress={startDriving} />
      )}
      {isMidDrive && (
        <Action
          grow
          driving
          mode={stage === 'ready' || hasQuestion ? 'contained' : 'outlined'}
          label={hasQuestion ? text.drive.seeProposal : text.camera.backToDrive}
          onPress={() => navigation.popToTop()}
        />
      )}
    </View>
  );

  // The preview is laid over this screen from outside it, so its slot must not scroll.
  return (
    <SetupStep step={isMidDrive ? null : 4} title={text.camera.title} footer={footer}>
      <View style={[styles.body, isLandscape && styles.wide]}>
        <View style={styles.live}>
          <PreviewSlot />
          {!isLandscape && <CalibrationStatus />}
        </View>
        <Column>
          {isLandscape && <CalibrationStatus />}
          {problem ? (
            <Callout tone={hasFailed ? 'alert' : 'warn'} message={text.camera.problems[problem]} />
          ) : (
            !isTimerOnly && (
              <Callout
                tone={stage === 'ready' ? 'ok' : 'info'}
                message={text.camera.hints[stage]}
              />
            )
          )}
          {isTimerOnly && (
            <Callout tone="warn" icon="timer-outline" message={text.camera.timerOnly} />
          )}
          {hasFailed && isCalibrated && <Callout message={text.camera.keepsEarlier} />}
          {sleep && !isMidDrive && <SleepCautions sleep={sleep} />}
          <AlarmCheck speed={speed} />
        </Column>
      </View>
    </SetupStep>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  wide: { flexDirection: 'row', maxWidth: 1.6 * COLUMN_WIDTH },
  live: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: GAP.md,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.sm,
  },
  stacked: { gap: GAP.sm },
  across: { flexDirection: 'row', gap: GAP.sm },
});
