import { SECOND } from '../../constants/time.js';
import { useNow } from '../../hooks/useNow.js';
import { text } from '../../i18n/index.js';
import { planBreaks } from '../../rules/schedule.js';
import { usePreferences } from '../../stores/preferences.js';
import { useTrip } from '../../stores/trip.js';
import { departureAt } from '../../utils/timeOfDay.js';
import { Hint } from '../common/Hint.js';
import { Panel } from '../common/Panel.js';
import { Timeline } from '../common/Timeline.js';

const FULL_NIGHT_HOURS = 8;

/** The breaks from the chosen departure. Until the sleep is known, it takes a full night. */
export function PlanPreview({ sleep }) {
  const now = useNow();
  const departTime = useTrip((trip) => trip.departTime);
  const route = useTrip((trip) => trip.route);
  const breakIntervalMin = usePreferences((store) => store.preferences.breakIntervalMin);

  const driver = { sleepHours: sleep?.hours ?? FULL_NIGHT_HOURS, breakIntervalMin };
  const drivingMs = route && route.durationS * SECOND;
  const plan = planBreaks({ from: departureAt(departTime, now), drivingMs, ...driver });
  return (
    <Panel title={text.plan.title}>
      <Timeline plan={plan} driver={driver} />
      {!sleep && <Hint>{text.plan.assumesRest}</Hint>}
    </Panel>
  );
}
