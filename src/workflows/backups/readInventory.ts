import { NOTHING_KEPT } from '../../music/keptByApp';
import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import { slotsUsed } from '../../music/pads';
import type { ListedSound } from '../../services/DeviceLink';
import type { AbsenceReason, BackupManifest } from '../../storage/BackupStore';
import { idOfHome } from '../../storage/ProjectStore';
import { hasCode } from '../../types/errors';
import type { ProjectNumber, Slot } from '../../types/ids';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { UnitVisit } from '../unit/UnitVisit';

export type BackupScope =
  { kind: 'system' } | { kind: 'project'; number: ProjectNumber };

/** A backup before its downloads: every sound in `downloads` is `pending` in `manifest`. */
export interface Inventory {
  manifest: BackupManifest;
  downloads: ListedSound[];
}

/** Classifies an error that affects a single file. Rethrows any other `error`. */
export function getAbsenceReason(error: unknown): AbsenceReason {
  if (hasCode(error, 'damagedSound')) {
    return 'damaged';
  }
  if (hasCode(error, 'refused') || hasCode(error, 'unexpected')) {
    return 'unreadable';
  }
  throw error;
}

/** Adds project `number` to `manifest`, and returns the slots that it references. */
async function addProject(
  { content, drafts }: Context,
  visit: UnitVisit,
  manifest: BackupManifest,
  number: ProjectNumber,
  job: Job,
): Promise<Slot[]> {
  try {
    const { file } = await visit.readProject(number, job);
    if (!file) {
      manifest.absentProjects.push({ number, reason: 'damaged' });
      return [];
    }
    const record = drafts.record(
      idOfHome({ serial: visit.unit.serial, number }),
    );
    manifest.projects.push({
      number,
      content: await content.put(file.bytes),
      size: file.bytes.length,
      kept: record?.kept ?? NOTHING_KEPT,
    });
    return slotsUsed(file.project);
  } catch (error) {
    manifest.absentProjects.push({ number, reason: getAbsenceReason(error) });
    return [];
  }
}

async function addSound(
  context: Context,
  { unit, files }: UnitVisit,
  { manifest, downloads }: Inventory,
  entry: ListedSound,
): Promise<void> {
  const { slot } = entry;
  try {
    const source = { serial: unit.serial, files };
    const { info, content } = await context.soundCache.describe(source, entry);
    if (content && (await context.content.isIntact(content))) {
      manifest.sounds.push({ slot, info, content });
    } else {
      manifest.absentSounds.push({ slot, name: info.name, reason: 'pending' });
      downloads.push(entry);
    }
  } catch (error) {
    manifest.absentSounds.push({
      slot,
      name: '',
      reason: getAbsenceReason(error),
    });
  }
}

/** Reads the projects and sound metadata in `scope`, and lists the audio that is not cached. */
export async function readInventory(
  context: Context,
  visit: UnitVisit,
  scope: BackupScope,
  job: Job,
): Promise<Inventory> {
  const manifest: BackupManifest = {
    projects: [],
    sounds: [],
    absentProjects: [],
    absentSounds: [],
  };
  const numbers =
    scope.kind === 'system' ? numbersUpTo(PROJECT_COUNT) : [scope.number];
  const projectsJob = job.part(0, 0.6);
  const referencedSlots: Slot[] = [];
  for (const [index, number] of numbers.entries()) {
    const readJob = projectsJob.part(
      index / numbers.length,
      (index + 1) / numbers.length,
      `Reading Project ${number}`,
    );
    const slots = await addProject(context, visit, manifest, number, readJob);
    referencedSlots.push(...slots);
  }

  const soundsJob = job.part(0.6, 1, 'Checking which sounds are new');
  const listing = await context.soundCache.list({
    serial: visit.unit.serial,
    files: visit.files,
  });
  const entries = listing.filter(
    ({ slot }) => scope.kind === 'system' || referencedSlots.includes(slot),
  );
  const inventory: Inventory = { manifest, downloads: [] };
  for (const [index, entry] of entries.entries()) {
    await job.checkpoint();
    await addSound(context, visit, inventory, entry);
    soundsJob.onProgress((index + 1) / entries.length);
  }
  return inventory;
}
