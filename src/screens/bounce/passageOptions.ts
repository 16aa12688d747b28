import type { Option } from '../../components/Option';
import { scenesOf } from '../../music/blankProject';
import { numbersUpTo } from '../../music/limits';
import type { Project } from '../../music/project';
import type { ScorePassage } from '../../music/score';
import type { SceneNumber } from '../../types/ids';

/** A passage as a primitive, so that pickers can compare it. */
export type PassageKey = SceneNumber | 'song';

export function toPassage(key: PassageKey): ScorePassage {
  return key === 'song' ? { kind: 'song' } : { kind: 'scene', scene: key };
}

export function listPassageOptions(project: Project): Option<PassageKey>[] {
  const sceneOptions = numbersUpTo(scenesOf(project).length).map(scene => ({
    value: scene,
    label: [`Scene ${scene}`, project.sceneLabels[scene]?.name]
      .filter(Boolean)
      .join(' · '),
  }));
  return project.song
    ? [{ value: 'song', label: 'Song' }, ...sceneOptions]
    : sceneOptions;
}
