import equal from 'fast-deep-equal';
import { MAX_SCENES } from '../../../music/limits';
import type { Scene } from '../../../music/project';
import { AppError } from '../../../types/errors';
import { GROUPS, type SceneNumber } from '../../../types/ids';
import { unsafe } from '../refusals';
import { inRange, readField, writeFields, type FieldValue } from './fields';
import {
  countScenesInUse,
  decodeScenes,
  fillerOf,
  isLongForm,
  SCENE_FIELDS,
  sceneOffset,
  SCENES_SIZES,
  SELECTED,
  SHORT_COUNT,
  SONG_FIELDS,
  SONG_LENGTH,
  ZERO_FILLER,
  type SceneList,
} from './scenes';

const OWNER = 'The scenes';

function checkReferences({ scenes, selectedScene, song }: SceneList): void {
  inRange(scenes.length, SHORT_COUNT, OWNER);
  if (selectedScene > scenes.length) {
    throw unsafe(`Scene ${selectedScene} is selected but does not exist`);
  }
  const missing = song?.find(scene => scene > scenes.length);
  if (missing !== undefined) {
    throw unsafe(`The song plays scene ${missing}, which does not exist`);
  }
}

function fillFrom(bytes: Uint8Array, first: number, filler: Uint8Array): void {
  for (let scene = first; scene <= MAX_SCENES; scene += 1) {
    bytes.set(filler, sceneOffset(scene));
  }
}

function newShortForm(): Uint8Array {
  const bytes = new Uint8Array(SCENES_SIZES.short);
  fillFrom(bytes, 0, ZERO_FILLER);
  return bytes;
}

/** As in a new project, the bytes between the selected scene and the song are zero. */
function lengthen(short: Uint8Array, sceneCount: number): Uint8Array {
  const bytes = new Uint8Array(SCENES_SIZES.long);
  bytes.set(short.subarray(0, SELECTED.offset + 1));
  fillFrom(bytes, sceneCount + 1, ZERO_FILLER);
  return bytes;
}

export function shortenScenes(long: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(SCENES_SIZES.short);
  bytes.set(long.subarray(0, SELECTED.offset + 1));
  return writeFields(bytes, [[SHORT_COUNT, countScenesInUse(long)]], OWNER);
}

function sceneValues(scene: Scene, index: number): FieldValue[] {
  const { patterns, numerator, denominator } = SCENE_FIELDS[index];
  return [
    ...GROUPS.map((group): FieldValue => [
      patterns[group],
      scene.patterns[group],
    ]),
    [numerator, scene.signature.numerator],
    [denominator, scene.signature.denominator],
  ];
}

function writeSong(bytes: Uint8Array, song: readonly SceneNumber[]): void {
  const start = SONG_FIELDS[0].offset;
  bytes.fill(0, start, start + readField(bytes, SONG_LENGTH, 0));
  writeFields(bytes, [[SONG_LENGTH, song.length]], 'The song');
  const positions = song.map((scene, index): FieldValue => [
    SONG_FIELDS[index],
    scene,
  ]);
  writeFields(bytes, positions, 'The song');
}

/** The short form stores how many scenes are in use. The long form shows it by a filler of zeros. */
function writeCount(
  bytes: Uint8Array,
  count: number,
  filler: Uint8Array,
): void {
  if (isLongForm(bytes)) {
    fillFrom(bytes, count + 1, ZERO_FILLER);
  } else {
    fillFrom(bytes, count + 1, filler);
    writeFields(bytes, [[SHORT_COUNT, count]], OWNER);
  }
  if (countScenesInUse(bytes) !== count) {
    throw new AppError(
      'limit',
      `The sampler would take scene ${count} for an unused one, so nothing was written. Give it another pattern or add it to the song.`,
    );
  }
}

/** Writes only what differs from the stored member, which takes the long form if `list` has a song. */
export function patchScenes(
  stored: Uint8Array | undefined,
  list: SceneList,
): Uint8Array {
  checkReferences(list);
  const { scenes, selectedScene, song } = list;
  const before = stored && decodeScenes(stored);
  const base = stored ?? newShortForm();
  const bytes =
    song && !isLongForm(base)
      ? lengthen(base, scenes.length)
      : new Uint8Array(base);

  scenes.forEach((scene, index) => {
    if (!equal(scene, before?.scenes[index])) {
      writeFields(bytes, sceneValues(scene, index), `Scene ${index + 1}`);
    }
  });
  if (selectedScene !== before?.selectedScene) {
    writeFields(bytes, [[SELECTED, selectedScene]], OWNER);
  }
  if (song && !equal(song, before?.song)) {
    writeSong(bytes, song);
  }
  const counts = [before?.scenes.length, countScenesInUse(bytes)];
  if (counts.some(count => count !== scenes.length)) {
    writeCount(bytes, scenes.length, fillerOf(base));
  }
  return bytes;
}
