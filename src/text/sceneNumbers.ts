import type { SceneNumber } from '../types/ids';
import { listed } from './quantities';

const MAX_LISTED_COUNT = 4;

/** For example "scene 2", "scenes 2 and 4" or "scenes 1, 2, 3 and 9 more". */
export function formatSceneNumbers(
  sceneNumbers: readonly SceneNumber[],
): string {
  if (sceneNumbers.length === 1) {
    return `scene ${sceneNumbers[0]}`;
  }
  if (sceneNumbers.length <= MAX_LISTED_COUNT) {
    return `scenes ${listed(sceneNumbers)}`;
  }
  const firstNumbers = sceneNumbers.slice(0, MAX_LISTED_COUNT - 1);
  const hiddenCount = sceneNumbers.length - firstNumbers.length;
  return `scenes ${listed([...firstNumbers, `${hiddenCount} more`])}`;
}
