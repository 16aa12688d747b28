import { useShortcuts } from '../../../hooks/useShortcuts';
import { clamp } from '../../../music/limits';
import type { SceneNumber } from '../../../types/ids';
import { useSceneActions } from './useSceneActions';

interface Options {
  selectedScene: SceneNumber;
  sceneCount: number;
  columnCount: number;
  /** Selects a scene and gives its card the keyboard focus. */
  focusScene: (sceneNumber: SceneNumber) => void;
}

export function useGridShortcuts({
  selectedScene,
  sceneCount,
  columnCount,
  focusScene,
}: Options): void {
  const actions = useSceneActions(focusScene);
  const neighbours: Record<string, SceneNumber> = {
    ArrowLeft: selectedScene - 1,
    ArrowRight: selectedScene + 1,
    ArrowUp: selectedScene - columnCount,
    ArrowDown: selectedScene + columnCount,
  };
  const arrowKeys = Object.keys(neighbours);
  const getNeighbour = (key: string): SceneNumber =>
    clamp(neighbours[key], 1, sceneCount);
  const section = 'Scenes';
  useShortcuts([
    {
      section,
      label: 'Select a scene',
      keys: arrowKeys,
      run: ({ key }) => focusScene(getNeighbour(key)),
    },
    {
      section,
      label: 'Move the scene',
      keys: arrowKeys.map(key => `Alt+${key}`),
      run: ({ key }) => actions.moveScene(selectedScene, getNeighbour(key)),
    },
    {
      section,
      label: 'Add to song',
      keys: 'A',
      run: () => actions.addToSong(selectedScene),
    },
    {
      section,
      label: 'Duplicate',
      keys: 'Mod+D',
      run: () => actions.duplicateScene(selectedScene, 'independent'),
    },
    {
      section,
      label: 'Delete',
      keys: ['Delete', 'Backspace'],
      run: () => actions.deleteScene(selectedScene),
    },
  ]);
}
