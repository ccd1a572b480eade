import { useEffect, useState } from 'react';

/** The last answer of `ask`, a memoised async function, or null before the first. */
export function useAnswer(ask) {
  const [answer, setAnswer] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    ask().then((result) => isCurrent && setAnswer(result));
    return () => {
      isCurrent = false;
    };
  }, [ask]);
  return answer;
}
