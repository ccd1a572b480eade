/**
 * Calls `action` at once and resolves to its result, or to `fallback` if it throws or rejects.
 * For device calls whose failure must never reach the drive.
 */
export async function attempt(action, fallback) {
  try {
    return await action();
  } catch {
    return fallback;
  }
}

/** Like `attempt`, but also gives up after `limitMs`. */
export function attemptWithin(limitMs, action, fallback) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(fallback), limitMs);
    attempt(action, fallback).then((result) => {
      clearTimeout(timer);
      resolve(result);
    });
  });
}
