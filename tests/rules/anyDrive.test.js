import { array, assert, boolean, constantFrom, integer, oneof, property, record } from 'fast-check';
import { HOUR, MINUTE } from '../../src/constants/time.js';
import { ACTIONS } from '../../src/rules/drive/actions.js';
import { advance, planInputs, withAction, withSample } from '../../src/rules/drive/drive.js';
import { preferencesFrom, SENSITIVITIES } from '../../src/rules/preferences.js';
import { planBreaks } from '../../src/rules/schedule.js';
import { CALIBRATED, face, minutesLater, setOff } from './driving.js';

const DRIVE_MIN = 480;
const STEP_MIN = 5;

// Around an ordinary day and both clock changes.
const departure = record({
  day: constantFrom(new Date(2027, 0, 12), new Date(2027, 2, 27), new Date(2027, 9, 30)),
  minute: integer({ min: 0, max: 36 * 60 }),
}).map(({ day, minute }) => day.getTime() + minute * MINUTE);

const driver = record({
  now: departure,
  hours: integer({ min: 0, max: 24 }).map((halves) => halves / 2),
  awakeHours: integer({ min: 0, max: 24 }),
  fewSteps: boolean(),
  preferences: record({
    breakIntervalMin: integer({ min: 60, max: 120 }),
    sensitivity: constantFrom(...SENSITIVITIES),
  }).map((stored) => preferencesFrom(stored)),
  calibration: constantFrom(CALIBRATED, null),
}).map(({ hours, awakeHours, ...start }) => ({
  ...start,
  sleep: { hours, wakeTime: start.now - awakeHours * HOUR },
}));

const anyMinute = integer({ min: 1, max: DRIVE_MIN / STEP_MIN }).map((step) => step * STEP_MIN);
const deedsOf = (deed) =>
  array(record({ minute: anyMinute, deed }), { maxLength: 60, size: 'max' });
const anyDeeds = deedsOf(constantFrom('doze', ...Object.keys(ACTIONS)));

/** Twenty seconds with the eyes shut, if the camera is looking. */
function doze(start) {
  let drive = start;
  for (let frame = 0; frame < 40 && drive.isSampling; frame += 1) {
    const t = drive.now + 500;
    drive = withSample(drive, t, { t, ...face(0) });
  }
  return advance(drive, drive.now);
}

/** The drive at each step, and after each deed. */
function play(start, deeds) {
  const states = [setOff(start)];
  for (let minute = STEP_MIN; minute <= DRIVE_MIN; minute += STEP_MIN) {
    states.push(advance(states.at(-1), start.now + minute * MINUTE));
    const due = new Set(deeds.filter((each) => each.minute === minute).map(({ deed }) => deed));
    for (const deed of due) {
      const drive = states.at(-1);
      states.push(deed === 'doze' ? doze(drive) : withAction(drive, drive.now, deed));
    }
  }
  return states;
}

test('whatever a driver does, every leg brings a proposal within two hours', () => {
  assert(
    property(driver, anyDeeds, (start, deeds) => {
      const states = play(start, deeds);
      const proposedOn = new Set();
      return states.every(({ card, rest, now, legStartedAt }) => {
        if (card) proposedOn.add(legStartedAt);
        return rest !== null || now - legStartedAt < 2 * HOUR || proposedOn.has(legStartedAt);
      });
    }),
  );
});

test('a driver with no camera never gets the overlay, however tired', () => {
  assert(
    property(driver, anyDeeds, (start, deeds) =>
      play({ ...start, calibration: null }, deeds).every(
        ({ alarm, fatigue }) => alarm === null && fatigue.level !== 'alert',
      ),
    ),
  );
});

test('the score is always a whole number from 0 to 100', () => {
  assert(
    property(driver, anyDeeds, (start, deeds) =>
      play(start, deeds).every(
        ({ fatigue: { score } }) => Number.isInteger(score) && score >= 0 && score <= 100,
      ),
    ),
  );
});

test('a driver who takes each break on time gets the breaks that the plan showed', () => {
  assert(
    property(driver, (start) => {
      const plan = planBreaks({ from: start.now, drivingMs: 8 * HOUR, ...planInputs(start) });
      const proposed = [];
      let drive = setOff(start);
      while (drive.now < plan.to) {
        if (drive.card?.source === 'plan') {
          proposed.push({ at: drive.now, reason: drive.card.reason });
          drive = withAction(drive, drive.now, 'takeBreak');
          drive = withAction(drive, drive.now + 15 * MINUTE, 'resume');
        }
        drive = minutesLater(drive, 1);
      }
      expect(proposed).toEqual(plan.breaks);
    }),
  );
});

test("the car's warnings delay no alarm or proposal, and change no score", () => {
  const ownDeeds = deedsOf(
    oneof(constantFrom('doze', 'imOk'), constantFrom('takeBreak', 'resume')),
  );
  const ownSignsOf = (states) =>
    new Map(
      states.map(({ now, fatigue, alarmCount, proposals: { plan, awake, fatigue: tired } }) => [
        now,
        [fatigue.score, fatigue.level, alarmCount, plan.shownAt, awake.shownAt, tired.shownAt],
      ]),
    );
  assert(
    property(driver, ownDeeds, deedsOf(constantFrom('carWarning')), (start, deeds, warnings) => {
      const [warned, unwarned] = [[...deeds, ...warnings], deeds].map((all) =>
        JSON.stringify([...ownSignsOf(play(start, all))]),
      );
      return warned === unwarned;
    }),
  );
});
