// Everything about one trip. It lives in memory only, and `wipeTrip` leaves none of it.
import { create } from 'zustand';
import { nextState } from '../rules/tripStates.js';

export const CAMERA_OFF = { stage: 'off' };

const blankTrip = (id) => ({
  id,
  state: 'planning',

  /** {lat, lon, label}. A null origin stands for the current location, until that is found. */
  origin: null,
  destination: null,
  /** What is typed in each of those fields. */
  originText: '',
  destinationText: '',
  /** Set only on a sample trip, the one kind that gets invented places. */
  sampleId: null,
  /** {hours, minutes}, or null for now. */
  departTime: null,
  /** {routeLine, distanceM, durationS} */
  route: null,
  routeProblem: null,
  isRouting: false,
  waypoints: [],

  sleepForm: { bed: null, wake: null, wakeDay: 'today', source: 'manual' },
  /** {bedtime, wakeTime, hours, source} */
  sleep: null,
  /** {steps, restingHr, sleepHours, readAt}, or {problem}. */
  health: null,

  /** How far the Camera step has got. */
  cameraSetup: CAMERA_OFF,
  /** Null in timer-only mode. */
  calibration: null,

  /** The drive as the rules see it: fatigue, alarm, card, breaks. */
  drive: null,
  isAway: false,
  hasReadSlowNotice: false,

  position: null,
  /** Metres along the route. */
  progressM: 0,
  /** Null until there has been a position. */
  travelledM: null,
  /** The stop being guided to. */
  target: null,
  isToldToPullOver: false,
  /** Counts each time that guidance is given, even to the same stop. */
  timesGuided: 0,
  /** {places, offline} for the break card, and the place for the next planned break. */
  stopsAhead: { places: [], offline: false },
  nextBreakPlace: null,

  /** {travelledM, durationMs, breaks, alarmCount, hasArrived} */
  summary: null,
});

export const useTrip = create(() => blankTrip(1));

export const currentTrip = useTrip.getState;
export const setTrip = useTrip.setState;

export const moveTripTo = (wanted, fields) =>
  setTrip(({ state }) => ({ ...fields, state: nextState(state, wanted) }));

export const wipeTrip = () => setTrip(({ id }) => blankTrip(id + 1), true);
