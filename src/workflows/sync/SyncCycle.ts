import type { SyncStore } from '../../services/SyncStore';
import type { SyncIndex } from '../../storage/SyncIndex';
import type { Context } from '../Context';
import type { SyncAdapter } from './adapters/SyncAdapter';

export type SyncContext = Omit<Context, 'sync'>;

/** The dependencies of one pull, publish, push and apply cycle. */
export interface SyncCycle {
  context: SyncContext;
  store: SyncStore;
  index: SyncIndex;
  adapters: ReadonlyMap<string, SyncAdapter>;
  signal: AbortSignal;
}
