import {
  diffPadFields,
  listFields,
  pickFields,
  type PadUpdate,
} from '../../music/padEdits/padUpdates';
import { isSupertone, padAt } from '../../music/pads';
import type { Pad } from '../../music/project';
import type { UnitFiles } from '../../services/DeviceLink';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import { AppError, hasCode, toFailure, type Failure } from '../../types/errors';
import type { PadId } from '../../types/ids';
import { throwIfCancelled, type WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { requireWritableUnit } from '../unit/connectedUnit';
import { decodeLiveFields, encodeLiveChanges } from './liveFields';
import { hasSameValues } from './padValues';
import { storeLiveUpdates } from './storedPads';

export interface PadWriteResult {
  /** For each pad that was written and verified, the values that it had before. */
  previous: PadUpdate[];
  /** Updates whose mode the unit does not take as metadata. They need a project write. */
  refused: PadUpdate[];
  failures: { pad: PadId; failure: Failure }[];
}

interface WriteOptions extends WorkOptions {
  /** The user has just confirmed that nothing plays. Supertone pads need it. */
  isUnitStopped: boolean;
}

interface PadStates {
  before: Pad;
  after: Pad;
}

/** The metadata words for these two modes are undocumented. */
function hasUndocumentedMode({ timeMode, playMode }: Partial<Pad>): boolean {
  return timeMode === 'reverse' || playMode === 'loop';
}

async function writePad(
  { drafts, padOverrides }: Context,
  files: UnitFiles,
  home: ProjectHome,
  { pad, changes }: PadUpdate,
  isUnitStopped: boolean,
): Promise<PadStates> {
  const stored = padAt(drafts.current(idOfHome(home)).file.project, pad);
  await padOverrides.suspendPad(files, { home, pad }, isUnitStopped);
  const before = decodeLiveFields(
    stored,
    await files.readPad(home.number, pad),
  );
  if (
    before.slot !== stored.slot &&
    ('trimStart' in changes || 'trimLength' in changes)
  ) {
    throw new AppError(
      'conflict',
      'It has another sound on the unit now. Refresh the project first.',
    );
  }
  const values = encodeLiveChanges(before, diffPadFields(before, changes));
  if (Object.keys(values).length === 0) {
    return { before, after: before };
  }
  if (isSupertone(before) && !padOverrides.isUnitSilent(isUnitStopped)) {
    throw new AppError(
      'conflict',
      'A Supertone pad cannot be changed while it sounds. Stop the unit first.',
    );
  }
  const readBack = await files.changePad(home.number, pad, values);
  if (!hasSameValues(readBack, values)) {
    throw new AppError('notVerified', 'The unit did not take the change.');
  }
  return { before, after: decodeLiveFields(before, readBack) };
}

/**
 * Writes the live fields of `updates` that differ on the unit, and reads them back. Playback goes
 * on. A pad that fails does not stop the others. `changeUnitPads` wraps this for screens.
 */
export function writePadSettings(
  context: Context,
  home: ProjectHome,
  updates: readonly PadUpdate[],
  { isUnitStopped, signal, onProgress }: WriteOptions,
): Promise<PadWriteResult> {
  const { drafts, link, padOverrides } = context;
  return link.exclusive(async files => {
    const unit = requireWritableUnit(link, home.serial);
    if (drafts.current(idOfHome(home)).record.pending) {
      throw new AppError(
        'conflict',
        `The last write of Project ${home.number} did not finish. Press Retry first.`,
      );
    }
    const result: PadWriteResult = { previous: [], refused: [], failures: [] };
    const verified: PadUpdate[] = [];
    for (const [index, update] of updates.entries()) {
      const { pad, changes } = update;
      try {
        throwIfCancelled(signal);
        const { before, after } = await writePad(
          context,
          files,
          home,
          update,
          isUnitStopped,
        );
        verified.push({ pad, changes: after });
        result.previous.push({
          pad,
          changes: pickFields(before, listFields(changes)),
        });
      } catch (error) {
        const isRefusal =
          hasCode(error, 'refused') || hasCode(error, 'notVerified');
        if (isRefusal && hasUndocumentedMode(changes)) {
          result.refused.push(update);
        } else {
          result.failures.push({ pad, failure: toFailure(error) });
        }
      }
      onProgress?.((index + 1) / updates.length);
    }
    // Queued behind this job. It reapplies the overrides that `writePad` suspended.
    padOverrides.trySyncPads();
    await storeLiveUpdates(context, home, unit, verified);
    return result;
  });
}
