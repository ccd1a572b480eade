export const wait = (clock, ms) => new Promise((resolve) => clock.after(ms, resolve));
