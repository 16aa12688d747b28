import { toFailure } from '../../types/errors';
import { createCancelledError } from '../../types/work';
import type { Context } from '../../workflows/Context';
import { selectIsJobRunning } from '../jobs';
import type { Thunk } from '../store';
import {
  backUpUnit,
  getDefaultBackupName,
  selectLastFullBackup,
  BACKUP_JOB,
} from './backUp';
import { backupFailed, offerClosed, offerOpened } from './backupOfferSlice';

type BackupOfferAnswer = 'backUp' | 'skip' | 'cancel';

/** Uses a dialog, because the sheet that started the write would cover a toast. */
function showBackupFailure(error: unknown): Thunk<void> {
  return dispatch => {
    const { code, message } = toFailure(error);
    if (code !== 'cancelled') {
      dispatch(backupFailed(message));
    }
  };
}

// Functions stay out of the store.
const resolvers = new WeakMap<Context, (answer: BackupOfferAnswer) => void>();

export function answerBackupOffer(answer: BackupOfferAnswer): Thunk<void> {
  return (dispatch, _getState, context) => {
    dispatch(offerClosed());
    resolvers.get(context)?.(answer);
  };
}

/**
 * Call before any write to a unit, outside the job; the write may proceed if it resolves true.
 * Offers a full backup once per unit, and waits for the backup if the user accepts.
 */
export function offerFirstBackup(): Thunk<Promise<boolean>> {
  return async (dispatch, getState, context) => {
    const state = getState();
    const { connection } = state;
    // In these states the write fails with its own, more specific error.
    if (
      connection.state !== 'connected' ||
      connection.restart ||
      !connection.unit.model
    ) {
      return true;
    }
    const { serial, product } = connection.unit;
    // A write queues behind a running backup.
    const isBackingUp = selectIsJobRunning(state, BACKUP_JOB);
    if (
      context.units.get(serial).backupOffered ||
      selectLastFullBackup(state, serial) ||
      isBackingUp
    ) {
      return true;
    }
    if (state.backupOffer.isOpen) {
      return false;
    }

    const answer = await new Promise<BackupOfferAnswer>(resolve => {
      resolvers.set(context, resolve);
      dispatch(offerOpened());
    });
    const scope = { kind: 'system' } as const;
    const request = { scope, name: getDefaultBackupName(product, scope) };
    const mayProceed =
      answer === 'backUp'
        ? await dispatch(backUpUnit(request, serial, showBackupFailure))
        : answer === 'skip';
    if (mayProceed) {
      // If the flag cannot be stored, the only effect is a second offer after a reload.
      await context.units
        .update(serial, { backupOffered: true })
        .catch(() => {});
    }
    return mayProceed;
  };
}

/** Like `offerFirstBackup`, but rejects with `cancelled` if the write may not proceed. */
export function confirmFirstBackup(): Thunk {
  return async dispatch => {
    if (!(await dispatch(offerFirstBackup()))) {
      throw createCancelledError();
    }
  };
}
