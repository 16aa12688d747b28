import { LAST_SLOT } from '../../music/limits';
import type { PadValues } from '../../services/DeviceLink';
import type { PadOverrideRecord } from '../../storage/PadOverrideStore';

/** Maps a pad's values to the ones to replace, which must be within the unit's ranges. */
export type PadOverride = (values: PadValues) => PadValues;

/** The unit rounds pitch to hundredths of a semitone. */
const NUMERIC_TOLERANCE = 0.006;

/** A pad has no mute flag. */
export const MUTE: PadOverride = () => ({ 'sound.amplitude': 0 });

function isSameValue(a: PadValues[string], b: PadValues[string]): boolean {
  if (typeof a === 'number' && typeof b === 'number') {
    return Math.abs(a - b) < NUMERIC_TOLERANCE;
  }
  return a === b;
}

export function hasSupertoneSlot(values: PadValues): boolean {
  return Number(values.sym) > LAST_SLOT;
}

/** The entries of `target` that differ from `current`. */
export function diffValues(current: PadValues, target: PadValues): PadValues {
  return Object.fromEntries(
    Object.entries(target).filter(
      ([key, value]) => !isSameValue(current[key], value),
    ),
  );
}

export function hasSameValues(current: PadValues, target: PadValues): boolean {
  return Object.keys(diffValues(current, target)).length === 0;
}

/** The pad without the app's temporary values. A value that the user has changed since is kept. */
export function getOriginalValues(
  current: PadValues,
  record: PadOverrideRecord | null,
): PadValues {
  if (!record) {
    return current;
  }
  const revertedEntries = Object.entries(record.originalValues).filter(
    ([key]) =>
      record.writtenValues.some(written =>
        isSameValue(written[key], current[key]),
      ),
  );
  return { ...current, ...Object.fromEntries(revertedEntries) };
}

export function applyOverrides(
  original: PadValues,
  overrides: readonly PadOverride[],
): PadValues {
  return overrides.reduce(
    (values, override) => ({ ...values, ...override(values) }),
    original,
  );
}
