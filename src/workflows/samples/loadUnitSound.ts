import type { Sound } from '../../music/sound';
import type { Serial, Slot } from '../../types/ids';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { requireUnit } from '../unit/connectedUnit';

/** The sound last seen in `slot`. The unit is needed only if the app does not hold its audio. */
export async function loadUnitSound(
  { link, soundCache, sounds }: Context,
  serial: Serial,
  slot: Slot,
  options: WorkOptions,
): Promise<Sound> {
  const cached = soundCache.lastSeen(serial, slot);
  if (cached?.content) {
    return sounds.get({ ...cached, content: cached.content });
  }
  requireUnit(link, serial);
  return sounds.get(
    await soundCache.download({ serial, files: link }, slot, options),
  );
}
