import { slotsUsed } from '../../music/pads';
import type { Project } from '../../music/project';
import type { Serial } from '../../types/ids';
import type { Context } from '../Context';
import { requireUnit } from '../unit/visitUnit';

/** Brings the names of a project's sounds up to date. It opens no stream, so notes go on playing. */
export async function describePadSounds(
  { link, soundCache }: Context,
  serial: Serial,
  project: Project,
): Promise<void> {
  requireUnit(link, serial);
  const source = { serial, files: link };
  const slots = new Set(slotsUsed(project));
  const listed = await soundCache.list(source);
  // Holds back background reads, so that no thumbnail is read between two names.
  const releaseLink = link.reserveForNotes();
  try {
    for (const sound of listed.filter(({ slot }) => slots.has(slot))) {
      requireUnit(link, serial);
      await soundCache.describe(source, sound);
    }
  } finally {
    releaseLink();
  }
}
