// zod's small build: each field is checked alone, so one damaged field costs no other.
import * as z from 'zod/mini';
import { CATEGORIES } from '../constants/categories.js';
import { SCHEDULE, SCORE } from './thresholds.js';

const between = (least, most) => z.number().check(z.gte(least), z.lte(most));

export const SENSITIVITIES = Object.keys(SCORE.sensitivityShift);

const knownCategories = z.pipe(
  z.array(z.unknown()),
  z.transform((stored) => CATEGORIES.filter((category) => stored.includes(category))),
);

export const PREFERENCE_FIELDS = {
  categories: z.pipe(knownCategories, z.array(z.string()).check(z.minLength(1))),
  breakIntervalMin: between(SCHEDULE.intervalMin.least, SCHEDULE.intervalMin.most),
  sensitivity: z.enum(SENSITIVITIES),
  alertVolume: between(0, 1),
  vibration: z.boolean(),
  healthEnabled: z.boolean(),
  noticeSeen: z.boolean(),
};

export const DEFAULT_PREFERENCES = {
  categories: ['restArea'],
  breakIntervalMin: 120,
  sensitivity: 'normal',
  alertVolume: 1,
  vibration: true,
  healthEnabled: false,
  noticeSeen: false,
};

/** Exactly the seven fields: each from `stored` if it is sound there, else from `fallback`. */
export const preferencesFrom = (stored, fallback = DEFAULT_PREFERENCES) =>
  Object.fromEntries(
    Object.entries(PREFERENCE_FIELDS).map(([name, field]) => [
      name,
      field.safeParse(stored?.[name]).data ?? fallback[name],
    ]),
  );
