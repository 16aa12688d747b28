import equal from 'fast-deep-equal';
import type { SceneNumber } from '../../types/ids';
import { changeSceneList, type SceneEntry } from '../arrange/sceneEdits';
import type { Arrangement } from '../edits/edit';
import { arrangementOf } from '../edits/mergeArrangement';
import { numbersUpTo } from '../limits';
import type { MergeVersions } from './listPadMoves';

function listChangedScenes({ base, target }: MergeVersions): SceneNumber[] {
  return numbersUpTo(Math.max(base.scenes.length, target.scenes.length)).filter(
    number =>
      !equal(base.scenes[number - 1], target.scenes[number - 1]) ||
      !equal(base.sceneLabels[number], target.sceneLabels[number]),
  );
}

/** Scene `number` of `target`, as the replacement of scene `currentNumber`. A label that was edited since stays. */
function buildReplacement(
  { base, target, current }: MergeVersions,
  number: SceneNumber,
  currentNumber: SceneNumber,
): SceneEntry {
  const currentLabel = current.sceneLabels[currentNumber];
  const isLabelEdited = !equal(currentLabel, base.sceneLabels[number]);
  return {
    scene: target.scenes[number - 1],
    label: isLabelEdited ? currentLabel : target.sceneLabels[number],
    previousNumber: currentNumber,
  };
}

/** Whether scene `number` of `base` equals a scene with another number. */
function isAmbiguousScene(
  { base, target }: MergeVersions,
  number: SceneNumber,
): boolean {
  return [base, target].some(({ scenes }) =>
    scenes.some(
      (scene, index) =>
        index !== number - 1 && equal(scene, base.scenes[number - 1]),
    ),
  );
}

/** Scenes have no ids, so a renumbered scene is recognized by its pattern numbers. */
function mergeRenumberedScenes(
  versions: MergeVersions,
  changedNumbers: readonly SceneNumber[],
): SceneEntry[] {
  const { base, target, current } = versions;
  const remainingEntries = current.scenes.flatMap((scene, index) => {
    const currentNumber = index + 1;
    const number = changedNumbers.find(candidate =>
      equal(base.scenes[candidate - 1], scene),
    );
    if (number === undefined) {
      const label = current.sceneLabels[currentNumber];
      return [{ scene, label, previousNumber: currentNumber }];
    }
    return number <= target.scenes.length
      ? [buildReplacement(versions, number, currentNumber)]
      : [];
  });
  const addedEntries = changedNumbers
    .filter(number => number > base.scenes.length)
    .map(number => ({
      scene: target.scenes[number - 1],
      label: target.sceneLabels[number],
    }))
    .filter(({ scene }) => !current.scenes.some(other => equal(other, scene)));
  return [...remainingEntries, ...addedEntries];
}

/**
 * Applies the scenes and labels that differ between `base` and `target` to `current`. The song loses
 * the positions of a removed scene. Returns null if one of those scenes cannot be identified in `current`.
 */
export function mergeScenes(versions: MergeVersions): Arrangement | null {
  const { base, target, current } = versions;
  const changedNumbers = listChangedScenes(versions);
  if (changedNumbers.length === 0) {
    return arrangementOf(current);
  }
  const hasSameNumbering = [base, target].some(({ scenes }) =>
    equal(scenes, current.scenes),
  );
  if (
    !hasSameNumbering &&
    changedNumbers.some(number => isAmbiguousScene(versions, number))
  ) {
    return null;
  }
  const entries = hasSameNumbering
    ? numbersUpTo(target.scenes.length).map(number =>
        buildReplacement(versions, number, number),
      )
    : mergeRenumberedScenes(versions, changedNumbers);
  return entries.length > 0
    ? changeSceneList(current, entries).after
    : arrangementOf(target);
}
