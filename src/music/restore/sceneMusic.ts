import equal from 'fast-deep-equal';
import { type PadId, type PatternId } from '../../types/ids';
import { ALL_PADS } from '../pads';
import {
  groupOfPattern,
  isNote,
  patternAt,
  patternsOfScene,
} from '../patterns';
import type { Pattern, Project, Scene } from '../project';
import { sceneBars } from '../timeline';

/** By group; null where it is silent. */
export function soundingPatterns(
  project: Project,
  scene: Scene,
): (Pattern | null)[] {
  return patternsOfScene(scene)
    .map(id => patternAt(project, id))
    .map(pattern => (pattern.events.length > 0 ? pattern : null));
}

/** The same notes for as long, whatever numbers the patterns have. */
export function playsTheSame(
  [projectA, a]: [Project, Scene],
  [projectB, b]: [Project, Scene],
): boolean {
  return (
    equal(a.signature, b.signature) &&
    sceneBars(projectA, a) === sceneBars(projectB, b) &&
    equal(soundingPatterns(projectA, a), soundingPatterns(projectB, b))
  );
}

export function padsPlayedBy(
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
