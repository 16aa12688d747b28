import type { PadValues, UnitFiles } from '../../services/DeviceLink';
import type {
  PadAddress,
  PadOverrideRecord,
  PadOverrideStore,
} from '../../storage/PadOverrideStore';
import { padName } from '../../music/pads';
import { AppError } from '../../types/errors';
import {
  applyOverrides,
  diffValues,
  getOriginalValues,
  hasSameValues,
  hasSupertoneSlot,
  type PadOverride,
} from './padValues';

/** An empty `overrides` restores the pad. */
export interface PadTarget extends PadAddress {
  overrides: readonly PadOverride[];
}

interface PadWrite extends PadTarget {
  currentValues: PadValues;
  originalValues: PadValues;
  targetValues: PadValues;
}

interface WriteEnvironment {
  files: UnitFiles;
  store: PadOverrideStore;
  /** Called immediately before each write to a Supertone pad. */
  canChangeSupertone(): boolean;
}

async function planWrite(
  { files, store }: WriteEnvironment,
  target: PadTarget,
): Promise<PadWrite> {
  const currentValues = await files.readPad(target.home.number, target.pad);
  const originalValues = getOriginalValues(
    currentValues,
    store.findRecord(target),
  );
  const targetValues = applyOverrides(originalValues, target.overrides);
  return { ...target, currentValues, originalValues, targetValues };
}

function toRecord(
  { home, pad, originalValues }: PadWrite,
  writtenValues: PadValues[],
): PadOverrideRecord {
  return { home, pad, originalValues, writtenValues };
}

/** Resolves false if the write was deferred because the pad is a Supertone pad that may be sounding. */
async function sendWrite(
  { files, canChangeSupertone }: WriteEnvironment,
  { home, pad, currentValues, targetValues }: PadWrite,
): Promise<boolean> {
  if (hasSameValues(currentValues, targetValues)) {
    return true;
  }
  if (hasSupertoneSlot(currentValues) && !canChangeSupertone()) {
    return false;
  }
  const changes = diffValues(currentValues, targetValues);
  const readBack = await files.changePad(home.number, pad, changes);
  if (!hasSameValues(readBack, changes)) {
    throw new AppError(
      'notVerified',
      `Pad ${padName(pad)} did not take the change.`,
    );
  }
  return true;
}

/** Stores each pad's original values durably, then writes its target. Resolves with the targets reached. */
export async function writeOverrides(
  environment: WriteEnvironment,
  targets: readonly PadTarget[],
): Promise<PadTarget[]> {
  const writes: PadWrite[] = [];
  for (const target of targets) {
    writes.push(await planWrite(environment, target));
  }
  // A restore needs no new record, so it also works when the disk is full.
  await environment.store.writeRecords(
    writes
      .filter(write => write.overrides.length > 0)
      .map(write => toRecord(write, [write.currentValues, write.targetValues])),
  );

  const reachedTargets: PadTarget[] = [];
  const overriddenPads: PadOverrideRecord[] = [];
  const restoredPads: PadAddress[] = [];
  for (const write of writes) {
    const isWritten = await sendWrite(environment, write);
    const values = isWritten ? write.targetValues : write.currentValues;
    if (isWritten) {
      reachedTargets.push(write);
    }
    if (hasSameValues(values, write.originalValues)) {
      restoredPads.push(write);
    } else {
      overriddenPads.push(toRecord(write, [values]));
    }
  }
  await environment.store.writeRecords(overriddenPads, restoredPads);
  return reachedTargets;
}
