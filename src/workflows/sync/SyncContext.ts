import type { Context } from '../Context';

export type SyncContext = Omit<Context, 'sync'>;
