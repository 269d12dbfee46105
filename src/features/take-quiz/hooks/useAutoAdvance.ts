import {useEffect, useEffectEvent, useState} from 'react';

const FEEDBACK_DURATION_MS = 1500;

/** Calls `onAdvance` once the feedback time has passed and `isPaused` is false. */
export function useAutoAdvance(isPaused: boolean, onAdvance: () => void): void {
  const [hasElapsed, setHasElapsed] = useState(false);
  const advance = useEffectEvent(onAdvance);

  useEffect(() => {
    const timeout = setTimeout(() => setHasElapsed(true), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  useEffect(() => {
    if (hasElapsed && !isPaused) {
      advance();
    }
  }, [hasElapsed, isPaused]);
}
