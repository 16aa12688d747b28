import equal from 'fast-deep-equal';
import type { SceneNumber } from '../../types/ids';
import { scenesOf } from '../blankProject';
import type { Draft } from '../edits/draft';
import { spliceBetween } from '../edits/mergeArrangement';
import { patternsOfScene } from '../patterns';

/** Whether the song position at `index` is new or changed. One that an insertion only shifted is not. */
export function isPositionStaged(
  { stored, staged }: Draft,
  index: number,
): boolean {
  const storedSong = stored.song ?? [];
  const stagedSong = staged.song ?? [];
  const { start, inserted } = spliceBetween(storedSong, stagedSong);
  const isInSplice = index >= start && index < start + inserted.length;
  return (
    isInSplice &&
    (storedSong.length !== stagedSong.length ||
      storedSong[index] !== stagedSong[index])
  );
}

/** Whether the staged edits change the scene, its label or one of its patterns. */
export function isSceneStaged(
  { stored, staged }: Draft,
  sceneNumber: SceneNumber,
): boolean {
  const scene = scenesOf(staged)[sceneNumber - 1];
  return (
    !equal(scene, scenesOf(stored)[sceneNumber - 1]) ||
    !equal(staged.sceneLabels[sceneNumber], stored.sceneLabels[sceneNumber]) ||
    patternsOfScene(scene).some(
      id => staged.patterns[id] !== stored.patterns[id],
    )
  );
}
