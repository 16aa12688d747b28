import equal from 'fast-deep-equal';
import { type PadId, type PatternId } from '../../types/ids';
import { scenesOf } from '../blankProject';
import { ALL_PADS } from '../pads';
import {
  groupOfPattern,
  isNote,
  patternAt,
  patternsOfScene,
} from '../patterns';
import type { Pattern, Project, Scene } from '../project';
import { sceneBars } from '../timeline';
import type { PartsSelection } from './request';

/** Returns one pattern per group, or null for a group with no events. */
export function getAudiblePatterns(
  project: Project,
  scene: Scene,
): (Pattern | null)[] {
  return patternsOfScene(scene)
    .map(id => patternAt(project, id))
    .map(pattern => (pattern.events.length > 0 ? pattern : null));
}

/** Compares signature, length and events, ignoring pattern numbers. */
export function isSameSceneContent(
  [projectA, a]: [Project, Scene],
  [projectB, b]: [Project, Scene],
): boolean {
  return (
    equal(a.signature, b.signature) &&
    sceneBars(projectA, a) === sceneBars(projectB, b) &&
    equal(getAudiblePatterns(projectA, a), getAudiblePatterns(projectB, b))
  );
}

export function getPlayedPads(
  project: Project,
  patterns: readonly PatternId[],
): PadId[] {
  const played = new Set<string>();
  for (const id of new Set(patterns)) {
    for (const { pad } of patternAt(project, id).events.filter(isNote)) {
      played.add(groupOfPattern(id) + pad);
    }
  }
  return ALL_PADS.filter(({ group, pad }) => played.has(group + pad));
}

/** The pads that the selected patterns and scenes of `source` play. */
export function getSelectionPads(
  source: Project,
  { patterns = [], scenes = [] }: PartsSelection,
): PadId[] {
  const scenePatterns = scenesOf(source)
    .filter((_, index) => scenes.includes(index + 1))
    .flatMap(patternsOfScene);
  return getPlayedPads(source, [...patterns, ...scenePatterns]);
}
