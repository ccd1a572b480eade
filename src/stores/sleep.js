// The Sleep step: last night as typed, or as the health store has it.
import { isSameDay } from 'date-fns';
import { nightFrom } from '../rules/sleep.js';
import { healthSource } from '../services/health/healthSource';
import { notifier } from '../services/notifier';
import { timeOfDay } from '../utils/timeOfDay.js';
import { setPreferences } from './preferences.js';
import { currentTrip, setTrip } from './trip.js';

export const editSleep = (change) =>
  setTrip(({ sleepForm }) => ({
    sleepForm: {
      ...sleepForm,
      ...change,
      source: sleepForm.source === 'manual' ? 'manual' : 'health-edited',
    },
  }));

/** The form as a SleepEntry in {ok: true, sleep}, or {ok: false, problem}. */
export function sleepEntry({ sleepForm, health }, now) {
  const { ok, night, ...refusal } = nightFrom(sleepForm, now);
  if (!ok) return { ok, ...refusal };
  const { source } = sleepForm;
  // The store knows how much of the night was spent awake.
  const hours = source === 'health' ? Math.min(health.sleepHours, night.hours) : night.hours;
  return { ok, sleep: { ...night, hours, source } };
}

const formFor = ({ bedtime, wakeTime }, now) => ({
  bed: timeOfDay(new Date(bedtime)),
  wake: timeOfDay(new Date(wakeTime)),
  wakeDay: isSameDay(wakeTime, now) ? 'today' : 'yesterday',
  source: 'health',
});

/** Asks for permission if need be. Times that the driver has typed are left as they are. */
export async function readHealth() {
  const { id } = currentTrip();
  const readAt = Date.now();
  setTrip({ health: { isReading: true } });
  const { ok, problem, night, steps, restingHr } = await healthSource.read(readAt);
  if (currentTrip().id !== id) return;
  if (problem !== 'failed') setPreferences({ healthEnabled: ok });
  if (!ok) return setTrip({ health: { problem } });

  const { bed, wake } = currentTrip().sleepForm;
  setTrip({
    health: { steps, restingHr, sleepHours: night?.asleepHours ?? null, readAt },
    ...(night && !bed && !wake && { sleepForm: formFor(night, readAt) }),
  });
}

/** Turning health access off also drops what was read, but not the times on the form. */
export function setHealthAccess(healthEnabled) {
  setPreferences({ healthEnabled });
  if (healthEnabled) return;
  setTrip(({ sleepForm }) => ({ health: null, sleepForm: { ...sleepForm, source: 'manual' } }));
}

/** Reminders are asked for now, since a prompt during the drive would stop the camera. */
export function acceptSleep(sleep) {
  setTrip({ sleep });
  notifier.requestPermission();
}
