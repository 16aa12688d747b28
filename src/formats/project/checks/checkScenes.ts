import { NO_PATTERN } from '../../../music/patterns';
import { FOUR_FOUR } from '../../../music/time';
import { GROUPS } from '../../../types/ids';
import { sameBytes } from '../../bytes';
import { newlyDangling } from '../completeScenes';
import { checkField, storedValue, type Field } from '../members/fields';
import { SCENES } from '../members/names';
import {
  fillerOf,
  isLongForm,
  SCENE_FIELDS,
  sceneBytes,
  SELECTED,
  SONG_FIELDS,
  SONG_LENGTH,
} from '../members/scenes';
import { unsafe } from '../refusals';
import type { Inspection } from './inspection';

function checkSceneInUse(stored: Uint8Array, index: number): void {
  const owner = `Scene ${index + 1}`;
  const { patterns, numerator, denominator } = SCENE_FIELDS[index];
  for (const group of GROUPS) {
    if (storedValue(stored, patterns[group]) === NO_PATTERN) {
      throw unsafe(`${owner} has no pattern for group ${group}`);
    }
    checkField(stored, patterns[group], owner);
  }
  checkField(stored, numerator, owner);
  checkField(stored, denominator, owner);
}

function checkUnusedScene(stored: Uint8Array, index: number): void {
  const { numerator, denominator } = SCENE_FIELDS[index];
  if (
    storedValue(stored, numerator) !== FOUR_FOUR.numerator ||
    storedValue(stored, denominator) !== FOUR_FOUR.denominator
  ) {
    throw unsafe(`Scene ${index + 1} is unused but is not in 4/4`);
  }
  if (!sameBytes(sceneBytes(stored, index + 1), fillerOf(stored))) {
    throw unsafe(
      `Scene ${index + 1} has no patterns but is not marked as unused`,
    );
  }
}

function checkNamesScene(
  stored: Uint8Array,
  source: Field,
  owner: string,
): void {
  const scene = checkField(stored, source, owner);
  const patterns = Object.values(SCENE_FIELDS[scene - 1].patterns);
  if (patterns.every(each => storedValue(stored, each) === NO_PATTERN)) {
    throw unsafe(`${owner} is scene ${scene}, which does not exist`);
  }
}

function checkSong(stored: Uint8Array): void {
  const length = checkField(stored, SONG_LENGTH, 'The song');
  SONG_FIELDS.slice(0, length).forEach((position, index) =>
    checkNamesScene(stored, position, `Song position ${index + 1}`),
  );
}

export function checkScenes({ files, project, original }: Inspection): void {
  const stored = files.get(SCENES);
  if (!stored) {
    return;
  }
  checkNamesScene(stored, SELECTED, 'The selection');
  if (isLongForm(stored)) {
    checkSong(stored);
  }
  SCENE_FIELDS.forEach((_, index) =>
    index < project.scenes.length
      ? checkSceneInUse(stored, index)
      : checkUnusedScene(stored, index),
  );
  const [dangling] = newlyDangling(project, original.project);
  if (dangling) {
    const { index, id } = dangling;
    throw unsafe(`Scene ${index + 1} plays pattern ${id}, which is missing`);
  }
}
