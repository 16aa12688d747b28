import type { Slot } from '../../types/ids';
import type { ByteCount } from '../../types/units';
import { getNumberedEntries } from '../backup';
import { memoryCost } from '../sound';
import { getMemoryRequirement } from './cost';
import type { RestoreAnalysis } from './plan';
import { replacesContents, type PlanInput } from './request';

interface RemovalCandidate {
  slot: Slot;
  size: ByteCount;
}

/** Returns the slots of the unit's sounds that the restore uses in place of an upload. */
export function getReusedSlots({ reused, absent }: RestoreAnalysis): Set<Slot> {
  const substitutes = absent.filter(({ outcome }) => outcome === 'unitsSound');
  return new Set([
    ...reused.map(({ to }) => to),
    ...substitutes.map(({ slot }) => slot),
  ]);
}

/** Returns how much memory removing sounds has to free, or 0 if that is needless or cannot help. */
export function getBytesToFree(
  analysis: RestoreAnalysis,
  { unit, request }: Pick<PlanInput, 'unit' | 'request'>,
): ByteCount {
  const { needed, shortfall } = getMemoryRequirement(
    { ...analysis, removals: [] },
    unit,
  );
  return replacesContents(request) || needed > unit.capacityBytes
    ? 0
    : shortfall;
}

/** Returns the slots of `request.removableSounds` to delete. It is empty if the restore fits anyway. */
export function planRequestedRemovals(
  analysis: RestoreAnalysis,
  input: PlanInput,
): Slot[] {
  const { unit, request } = input;
  if (getBytesToFree(analysis, input) === 0) {
    return [];
  }
  const reusedSlots = getReusedSlots(analysis);
  return getNumberedEntries(request.removableSounds ?? {})
    .filter(([slot, { size }]) => unit.sounds[slot]?.size === size)
    .map(([slot]) => slot)
    .filter(slot => !reusedSlots.has(slot));
}

/**
 * Returns the fewest `candidates` that free `bytesToFree`, or all of them if they free less.
 * The last one is the smallest that suffices.
 */
export function suggestRemovals(
  candidates: readonly RemovalCandidate[],
  bytesToFree: ByteCount,
): Slot[] {
  const ascending = [...candidates].sort((a, b) => a.size - b.size);
  const slots: Slot[] = [];
  let remainingBytes = bytesToFree;
  while (remainingBytes > 0 && ascending.length > 0) {
    const sufficientIndex = ascending.findIndex(
      ({ size }) => memoryCost(size) >= remainingBytes,
    );
    const index = sufficientIndex >= 0 ? sufficientIndex : ascending.length - 1;
    const [{ slot, size }] = ascending.splice(index, 1);
    slots.push(slot);
    remainingBytes -= memoryCost(size);
  }
  return slots;
}
