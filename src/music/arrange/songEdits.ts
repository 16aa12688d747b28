import equal from 'fast-deep-equal';
import { count } from '../../text/quantities';
import { AppError } from '../../types/errors';
import type { SceneNumber } from '../../types/ids';
import { scenesOf } from '../blankProject';
import { changeArrangement } from '../edits/changes';
import type { Edit } from '../edits/edit';
import { MAX_SONG_POSITIONS, numbersUpTo } from '../limits';
import type { Project } from '../project';
import { getScene, getSceneName } from '../scenes';
import {
  createRange,
  getRangeLength,
  moveRange,
  replaceRange,
  type IndexRange,
} from './indexRange';
import { planMakeUnique } from './makeUnique';
import { copyScene, insertScene } from './sceneEdits';

const NO_POSITIONS: readonly SceneNumber[] = [];

/** The scene number at each song position. Empty for a project that has never had a song. */
export function getPositions(project: Project): readonly SceneNumber[] {
  return project.song ?? NO_POSITIONS;
}

/** Such as "Position 4" or "Positions 4 to 6". */
export function formatPositionRange(range: IndexRange): string {
  return getRangeLength(range) === 1
    ? `Position ${range.end}`
    : `Positions ${range.start + 1} to ${range.end}`;
}

function formatTitle(verb: string, range: IndexRange): string {
  const length = getRangeLength(range);
  return length === 1
    ? `${verb} a song position`
    : `${verb} ${length} song positions`;
}

function buildSongEdit(
  project: Project,
  song: readonly SceneNumber[],
  title: string,
  detail: string,
): Edit | null {
  if (equal(song, getPositions(project))) {
    return null;
  }
  if (song.length === 0) {
    throw new AppError('limit', 'A song needs at least one position.');
  }
  if (song.length > MAX_SONG_POSITIONS) {
    throw new AppError(
      'limit',
      `That would make ${song.length} positions, and a song holds ${MAX_SONG_POSITIONS}.`,
    );
  }
  return { title, detail, changes: [changeArrangement(project, { song })] };
}

export function planInsertPosition(
  project: Project,
  index: number,
  sceneNumber: SceneNumber,
): Edit | null {
  const song = replaceRange(getPositions(project), createRange(index, 0), [
    sceneNumber,
  ]);
  return buildSongEdit(
    project,
    song,
    'Added to the song',
    `${getSceneName(project, sceneNumber)} · position ${index + 1}`,
  );
}

/** Appends every scene in order. A unit's default song, scene 1 alone, is replaced. */
export function planAddAllScenes(project: Project): Edit | null {
  const sceneNumbers = numbersUpTo(scenesOf(project).length);
  const positions = equal(project.song, [1]) ? [] : getPositions(project);
  return buildSongEdit(
    project,
    [...positions, ...sceneNumbers],
    'Added to the song',
    `${count(sceneNumbers.length, 'scene')} in order`,
  );
}

/** Moves `range` so that it starts at `toIndex`. Null if it would not fit there. */
export function planMovePositions(
  project: Project,
  range: IndexRange,
  toIndex: number,
): Edit | null {
  const positions = getPositions(project);
  if (toIndex < 0 || toIndex + getRangeLength(range) > positions.length) {
    return null;
  }
  return buildSongEdit(
    project,
    moveRange(positions, range, toIndex),
    formatTitle('Moved', range),
    `From position ${range.start + 1} to ${toIndex + 1}`,
  );
}

/** Makes `range` play `playCount` times in a row. */
export function planRepeatPositions(
  project: Project,
  range: IndexRange,
  playCount: number,
): Edit | null {
  const positions = getPositions(project);
  const repeats = numbersUpTo(playCount).flatMap(() =>
    positions.slice(range.start, range.end),
  );
  return buildSongEdit(
    project,
    replaceRange(positions, range, repeats),
    formatTitle(playCount === 2 ? 'Duplicated' : 'Repeated', range),
    `${formatPositionRange(range)} · ${playCount} times`,
  );
}

export function planRemovePositions(
  project: Project,
  range: IndexRange,
): Edit | null {
  const song = replaceRange(getPositions(project), range, []);
  return buildSongEdit(
    project,
    song,
    formatTitle('Removed', range),
    formatPositionRange(range),
  );
}

export function planReplacePositions(
  project: Project,
  range: IndexRange,
  sceneNumber: SceneNumber,
): Edit | null {
  const song = [...getPositions(project)].fill(
    sceneNumber,
    range.start,
    range.end,
  );
  return buildSongEdit(
    project,
    song,
    formatTitle('Replaced', range),
    `${formatPositionRange(range)} · ${getSceneName(project, sceneNumber)}`,
  );
}

/** Gives the position at `index` a scene and patterns that no other position or scene uses. Null if it has them. */
export function planMakePositionUnique(
  project: Project,
  index: number,
): Edit | null {
  const positions = getPositions(project);
  const sceneNumber = positions[index];
  if (positions.indexOf(sceneNumber) === positions.lastIndexOf(sceneNumber)) {
    return planMakeUnique(project, sceneNumber);
  }
  const copyNumber = scenesOf(project).length + 1;
  const { scene, patternChanges } = copyScene(
    project,
    getScene(project, sceneNumber),
  );
  const { after } = insertScene(
    project,
    copyNumber - 1,
    scene,
    project.sceneLabels[sceneNumber],
  );
  const song = replaceRange(positions, createRange(index), [copyNumber]);
  return {
    title: 'Made a song position unique',
    detail: `Position ${index + 1} · new scene ${copyNumber}`,
    changes: [
      ...patternChanges,
      changeArrangement(project, { ...after, song }),
    ],
  };
}
