import { SECOND } from '../constants/time.js';
import { nextFrameAt } from '../rules/camera/watch.js';
import { advance, startDrive, withAction, withPosition, withSample } from '../rules/drive/drive.js';

const TICK_MS = SECOND;

/**
 * Runs one drive: feeds the rules with time, frames and what the driver does, and reports each new
 * state with the one before. The app and the replay differ only in the clock and FaceSource given.
 */
export function runDrive({ clock, faceSource, onChange, ...start }) {
  let drive = null;
  let isStopped = false;
  let cancelTick;
  /** Stops the current run of frames, while there is one. */
  let stopSampling = null;

  function update(next) {
    if (isStopped) return;
    const before = drive;
    drive = next;
    if (drive.isSampling !== Boolean(before?.isSampling)) {
      stopSampling?.();
      stopSampling = drive.isSampling ? startSampling() : null;
    }
    onChange(drive, before);
  }

  function startSampling() {
    let isCurrent = true;
    let cancelWait;
    async function takeFrame() {
      const { closure, droppedMs } = drive.watch;
      const sample = await faceSource.look({ isCalm: closure === null && droppedMs === null });
      if (isCurrent) update(withSample(drive, clock.now(), sample));
      if (!isCurrent) return;
      const waitMs = nextFrameAt(drive.watch) - clock.now();
      if (waitMs > 0) cancelWait = clock.after(waitMs, takeFrame);
      else takeFrame();
    }
    takeFrame();
    return () => {
      isCurrent = false;
      cancelWait?.();
    };
  }

  const change = (fields) =>
    update(advance(drive, clock.now(), { clockShiftMs: clock.shiftMs(), ...fields }));

  function tickSoon() {
    cancelTick = clock.after(TICK_MS - ((clock.now() - drive.startedAt) % TICK_MS), () => {
      tickSoon();
      change();
    });
  }

  update(startDrive({ now: clock.now(), clockShiftMs: clock.shiftMs(), ...start }));
  tickSoon();

  return {
    /** Sets `preferences`, `calibration` or `isCameraHeld` in mid-drive. */
    change,
    act: (name, details) => update(withAction(drive, clock.now(), name, details)),
    locate: (point) => update(withPosition(drive, clock.now(), point)),
    stop() {
      isStopped = true;
      cancelTick();
      stopSampling?.();
    },
  };
}
