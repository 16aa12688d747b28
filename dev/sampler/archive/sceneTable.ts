import { oneTo, startsWith } from '../bytes';

export const SHORT_FORM = 612;
export const LONG_FORM = 712;
export const SELECTED_SCENE = 604;
export const SCENE_COUNT = 608;
export const SONG_LENGTH = 612;
export const FILLER = [0, 0, 0, 0, 4, 4];
export const OLD_FILLER = [1, 1, 1, 1, 4, 4];

export function sceneOffset(scene: number): number {
  return 1 + 6 * scene;
}

export function songOf(table: Uint8Array): number[] {
  const first = SONG_LENGTH + 1;
  return Array.from(table.subarray(first, first + (table[SONG_LENGTH] ?? 0)));
}

/** For each scene in use: its four pattern numbers, then its time signature. */
export function scenesInUse(table: Uint8Array): Uint8Array[] {
  const rows = oneTo(99).map(scene =>
    table.subarray(sceneOffset(scene), sceneOffset(scene + 1)),
  );
  const filler = startsWith(rows[98], OLD_FILLER) ? OLD_FILLER : FILLER;
  const count = Math.max(
    1,
    table[SELECTED_SCENE],
    table.length < LONG_FORM ? table[SCENE_COUNT] : 0,
    ...songOf(table),
    ...oneTo(99).filter(scene => !startsWith(rows[scene - 1], filler)),
  );
  return rows.slice(0, count);
}
