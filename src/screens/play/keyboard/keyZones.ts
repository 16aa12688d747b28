import {
  BLACK_HEIGHT_RATIO,
  findKeyAtPoint,
  layOutKeys,
  type KeyRect,
} from '../../../components/piano/keyGeometry';
import { getOctaveRoot } from '../../../music/chords/chords';
import { clamp } from '../../../music/limits';
import { getTouchVelocity } from '../../../music/recording/padVelocity';
import { CHROMATIC, isWhiteKey, listScalePitches } from '../../../music/scales';
import type { PressedKey } from '../../../workflows/play/Instrument';

const MIN_WHITE_WIDTH = 44;
const MIN_WHITE_COUNT = 7;
const MAX_WHITE_COUNT = 22;

/** As many keys as fit, from the C of `octave`. The widest keyboard starts one octave lower. */
export function layOutKeyboard(
  octave: number,
  width: number,
  height: number,
): KeyRect[] {
  const whiteCount = clamp(
    Math.floor(width / MIN_WHITE_WIDTH),
    MIN_WHITE_COUNT,
    MAX_WHITE_COUNT,
  );
  const lowestPitch = getOctaveRoot(
    whiteCount === MAX_WHITE_COUNT ? octave - 1 : octave,
  );
  const whitePitches = listScalePitches(CHROMATIC)
    .filter(pitch => pitch >= lowestPitch && isWhiteKey(pitch))
    .slice(0, whiteCount);
  return layOutKeys(lowestPitch, Math.max(...whitePitches), { width, height });
}

/**
 * The y coordinates between a key's zones, from the front edge up. A white key divides only
 * its full-width part, so that every zone can be hit. Its last zone continues between the black keys.
 */
export function listZoneBoundaries(
  { isWhite, height }: KeyRect,
  zoneCount: number,
): number[] {
  const dividedHeight = isWhite ? height * (1 - BLACK_HEIGHT_RATIO) : height;
  return Array.from(
    { length: zoneCount - 1 },
    (_, index) => height - ((index + 1) * dividedHeight) / zoneCount,
  );
}

/** Velocity rises from 1 at the top of a zone to 127 at its bottom. */
export function getKeyAtTouch(
  keys: readonly KeyRect[],
  zoneCount: number,
  { x, y }: { x: number; y: number },
): PressedKey {
  const key = findKeyAtPoint(keys, x, y);
  const boundaries = listZoneBoundaries(key, zoneCount);
  const zone = boundaries.filter(boundary => y < boundary).length;
  const top = boundaries[zone] ?? 0;
  const bottom = boundaries[zone - 1] ?? key.height;
  return {
    root: key.pitch,
    inversion: zone,
    velocity: getTouchVelocity(y - top, bottom - top),
  };
}
