import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { Services } from '../services/Services';
import { Startup, type StartupPhase } from '../state/Startup';

interface StartupControls {
  phase: StartupPhase;
  retry(): void;
  takeOver(): void;
}

export function useStartup(services: Services): StartupControls {
  const [startup] = useState(() => new Startup(services));
  const phase = useSyncExternalStore(startup.onChange, () => startup.phase);
  const retry = useCallback(() => startup.open(), [startup]);
  const takeOver = useCallback(() => startup.takeOver(), [startup]);
  useEffect(() => {
    startup.begin();
    return () => {
      startup.stop();
    };
  }, [startup]);
  return { phase, retry, takeOver };
}
