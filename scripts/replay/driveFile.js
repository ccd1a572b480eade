// The drive file format, described in docs/replay.md.
import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { parseISO } from 'date-fns';
import * as z from 'zod';
import { PREFERENCE_FIELDS } from '../../src/rules/preferences.js';
import { SLEEP } from '../../src/rules/thresholds.js';

const MOST_SECONDS = 30 * 24 * 3600;

const seconds = z.number().min(0).max(MOST_SECONDS);
const opening = z.number().min(0).max(1);
const pitch = z.number().min(-90).max(90);
const frameMs = z.number().min(0).max(60_000).default(50);

const span = z
  .strictObject({
    from: seconds,
    to: seconds,
    eyes: opening.optional(),
    pitch: pitch.optional(),
    face: z.boolean().optional(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before "from"' });

const camera = z
  .strictObject({
    captureMs: frameMs,
    readMs: frameMs,
    eyes: opening.default(0.8),
    pitch: pitch.default(0),
    spans: z.array(span).default([]),
    clip: z.string().optional(),
    calibrate: z
      .tuple([seconds, seconds])
      .refine(([from, to]) => from < to, 'must end after it starts')
      .optional(),
  })
  .refine(({ clip, calibrate }) => !clip || calibrate, {
    path: ['calibrate'],
    error: 'a filmed drive needs [from, to]',
  });

const driveFile = z.strictObject({
  title: z.unknown().optional(),
  expect: z.unknown().optional(),
  start: z.iso
    .datetime({ local: true, offset: true, error: 'expected a time like 2027-03-10T10:00:00' })
    .transform((text) => parseISO(text).getTime()),
  seconds,
  sleep: z
    .strictObject({
      hours: z.number().min(0).max(SLEEP.mostHours).default(8),
      awakeHours: z.number().min(0).default(3),
    })
    .prefault({}),
  steps: z.number().min(0).nullable().default(null),
  preferences: z.strictObject(PREFERENCE_FIELDS).partial().default({}),
  camera: camera.nullish(),
  okAfter: seconds.default(6),
  actions: z
    .array(
      z.strictObject({
        at: seconds,
        do: z.enum(['later', 'dismiss', 'carWarning', 'takeBreak', 'resume']),
      }),
    )
    .default([]),
});

/** The drive with its defaults filled in. Throws an error that names each field at fault. */
export function parseDrive(content) {
  const { data, error } = driveFile.safeParse(content);
  if (data) return data;
  const faults = error.issues.map(({ path, message }) =>
    path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message,
  );
  throw new Error(faults.slice(0, 5).join('; '));
}

export function readDriveFile(file) {
  const drive = parseDrive(JSON.parse(new TextDecoder().decode(readFileSync(file))));
  if (drive.camera?.clip) drive.camera.clip = resolve(dirname(file), drive.camera.clip);
  return drive;
}
