import { holdsSameProject } from '../../formats/project/compareArchives';
import { slotsUsed } from '../../music/pads';
import {
  describeShortfall,
  getMemoryRequirement,
} from '../../music/restore/cost';
import { memoryCost } from '../../music/sound';
import type { UnitFiles } from '../../services/DeviceLink';
import type { RestoreSummary } from '../../storage/RestoreStore';
import type { StoredSound } from '../../storage/SoundStore';
import { AppError } from '../../types/errors';
import type { Slot } from '../../types/ids';
import type { ByteCount } from '../../types/units';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { ProjectStep, ProjectSteps } from './planProjectSteps';
import type { SoundSteps } from './planSoundSteps';

export interface UnorderedSteps {
  /** The state that the steps were planned from. */
  unit: UnitSnapshot;
  sounds: SoundSteps;
  projects: ProjectSteps;
}

function needsTransfer(
  { number, file }: ProjectStep,
  unit: UnitSnapshot,
): boolean {
  const current = unit.files[number];
  return (
    !current ||
    unit.corruptedProjects.includes(number) ||
    !holdsSameProject(file.bytes, current.bytes)
  );
}

/** Returns uploads that take at least `byteCount`, preferring those that no written project references. */
function selectDeferredSlots(
  { sounds, projects }: UnorderedSteps,
  byteCount: ByteCount,
): Slot[] {
  const referencedSlots = new Set(
    projects.writes.flatMap(({ file }) => slotsUsed(file.project)),
  );
  const candidates = [
    ...sounds.uploads.filter(({ slot }) => !referencedSlots.has(slot)),
    ...sounds.uploads.filter(({ slot }) => referencedSlots.has(slot)),
  ];
  const deferredSlots: Slot[] = [];
  let remainingBytes = byteCount;
  for (const { slot, info } of candidates) {
    if (remainingBytes > 0) {
      deferredSlots.push(slot);
      remainingBytes -= memoryCost(info.size);
    }
  }
  return deferredSlots;
}

/**
 * Throws if `steps` do not fit the unit. Otherwise resolves with the slots to upload after the
 * project writes, which need free memory of their own: an undo may have to refill a unit that was full.
 */
export async function planMemory(
  files: UnitFiles,
  steps: UnorderedSteps,
  { kind, direction }: RestoreSummary,
  signal: AbortSignal,
): Promise<Slot[]> {
  const { sounds, projects } = steps;
  // A move deletes its originals last, so they free nothing in time.
  const removals = kind === 'move' ? [] : sounds.removals;
  const getShortfall = (
    uploads: readonly StoredSound[],
    writes: readonly ProjectStep[],
    unit: UnitSnapshot,
  ): ByteCount =>
    getMemoryRequirement(
      {
        removals,
        uploads: uploads.map(({ info }) => ({ sound: info })),
        writes: writes.map(({ file }) => ({ result: file.project })),
      },
      unit,
    ).shortfall;

  const missingBytes = getShortfall(
    sounds.uploads,
    projects.writes,
    steps.unit,
  );
  if (missingBytes === 0) {
    return [];
  }
  const freeBytes = await files.waitForMemory(
    steps.unit.freeBytes + missingBytes,
    signal,
  );
  const unit = { ...steps.unit, freeBytes };
  const combinedShortfall = getShortfall(sounds.uploads, projects.writes, unit);
  const transfers = projects.writes.filter(step => needsTransfer(step, unit));
  const separateShortfall = Math.max(
    getShortfall(sounds.uploads, [], unit),
    getShortfall([], transfers, unit),
  );
  const shortfall =
    direction === 'revert' ? separateShortfall : combinedShortfall;
  if (shortfall > 0) {
    throw new AppError(
      'notEnoughMemory',
      `${describeShortfall(shortfall)} Delete some sounds and try again.`,
    );
  }
  return selectDeferredSlots(steps, combinedShortfall);
}
