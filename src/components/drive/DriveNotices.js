import { PLACE_ICONS } from '../../constants/categories.js';
import { useDrive } from '../../hooks/useDrive.js';
import { text } from '../../i18n/index.js';
import { distanceBetween } from '../../rules/geometry.js';
import { denyStandstill, takeBreak } from '../../stores/drive.js';
import { carPoint, etaAfter } from '../../stores/route.js';
import { stopGuiding } from '../../stores/stops.js';
import { setTrip } from '../../stores/trip.js';
import { Action } from '../common/Action.js';
import { Callout } from '../common/Callout.js';
import { IconAction } from '../common/IconAction.js';

function guidanceLine(trip) {
  const point = carPoint(trip);
  if (!point) return text.drive.needsPosition;
  const metres = distanceBetween(point, trip.target);
  return text.drive.guiding(metres, etaAfter(trip, metres));
}

/** The stop being guided to, or the advice to pull over. */
export function Guidance() {
  const shown = useDrive((_drive, trip) => {
    const { target, isToldToPullOver, route } = trip;
    if (target) {
      return {
        icon: PLACE_ICONS[target.category],
        title: target.name,
        message: guidanceLine(trip),
      };
    }
    const message = route && !carPoint(trip) ? text.drive.needsPosition : text.drive.noStopKnown;
    return isToldToPullOver ? { tone: 'alert', title: text.drive.pullOver, message } : null;
  });
  if (!shown) return null;
  return (
    <Callout {...shown}>
      <IconAction icon="close" label={text.drive.stopGuiding} onPress={stopGuiding} />
    </Callout>
  );
}

export function StandstillQuestion() {
  if (!useDrive((drive) => drive.isAskingIfBreak)) return null;
  return (
    <Callout icon="coffee-outline" title={text.drive.standstill}>
      <Action driving label={text.drive.yes} onPress={takeBreak} />
      <Action driving mode="outlined" label={text.drive.no} onPress={denyStandstill} />
    </Callout>
  );
}

export function SlowPhoneNotice() {
  if (!useDrive((drive, trip) => drive.watch.pace.isSlow && !trip.hasReadSlowNotice)) return null;
  const close = () => setTrip({ hasReadSlowNotice: true });
  return (
    <Callout tone="warn" icon="speedometer-slow" message={text.drive.slowPhone}>
      <IconAction icon="close" label={text.drive.closeNotice} onPress={close} />
    </Callout>
  );
}
