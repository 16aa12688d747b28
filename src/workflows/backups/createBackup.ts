import equal from 'fast-deep-equal';
import type { UnitIdentity } from '../../services/DeviceLink';
import type {
  BackupHeader,
  BackupId,
  BackupManifest,
  BackupRecord,
} from '../../storage/BackupStore';
import { formatSize } from '../../text/quantities';
import { AppError } from '../../types/errors';
import { sumSizes } from '../../types/numbers';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { newId, timeNow } from '../stamps';
import type { UnitVisit } from '../unit/UnitVisit';
import { downloadSounds } from './downloadSounds';
import {
  estimateBackupDuration,
  estimateInventoryDuration,
} from './estimateBackup';
import {
  readInventory,
  type BackupScope,
  type Inventory,
} from './readInventory';

export interface BackupRequest {
  scope: BackupScope;
  name: string;
  /** An incomplete backup to finish. It is left as it is if the unit no longer has all of its contents. */
  resumedId?: BackupId;
}

function buildHeader(
  unit: UnitIdentity,
  { scope, name }: BackupRequest,
): BackupHeader {
  const { model, serial, sku, baseSku, firmware } = unit;
  if (!model) {
    throw new AppError(
      'readOnly',
      'Padloft does not know this model, so it cannot back it up.',
    );
  }
  const now = timeNow();
  return {
    id: newId(),
    kind: scope.kind,
    source: 'device',
    name,
    notes: '',
    model,
    serial,
    sku,
    baseSku,
    firmware,
    madeAt: now,
    createdAt: now,
    updatedAt: now,
  };
}

/** True if replacing `previous` with `current` loses no project and no sound. */
function isSuperset(
  current: BackupManifest,
  previous: BackupManifest,
): boolean {
  const projects = new Map(
    current.projects.map(({ number, content }) => [number, content]),
  );
  const sounds = new Map(current.sounds.map(sound => [sound.slot, sound]));
  return (
    previous.projects.every(
      ({ number, content }) => projects.get(number) === content,
    ) && previous.sounds.every(sound => equal(sounds.get(sound.slot), sound))
  );
}

async function findReplaceableId(
  { backups }: Context,
  { resumedId }: BackupRequest,
  manifest: BackupManifest,
): Promise<BackupId | null> {
  if (!resumedId || !backups.getSummary(resumedId)) {
    return null;
  }
  const previous = await backups.loadRecord(resumedId);
  return isSuperset(manifest, previous) ? resumedId : null;
}

async function requireDiskSpace(
  { services }: Context,
  { downloads }: Inventory,
): Promise<void> {
  const requiredBytes = sumSizes(downloads);
  const shortfall = requiredBytes - (await services.files.freeSpace());
  if (shortfall > 0) {
    throw new AppError(
      'storage',
      `Padloft needs ${formatSize(shortfall)} more storage for this backup. Free some space on this phone or computer and try again.`,
    );
  }
}

/** Backs up the visited unit. An unreadable file is listed as absent and does not end the backup. */
export async function createBackup(
  context: Context,
  visit: UnitVisit,
  request: BackupRequest,
  job: Job,
): Promise<BackupRecord> {
  const { unit, files } = visit;
  const { scope } = request;
  const header = buildHeader(unit, request);
  const inventoryFraction =
    estimateInventoryDuration(scope) /
    estimateBackupDuration(context, unit, scope);
  const inventory = await readInventory(
    context,
    visit,
    scope,
    job.part(0, inventoryFraction),
  );
  const { manifest, downloads } = inventory;
  if (scope.kind === 'project' && manifest.projects.length === 0) {
    throw new AppError(
      'damagedProject',
      `Project ${scope.number} on the sampler cannot be read, so it was not backed up.`,
    );
  }
  await requireDiskSpace(context, inventory);
  const id = (await findReplaceableId(context, request, manifest)) ?? header.id;
  return downloadSounds(
    context,
    { serial: unit.serial, files },
    { ...header, ...manifest, id },
    downloads,
    job.part(inventoryFraction, 1),
  );
}
