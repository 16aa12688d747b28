import { byGroup } from '../../../music/groups';
import {
  MAX_PATTERNS,
  MAX_SCENES,
  MAX_SONG_POSITIONS,
  numbersUpTo,
} from '../../../music/limits';
import { NO_PATTERN } from '../../../music/patterns';
import type { Project, Scene } from '../../../music/project';
import { FOUR_FOUR } from '../../../music/time';
import { GROUPS, type SceneNumber } from '../../../types/ids';
import { sameBytes } from '../../bytes';
import { damaged } from '../refusals';
import { field, readField, whole } from './fields';

export type SceneList = Pick<Project, 'scenes' | 'selectedScene' | 'song'>;

export const SCENES_SIZES = { short: 612, long: 712 };
export const ZERO_FILLER = Uint8Array.of(0, 0, 0, 0, 4, 4);
const OLD_FILLER = Uint8Array.of(1, 1, 1, 1, 4, 4);
const SCENE_SIZE = 6;

const PATTERN = whole('pattern number', 1, MAX_PATTERNS);
const BEAT_COUNT = whole('beat count', 1, 99);
const BEAT_VALUE = whole('beat value', 1, 99);

/** The member's opening bytes read as a scene 0, which holds the project's first filler. */
export function sceneOffset(scene: SceneNumber): number {
  return 1 + scene * SCENE_SIZE;
}

/** By scene number less one. */
export const SCENE_FIELDS = numbersUpTo(MAX_SCENES)
  .map(sceneOffset)
  .map(offset => ({
    patterns: byGroup(group =>
      field('Uint8', offset + GROUPS.indexOf(group), PATTERN),
    ),
    numerator: field('Uint8', offset + 4, BEAT_COUNT),
    denominator: field('Uint8', offset + 5, BEAT_VALUE),
  }));

export const SELECTED = field(
  'Uint8',
  604,
  whole('selected scene', 1, MAX_SCENES),
);
export const SHORT_COUNT = field(
  'Uint8',
  608,
  whole('scene count', 1, MAX_SCENES),
);
export const SONG_LENGTH = field(
  'Uint8',
  612,
  whole('position count', 1, MAX_SONG_POSITIONS),
);
export const SONG_FIELDS = numbersUpTo(MAX_SONG_POSITIONS).map(position =>
  field('Uint8', SONG_LENGTH.offset + position, whole('scene', 1, MAX_SCENES)),
);

export function isLongForm(stored: Uint8Array | undefined): boolean {
  return stored !== undefined && stored.length >= SCENES_SIZES.long;
}

export function sceneBytes(stored: Uint8Array, scene: SceneNumber): Uint8Array {
  return stored.subarray(sceneOffset(scene), sceneOffset(scene + 1));
}

/** The old filler is also a valid scene, so it counts only when both ends of the list have it. */
export function fillerOf(stored: Uint8Array): Uint8Array {
  const isOld = [0, MAX_SCENES].every(scene =>
    sameBytes(sceneBytes(stored, scene), OLD_FILLER),
  );
  return isOld ? OLD_FILLER : ZERO_FILLER;
}

function decodeSong(stored: Uint8Array): SceneNumber[] | null {
  if (!isLongForm(stored)) {
    return null;
  }
  const song = SONG_FIELDS.slice(0, readField(stored, SONG_LENGTH, 0))
    .map(position => readField(stored, position, 0))
    .filter(scene => scene > 0);
  return song.length > 0 ? song : [1];
}

export function countScenesInUse(stored: Uint8Array): number {
  const filler = fillerOf(stored);
  const filled = numbersUpTo(MAX_SCENES).filter(scene => {
    const bytes = sceneBytes(stored, scene);
    const namesPattern = bytes.subarray(0, GROUPS.length).some(Boolean);
    return namesPattern && !sameBytes(bytes, filler);
  });
  const counted = decodeSong(stored) ?? [readField(stored, SHORT_COUNT, 1)];
  return Math.max(readField(stored, SELECTED, 1), ...filled, ...counted);
}

export function decodeScenes(stored: Uint8Array): SceneList {
  if (stored.length !== SCENES_SIZES.short && !isLongForm(stored)) {
    throw damaged('Its scenes are incomplete');
  }
  const scenes = SCENE_FIELDS.slice(0, countScenesInUse(stored)).map(
    ({ patterns, numerator, denominator }): Scene => ({
      patterns: byGroup(group =>
        readField(stored, patterns[group], NO_PATTERN),
      ),
      signature: {
        numerator: readField(stored, numerator, FOUR_FOUR.numerator),
        denominator: readField(stored, denominator, FOUR_FOUR.denominator),
      },
    }),
  );
  return {
    scenes,
    selectedScene: readField(stored, SELECTED, 1),
    song: decodeSong(stored),
  };
}
