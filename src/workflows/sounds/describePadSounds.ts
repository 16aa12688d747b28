import { slotsUsed } from '../../music/pads';
import type { Project } from '../../music/project';
import type { Serial } from '../../types/ids';
import type { Context } from '../Context';
import { requireUnit } from '../unit/connectedUnit';

/** Brings the names of a project's sounds up to date. It opens no stream, so notes go on playing. */
export async function describePadSounds(
  { link, soundCache }: Context,
  serial: Serial,
  project: Project,
): Promise<void> {
  const slots = new Set(slotsUsed(project));
  await link.exclusive(async files => {
    requireUnit(link, serial);
    const source = { serial, files };
    const listing = await soundCache.list(source);
    await soundCache.describeBatch(
      source,
      listing.filter(({ slot }) => slots.has(slot)),
    );
  });
}
