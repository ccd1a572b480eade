const FADE_S = 0.005;

export const sine = (hz, t) => Math.sin(2 * Math.PI * hz * t);

/** 1 from 0 to `length` seconds and 0 outside, with edges just soft enough not to click. */
export const gate = (t, length) => Math.max(0, Math.min(1, t / FADE_S, (length - t) / FADE_S));
