import { MINUTE } from '../../constants/time.js';
import { useDrive } from '../../hooks/useDrive.js';
import { text } from '../../i18n/index.js';
import { planInputs } from '../../rules/drive/drive.js';
import { speedOn } from '../../rules/progress.js';
import { planBreaks } from '../../rules/schedule.js';
import { carPoint } from '../../stores/route.js';
import { Popup } from '../common/Popup.js';
import { Timeline } from '../common/Timeline.js';

function planFrom(drive, trip) {
  const { route, progressM } = trip;
  // With no position, there is no telling how much of the route is left.
  const leftMs = route && carPoint(trip) && (route.distanceM - progressM) / speedOn(route);
  return {
    ...planInputs(drive),
    from: Math.floor((drive.now + drive.clockShiftMs) / MINUTE) * MINUTE,
    legStart: drive.legStartedAt + drive.clockShiftMs,
    drivingMs: leftMs,
  };
}

export function LivePlan({ onClose }) {
  const inputs = useDrive(planFrom);
  if (!inputs) return null;
  return (
    <Popup title={text.plan.title} onClose={onClose}>
      <Timeline plan={planBreaks(inputs)} driver={inputs} />
    </Popup>
  );
}
