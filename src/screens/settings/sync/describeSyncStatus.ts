import { format } from 'date-fns/format';
import { count } from '../../../text/quantities';
import type { SyncStatus } from '../../../workflows/sync/SyncEngine';

export function describeSyncStatus(status: SyncStatus): string {
  switch (status.state) {
    case 'off':
      return 'Off';
    case 'syncing':
      return 'Syncing…';
    case 'paused':
      return 'Sync paused';
    case 'synced':
      return status.deferredCount > 0
        ? `${count(status.deferredCount, 'change')} still to come`
        : `Synced at ${format(status.syncedAt, 'HH:mm')}`;
  }
}
