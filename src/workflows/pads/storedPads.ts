import equal from 'fast-deep-equal';
import { encodeProject } from '../../formats/project/encodeProject';
import type { PadUpdate } from '../../music/padEdits/padUpdates';
import { padAt, slotsUsed, withPad } from '../../music/pads';
import type { UnitIdentity } from '../../services/DeviceLink';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import type { PadId } from '../../types/ids';
import type { Context } from '../Context';
import { writeTargetOf } from '../drafts/writeTarget';
import { describePadSounds } from '../sounds/describePadSounds';
import { adoptReading } from '../unit/adoptReading';
import { requireUnit } from '../unit/connectedUnit';
import { decodeLiveFields } from './liveFields';

/**
 * Patches the stored project with values read from the unit's pads. Reading the project again
 * would not do: the unit saves its open project late. The caller holds the link.
 */
export async function storeLiveUpdates(
  context: Context,
  home: ProjectHome,
  unit: UnitIdentity,
  updates: readonly PadUpdate[],
): Promise<void> {
  const { file } = context.drafts.current(idOfHome(home));
  const project = updates.reduce(
    (result, { pad, changes }) =>
      withPad(result, pad, { ...padAt(result, pad), ...changes }),
    file.project,
  );
  const bytes = encodeProject(
    project,
    file,
    writeTargetOf(context.units, unit),
  );
  if (bytes !== file.bytes) {
    await adoptReading(context, unit, home.number, bytes);
  }
}

/** Updates the stored project after `pads` were changed on the unit. It opens no stream. */
export async function refreshPads(
  context: Context,
  home: ProjectHome,
  pads: readonly PadId[],
): Promise<void> {
  const { drafts, link, padOverrides } = context;
  const id = idOfHome(home);
  const previousSlots = slotsUsed(drafts.current(id).file.project);
  await link.exclusive(async files => {
    const unit = requireUnit(link, home.serial);
    const { record, file } = drafts.current(id);
    // Neither temporary values nor an unverified write may become the stored version.
    if (record.pending) {
      return;
    }
    const readablePads = pads.filter(
      pad => !padOverrides.isOverridden({ home, pad }),
    );
    const updates: PadUpdate[] = [];
    for (const pad of readablePads) {
      const values = await files.readPad(home.number, pad);
      updates.push({
        pad,
        changes: decodeLiveFields(padAt(file.project, pad), values),
      });
    }
    await storeLiveUpdates(context, home, unit, updates);
  });
  const { project } = drafts.current(id).file;
  if (!equal(slotsUsed(project), previousSlots)) {
    await describePadSounds(context, home.serial, project);
  }
}
