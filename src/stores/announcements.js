// What the driver hears. No spoken line holds a sleep, health or place value: a voice may be remote.
import { SECOND } from '../constants/time.js';
import { text } from '../i18n/index.js';
import { clock } from '../services/clock.js';
import { startAlarm, stopAlarm } from '../services/sound/alarm.js';
import { announce, silenceCues } from '../services/sound/cues.js';
import { prepareSound } from '../services/sound/players.js';
import { currentPreferences } from './preferences.js';
import { currentTrip } from './trip.js';

const TEST_MS = 2 * SECOND;

let cancelTest = null;

function soundAlarm() {
  const { alertVolume, vibration } = currentPreferences();
  cancelTest?.();
  startAlarm({ volume: alertVolume, vibration });
  silenceCues();
}

/** Nothing is said over the alarm. */
export function say(line, drive = currentTrip().drive) {
  if (!drive?.alarm) announce(line, { volume: currentPreferences().alertVolume, chime: true });
}

export function testAlarm() {
  if (currentTrip().drive?.alarm) return;
  prepareSound();
  soundAlarm();
  cancelTest = clock.after(TEST_MS, stopAlarm);
}

/** What is waiting to be heard. Under the overlay it is held back until that is answered. */
const audible = (drive) => ({
  card: drive?.alarm ? null : drive?.card,
  isAskingIfBreak: drive?.isAskingIfBreak,
  said: drive?.blindness.said ?? [],
});

/** Sounds whatever has changed between two states of a drive. */
export function announceChanges(drive, before) {
  if (drive.alarm && !before?.alarm) soundAlarm();
  if (!drive.alarm && before?.alarm) stopAlarm();

  const [now, then] = [audible(drive), audible(before)];
  const lines = now.said
    .filter((status) => !then.said.includes(status))
    .map((status) => text.spoken.blind[status]);
  if (now.card && now.card !== then.card) {
    lines.push(now.card.urgent ? text.spoken.urgent : text.spoken.proposal[now.card.reason]);
  }
  // A card hides the question, and already says to take a break.
  const isAsked = now.isAskingIfBreak && !then.isAskingIfBreak;
  if (isAsked && !drive.card) lines.push(text.spoken.takingBreak);
  for (const line of lines) say(line, drive);
}

export function silenceAll() {
  stopAlarm();
  silenceCues();
}
