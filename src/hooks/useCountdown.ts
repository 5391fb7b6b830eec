import { useEffect, useState } from 'react';

/** The whole seconds left until `endsAt` (milliseconds since the epoch), down to zero. */
export function useCountdown(endsAt: number): number {
  const [now, setNow] = useState(Date.now);
  const secondsLeft = Math.max(0, Math.round((endsAt - now) / 1000));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    setNow(Date.now());
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return secondsLeft;
}
