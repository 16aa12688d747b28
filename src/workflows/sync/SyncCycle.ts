import type { SyncStore } from '../../services/SyncStore';
import type { SyncIndex } from '../../storage/SyncIndex';
import type { SyncAdapter } from './adapters/SyncAdapter';
import type { SyncContext } from './SyncContext';

/** The dependencies of one pull, publish, push and apply cycle. */
export interface SyncCycle {
  context: SyncContext;
  store: SyncStore;
  index: SyncIndex;
  adapters: ReadonlyMap<string, SyncAdapter>;
  signal: AbortSignal;
}
