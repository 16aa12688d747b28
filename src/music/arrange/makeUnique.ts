import {
  GROUPS,
  type Group,
  type PatternNumber,
  type SceneNumber,
} from '../../types/ids';
import { scenesOf } from '../blankProject';
import { changeArrangement, changePattern } from '../edits/changes';
import type { Change, Edit } from '../edits/edit';
import {
  findFreePatternNumber,
  NO_PATTERN,
  patternId,
  scenesUsing,
} from '../patterns';
import type { Pattern, Project } from '../project';
import { getScene, getScenePattern } from '../scenes';

export type PatternsByGroup = Partial<Record<Group, Pattern>>;

/** The groups in which another scene plays the same pattern as `sceneNumber`. */
export function findSharedGroups(
  project: Project,
  sceneNumber: SceneNumber,
): Group[] {
  const { patterns } = getScene(project, sceneNumber);
  return GROUPS.filter(
    group => scenesUsing(project, patternId(group, patterns[group])).length > 1,
  );
}

/** A length-only change is a `BarsChange`, which still applies after the unit records more notes. */
function buildInPlaceChange(
  project: Project,
  group: Group,
  number: PatternNumber,
  pattern: Pattern,
): Change {
  const id = patternId(group, number);
  const current = project.patterns[id];
  if (current?.events === pattern.events) {
    return {
      target: 'bars',
      pattern: id,
      before: current.bars,
      after: pattern.bars,
    };
  }
  return changePattern(project, id, pattern);
}

/** Makes a scene play `replacements`. A shared pattern is written to a free number, so no other scene changes. */
export function replaceScenePatterns(
  project: Project,
  sceneNumber: SceneNumber,
  replacements: PatternsByGroup,
): Change[] {
  const scene = getScene(project, sceneNumber);
  const sharedGroups = findSharedGroups(project, sceneNumber);
  const patterns = { ...scene.patterns };
  const changes: Change[] = [];
  for (const group of GROUPS) {
    const replacement = replacements[group];
    if (!replacement) {
      continue;
    }
    if (sharedGroups.includes(group) || patterns[group] === NO_PATTERN) {
      patterns[group] = findFreePatternNumber(project, group);
      changes.push(
        changePattern(project, patternId(group, patterns[group]), replacement),
      );
    } else {
      changes.push(
        buildInPlaceChange(project, group, patterns[group], replacement),
      );
    }
  }
  if (GROUPS.some(group => patterns[group] !== scene.patterns[group])) {
    const scenes = [...scenesOf(project)];
    scenes[sceneNumber - 1] = { ...scene, patterns };
    changes.push(changeArrangement(project, { scenes }));
  }
  return changes;
}

/** Gives a scene its own copy of the shared pattern in `group`, or in every group. Null if none is shared. */
export function planMakeUnique(
  project: Project,
  sceneNumber: SceneNumber,
  group?: Group,
): Edit | null {
  const scene = getScene(project, sceneNumber);
  const groups = findSharedGroups(project, sceneNumber).filter(
    sharedGroup => group === undefined || sharedGroup === group,
  );
  if (groups.length === 0) {
    return null;
  }
  const copies: PatternsByGroup = {};
  for (const sharedGroup of groups) {
    copies[sharedGroup] = getScenePattern(project, scene, sharedGroup);
  }
  const sourceIds = groups.map(sharedGroup =>
    patternId(sharedGroup, scene.patterns[sharedGroup]),
  );
  return {
    title:
      groups.length === 1 ? 'Made a pattern unique' : 'Made patterns unique',
    detail: `Scene ${sceneNumber} · ${sourceIds.join(', ')}`,
    changes: replaceScenePatterns(project, sceneNumber, copies),
  };
}
