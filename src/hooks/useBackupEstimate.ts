import { selectUnit } from '../state/connection/slice';
import type { Seconds } from '../types/units';
import { estimateBackupDuration } from '../workflows/backups/estimateBackup';
import type { BackupScope } from '../workflows/backups/readInventory';
import { useAppSelector } from './useStore';
import { useWorkflows } from './useWorkflows';

/** Estimated duration of a backup of the connected unit; 0 without one. */
export function useBackupEstimate(scope: BackupScope): Seconds {
  const context = useWorkflows();
  const unit = useAppSelector(selectUnit);
  return unit ? estimateBackupDuration(context, unit, scope) : 0;
}
