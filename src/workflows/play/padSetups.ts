import {
  diffPadFields,
  listFields,
  pickFields,
} from '../../music/padEdits/padUpdates';
import type { Pad } from '../../music/project';
import { getPadKey, type PadAddress } from '../../storage/PadOverrideStore';
import type { PadSetupRecord } from '../../storage/PadSetupStore';

/** The set-up of the pad at `address`, unless `currentPad` has since got other values for its `expectedFields`. */
export function findActiveSetup(
  setups: readonly PadSetupRecord[],
  address: PadAddress,
  currentPad: Pad,
): PadSetupRecord | null {
  const setup = setups.find(({ id }) => id === getPadKey(address));
  if (!setup) {
    return null;
  }
  const changedFields = listFields(
    diffPadFields(currentPad, setup.expectedFields),
  );
  return changedFields.length === 0 ? setup : null;
}

/** Extends the pad's active set-up, if any, so that one undo reverts both. */
export function buildSetupRecord(
  setups: readonly PadSetupRecord[],
  address: PadAddress,
  currentPad: Pad,
  changes: Partial<Pad>,
): PadSetupRecord {
  const activeSetup = findActiveSetup(setups, address, currentPad);
  return {
    ...address,
    id: getPadKey(address),
    previousFields: {
      ...pickFields(currentPad, listFields(changes)),
      ...activeSetup?.previousFields,
    },
    expectedFields: {
      ...activeSetup?.expectedFields,
      ...changes,
      slot: currentPad.slot,
    },
  };
}
