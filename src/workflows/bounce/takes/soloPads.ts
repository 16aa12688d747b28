import { ALL_PADS, hasPad } from '../../../music/pads';
import type { ProjectHome } from '../../../storage/ProjectStore';
import { AppError } from '../../../types/errors';
import type { PadId } from '../../../types/ids';
import type { CoreContext } from '../../CoreContext';
import { MUTE, type PadOverride } from '../../pads/padValues';
import { requireWritableUnit } from '../../unit/connectedUnit';

type SoloContext = Pick<CoreContext, 'link' | 'padOverrides'>;

const SOLO_LAYER = 'solo';

/** A pad without a sound is already silent, so it is not written to. */
const MUTE_IF_ASSIGNED: PadOverride = values =>
  Number(values.sym) > 0 ? MUTE(values) : {};

export function needsSolo(audiblePads: readonly PadId[]): boolean {
  return audiblePads.length < ALL_PADS.length;
}

/** Mutes every other pad. The user must have been asked to stop the unit first. */
export async function soloPads(
  { link, padOverrides }: SoloContext,
  home: ProjectHome,
  audiblePads: readonly PadId[],
): Promise<void> {
  requireWritableUnit(link, home.serial);
  const pads = ALL_PADS.filter(id => !hasPad(audiblePads, id));
  const layer = { home, pads, override: MUTE_IF_ASSIGNED };
  const options = { isUnitStopped: true };
  if (await padOverrides.setLayer(SOLO_LAYER, layer, options)) {
    return;
  }
  // A Supertone pad may still be releasing from the previous pass.
  await padOverrides.waitForRelease();
  if (!(await padOverrides.syncPads(options))) {
    throw new AppError(
      'refused',
      'Stop the unit, then arm again. A Supertone pad cannot be muted while it plays.',
    );
  }
}

export function endSolo({ padOverrides }: SoloContext): Promise<void> {
  return padOverrides.clearLayer(SOLO_LAYER);
}
