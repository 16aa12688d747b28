import type { SyncStore } from '../../services/SyncStore';
import type { SyncIndex } from '../../storage/SyncIndex';
import type { CoreContext } from '../CoreContext';
import type { SyncAdapter } from './adapters/SyncAdapter';

/** The dependencies of one pull, publish, push and apply cycle. */
export interface SyncCycle {
  context: CoreContext;
  store: SyncStore;
  index: SyncIndex;
  adapters: ReadonlyMap<string, SyncAdapter>;
  signal: AbortSignal;
}
