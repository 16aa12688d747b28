import { clamp } from '../../music/limits';
import { isWhiteKey } from '../../music/scales';
import type { MidiPitch } from '../../types/units';

const BLACK_WIDTH_RATIO = 0.62;
export const BLACK_HEIGHT_RATIO = 0.54;

/** A key's rectangle. Every key starts at the keyboard's top edge. */
export interface KeyRect {
  pitch: MidiPitch;
  isWhite: boolean;
  left: number;
  width: number;
  height: number;
}

/** Lays out a horizontal keyboard in pitch order. Both ends are inclusive and must be white keys. */
export function layOutKeys(
  lowestPitch: MidiPitch,
  highestPitch: MidiPitch,
  size: { width: number; height: number },
): KeyRect[] {
  const pitches = Array.from(
    { length: highestPitch - lowestPitch + 1 },
    (_, index) => lowestPitch + index,
  );
  const whiteWidth = size.width / pitches.filter(isWhiteKey).length;
  let whiteCount = 0;
  return pitches.map(pitch => {
    const isWhite = isWhiteKey(pitch);
    const width = isWhite ? whiteWidth : whiteWidth * BLACK_WIDTH_RATIO;
    const height = isWhite ? size.height : size.height * BLACK_HEIGHT_RATIO;
    const left = whiteCount * whiteWidth - (isWhite ? 0 : width / 2);
    whiteCount += isWhite ? 1 : 0;
    return { pitch, isWhite, left, width, height };
  });
}

/** The key at (`x`, `y`), or the nearest one for a point outside the keyboard. */
export function findKeyAtPoint(
  keys: readonly KeyRect[],
  x: number,
  y: number,
): KeyRect {
  const blackKey = keys.find(
    key =>
      !key.isWhite &&
      y < key.height &&
      x >= key.left &&
      x < key.left + key.width,
  );
  const whiteKeys = keys.filter(key => key.isWhite);
  const whiteIndex = Math.floor(x / whiteKeys[0].width);
  return blackKey ?? whiteKeys[clamp(whiteIndex, 0, whiteKeys.length - 1)];
}
