import { slotsUsed } from '../../music/pads';
import { estimateDownloadDuration } from '../../music/restore/cost';
import { memoryCost } from '../../music/sound';
import type { UnitInfo } from '../../services/DeviceLink';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import type { ByteCount, Seconds } from '../../types/units';
import type { Context } from '../Context';
import type { BackupScope } from './readInventory';

/** Assumed for a sound whose metadata has not been read. */
const TYPICAL_SOUND_BYTES: ByteCount = 100_000;

/** Typical time for two project switches, the project reads and the metadata reads. */
export function estimateInventoryDuration(scope: BackupScope): Seconds {
  return scope.kind === 'system' ? 10 : 4;
}

function getUncachedUnitBytes(
  { soundCache }: Context,
  unit: UnitInfo,
): ByteCount {
  const cachedBytes = soundCache
    .all()
    .filter(({ serial, content }) => serial === unit.serial && content)
    .reduce((total, { info }) => total + memoryCost(info.size), 0);
  return Math.max(0, unit.capacityBytes - unit.freeBytes - cachedBytes);
}

function getUncachedProjectBytes(
  { drafts, soundCache }: Context,
  home: ProjectHome,
): ByteCount {
  const view = drafts
    .views()
    .find(({ record }) => record.id === idOfHome(home));
  const slots = view?.draft ? slotsUsed(view.draft.stored) : [];
  return slots
    .map(slot => soundCache.lastSeen(home.serial, slot))
    .filter(sound => !sound?.content)
    .reduce(
      (total, sound) => total + (sound?.info.size ?? TYPICAL_SOUND_BYTES),
      0,
    );
}

/** Estimates from cached metadata only, so it needs no request to the unit. */
export function estimateBackupDuration(
  context: Context,
  unit: UnitInfo,
  scope: BackupScope,
): Seconds {
  const downloadBytes =
    scope.kind === 'system'
      ? getUncachedUnitBytes(context, unit)
      : getUncachedProjectBytes(context, {
          serial: unit.serial,
          number: scope.number,
        });
  return (
    estimateInventoryDuration(scope) + estimateDownloadDuration([downloadBytes])
  );
}
