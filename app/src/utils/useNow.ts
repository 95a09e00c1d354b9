import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** The time, to the minute, so that "Today" turns over on a screen that is left open. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);
  return now;
}
