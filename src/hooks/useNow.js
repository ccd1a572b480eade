import { useEffect, useState } from 'react';
import { SECOND } from '../constants/time.js';

const REFRESH_MS = 10 * SECOND;

/** The phone's time, for set-up screens that may stay open a while. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
