import { createContext, useContext } from 'react';
import type { Host } from '../services/Host';
import type { Context } from '../workflows/Context';

export const WorkflowsContext = createContext<Context | null>(null);

/** For hooks that follow what stays out of the store: bytes, audio and playheads. */
export function useWorkflows(): Context {
  const context = useContext(WorkflowsContext);
  if (!context) {
    throw new Error('useWorkflows needs a running app above it.');
  }
  return context;
}

export function useHost(): Host {
  return useWorkflows().services.host;
}
