import { useMemo } from 'react';
import { scenesOf } from '../music/blankProject';
import type { Draft } from '../music/edits/draft';
import { patternAt, patternId } from '../music/patterns';
import type { Pattern, Scene } from '../music/project';
import type { Group, PatternId, SceneNumber } from '../types/ids';
import { useDraft } from './useProject';
import { useAppSelector } from './useStore';

/** The editor slice's position, resolved against the staged project. */
export interface EditorTarget {
  draft: Draft;
  sceneNumber: SceneNumber;
  scene: Scene;
  group: Group;
  patternId: PatternId;
  pattern: Pattern;
}

/** Null while no project is loaded or the scene does not exist. `SceneScreen` mounts no tab then. */
export function useEditorTarget(): EditorTarget | null {
  const draft = useDraft();
  const sceneNumber = useAppSelector(state => state.editor.scene);
  const group = useAppSelector(state => state.editor.group);
  return useMemo(() => {
    const scene = draft && scenesOf(draft.staged)[sceneNumber - 1];
    if (!scene) {
      return null;
    }
    const id = patternId(group, scene.patterns[group]);
    const pattern = patternAt(draft.staged, id);
    return { draft, sceneNumber, scene, group, patternId: id, pattern };
  }, [draft, sceneNumber, group]);
}
