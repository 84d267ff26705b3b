import { useEffect, useState } from 'react';
import { useServices } from '../providers/ServicesContext';

const UPDATE_INTERVAL_MS = 60_000;

/** The current time, updated each minute so that labels such as "Today" stay true. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const intervalId = setInterval(() => setNow(clock.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock]);
  return now;
}
