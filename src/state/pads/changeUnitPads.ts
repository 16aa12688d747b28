import {
  describePadOperation,
  listReplacedPads,
  type PadOperation,
} from '../../music/padEdits/padOperation';
import {
  listFields,
  pickFields,
  type PadUpdate,
} from '../../music/padEdits/padUpdates';
import { isSupertone, padAt, padName } from '../../music/pads';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import { count, listed } from '../../text/quantities';
import { formatReopenAdvice } from '../../text/reopenAdvice';
import { AppError } from '../../types/errors';
import type { Job } from '../../workflows/jobs/Job';
import { needsProjectWrite } from '../../workflows/pads/liveFields';
import {
  rewritePads,
  undoPadRewrite,
  type PadRewrite,
} from '../../workflows/pads/rewritePads';
import {
  writePadSettings,
  type PadWriteResult,
} from '../../workflows/pads/writePadSettings';
import { describePadSounds } from '../../workflows/sounds/describePadSounds';
import { requireWritableUnit } from '../../workflows/unit/connectedUnit';
import { confirmFirstBackup } from '../backups/backupOffer';
import type { Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';
import { confirmStop } from './stopPrompt';

export const PADS_JOB = 'pads';

function runRewrite(
  home: ProjectHome,
  rewrite: (job: Job) => Promise<PadRewrite>,
): Thunk<Promise<PadRewrite>> {
  return async (dispatch, _getState, { clockFollower, jobs }) => {
    if (clockFollower.getStatus().isPlaying) {
      await dispatch(confirmStop('playback'));
    }
    return jobs.run(
      PADS_JOB,
      `Saving the pads of Project ${home.number}`,
      rewrite,
    );
  };
}

function writeOperation(
  home: ProjectHome,
  operation: PadOperation,
): Thunk<Promise<PadRewrite>> {
  return (dispatch, _getState, context) =>
    dispatch(
      runRewrite(home, async job => {
        // How a pad's notes follow its root depends on its sound, so the sounds must be current.
        await describePadSounds(
          context,
          home.serial,
          context.drafts.current(idOfHome(home)).draft.stored,
        );
        return rewritePads(context, home, operation, job);
      }),
    );
}

function writeLiveUpdates(
  home: ProjectHome,
  updates: readonly PadUpdate[],
): Thunk<Promise<PadWriteResult>> {
  return async (dispatch, _getState, context) => {
    const { drafts, jobs, padOverrides } = context;
    const { stored } = drafts.current(idOfHome(home)).draft;
    const hasSupertone = updates.some(({ pad }) =>
      isSupertone(padAt(stored, pad)),
    );
    if (hasSupertone) {
      context.preview.stop();
      await dispatch(confirmStop('supertone'));
      await padOverrides.waitForRelease();
    }
    return jobs.run(PADS_JOB, `Saving ${count(updates.length, 'pad')}`, job =>
      writePadSettings(context, home, updates, {
        ...job,
        isUnitStopped: hasSupertone,
      }),
    );
  };
}

function createFailureError(failures: PadWriteResult['failures']): AppError {
  const causes = new Set(failures.map(({ failure }) => failure.message));
  const names = listed(failures.map(({ pad }) => padName(pad)));
  const subject =
    failures.length === 1 ? `Pad ${names} was` : `Pads ${names} were`;
  return new AppError(
    'notVerified',
    `${subject} not written. ${[...causes].join(' ')}`,
  );
}

/** Writes live, and falls back to a project write for the modes that the unit refuses. */
function saveLiveUpdates(
  home: ProjectHome,
  updates: readonly PadUpdate[],
  isUndo: boolean,
): Thunk {
  return async (dispatch, _getState, { drafts }) => {
    const { stored } = drafts.current(idOfHome(home)).draft;
    const { previous, refused, failures } = await dispatch(
      writeLiveUpdates(home, updates),
    );
    const rewrite =
      refused.length > 0
        ? await dispatch(
            writeOperation(home, { kind: 'settings', updates: refused }),
          )
        : null;
    const undoUpdates = [
      ...previous,
      ...refused.map(({ pad, changes }) => ({
        pad,
        changes: pickFields(padAt(stored, pad), listFields(changes)),
      })),
    ];
    if (undoUpdates.length > 0) {
      const message = isUndo
        ? 'Undone'
        : describePadOperation({ kind: 'settings', updates: undoUpdates });
      const undoThunk = isUndo
        ? undefined
        : toastingFailure(saveLiveUpdates(home, undoUpdates, true));
      dispatch(
        showToast(message + formatReopenAdvice(rewrite?.leftShut), undoThunk),
      );
    }
    if (failures.length > 0) {
      throw createFailureError(failures);
    }
  };
}

function undoRewrite(home: ProjectHome, rewrite: PadRewrite): Thunk {
  return toastingFailure(async (dispatch, _getState, context) => {
    const result = await dispatch(
      runRewrite(home, job => undoPadRewrite(context, home, rewrite, job)),
    );
    dispatch(showToast(`Undone${formatReopenAdvice(result.leftShut)}`));
  });
}

/**
 * Writes `operation` to a loaded project on the connected unit, verifies it and offers Undo. It asks
 * the user whatever the write needs first. Rejects with an `AppError`, which is `cancelled` if they decline.
 */
export function changeUnitPads(
  home: ProjectHome,
  operation: PadOperation,
): Thunk {
  return async (dispatch, _getState, { link, padOverrides }) => {
    requireWritableUnit(link, home.serial);
    await dispatch(confirmFirstBackup());
    if (
      operation.kind === 'settings' &&
      !operation.updates.some(({ changes }) => needsProjectWrite(changes))
    ) {
      return dispatch(saveLiveUpdates(home, operation.updates, false));
    }
    const rewrite = await dispatch(writeOperation(home, operation));
    await padOverrides.clearReplacedPads(home, listReplacedPads(operation));
    dispatch(
      showToast(
        describePadOperation(operation) + formatReopenAdvice(rewrite.leftShut),
        undoRewrite(home, rewrite),
      ),
    );
  };
}
