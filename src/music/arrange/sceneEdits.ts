import equal from 'fast-deep-equal';
import { AppError } from '../../types/errors';
import { GROUPS, type Group, type SceneNumber } from '../../types/ids';
import { scenesOf } from '../blankProject';
import { changeArrangement, changePattern } from '../edits/changes';
import type { ArrangementChange, Edit, PatternChange } from '../edits/edit';
import { byGroup } from '../groups';
import { MAX_SCENES } from '../limits';
import { findFreePatternNumber, patternId } from '../patterns';
import type {
  Pattern,
  Project,
  Scene,
  SceneLabel,
  TimeSignature,
} from '../project';
import { getScene, getSceneName, getScenePattern } from '../scenes';
import { createRange, moveRange, replaceRange } from './indexRange';
import { replaceScenePatterns, type PatternsByGroup } from './makeUnique';

/** Whether a duplicate plays the original's patterns or copies of them. */
export type DuplicateMode = 'shared' | 'independent';

export interface SceneEntry {
  scene: Scene;
  label?: SceneLabel;
  /** The scene's number before the edit. Undefined for a new scene. */
  previousNumber?: SceneNumber;
}

interface CreatedScene {
  scene: Scene;
  patternChanges: PatternChange[];
}

function listSceneEntries(project: Project): SceneEntry[] {
  return scenesOf(project).map((scene, index) => ({
    scene,
    label: project.sceneLabels[index + 1],
    previousNumber: index + 1,
  }));
}

/** Makes `entries` the project's scenes, and renumbers the song, the labels and the selection to match. */
export function changeSceneList(
  project: Project,
  entries: readonly SceneEntry[],
): ArrangementChange {
  if (entries.length > MAX_SCENES) {
    throw new AppError(
      'limit',
      `All ${MAX_SCENES} scenes of this project are in use. Delete one first.`,
    );
  }
  const newNumbers = new Map(
    entries.map(({ previousNumber }, index) => [previousNumber, index + 1]),
  );
  const positions =
    project.song?.flatMap(sceneNumber => newNumbers.get(sceneNumber) ?? []) ??
    null;
  const labels = entries.flatMap(({ label }, index) =>
    label ? [[index + 1, label]] : [],
  );
  const change = changeArrangement(project, {
    scenes: entries.map(entry => entry.scene),
    sceneLabels: Object.fromEntries(labels),
    selectedScene:
      newNumbers.get(project.selectedScene) ??
      Math.min(project.selectedScene, entries.length),
    // A unit requires at least one position.
    song: positions?.length === 0 ? [1] : positions,
  });
  const renumbers = scenesOf(project).some(
    (_, index) => newNumbers.get(index + 1) !== index + 1,
  );
  return { ...change, renumbers };
}

export function insertScene(
  project: Project,
  index: number,
  scene: Scene,
  label?: SceneLabel,
): ArrangementChange {
  return changeSceneList(
    project,
    replaceRange(listSceneEntries(project), createRange(index, 0), [
      { scene, label },
    ]),
  );
}

function createScene(
  project: Project,
  signature: TimeSignature,
  getPattern: (group: Group) => Pattern,
): CreatedScene {
  const patterns = byGroup(group => findFreePatternNumber(project, group));
  return {
    scene: { patterns, signature },
    patternChanges: GROUPS.map(group =>
      changePattern(
        project,
        patternId(group, patterns[group]),
        getPattern(group),
      ),
    ),
  };
}

/** A scene that plays copies of `source`'s patterns, stored under free numbers. */
export function copyScene(project: Project, source: Scene): CreatedScene {
  return createScene(project, source.signature, group =>
    getScenePattern(project, source, group),
  );
}

/** Appends a scene with four empty patterns and the last scene's time signature. */
export function planNewScene(project: Project): Edit {
  const sceneCount = scenesOf(project).length;
  const { signature } = getScene(project, sceneCount);
  const { scene, patternChanges } = createScene(project, signature, () => ({
    bars: project.newPatternBars,
    events: [],
  }));
  return {
    title: 'Added a scene',
    detail: `Scene ${sceneCount + 1}`,
    changes: [...patternChanges, insertScene(project, sceneCount, scene)],
  };
}

/** Inserts the duplicate directly after `sceneNumber`. */
export function planDuplicateScene(
  project: Project,
  sceneNumber: SceneNumber,
  mode: DuplicateMode,
): Edit {
  const source = getScene(project, sceneNumber);
  const { scene, patternChanges } =
    mode === 'shared'
      ? { scene: source, patternChanges: [] }
      : copyScene(project, source);
  return {
    title: 'Duplicated a scene',
    detail: `Scene ${sceneNumber} · ${mode === 'shared' ? 'shared' : 'own'} patterns`,
    changes: [
      ...patternChanges,
      insertScene(
        project,
        sceneNumber,
        scene,
        project.sceneLabels[sceneNumber],
      ),
    ],
  };
}

export function planMoveScene(
  project: Project,
  from: SceneNumber,
  to: SceneNumber,
): Edit | null {
  const entries = listSceneEntries(project);
  if (from === to || !entries[from - 1] || !entries[to - 1]) {
    return null;
  }
  return {
    title: 'Moved a scene',
    detail: `Scene ${from} to ${to}`,
    changes: [
      changeSceneList(
        project,
        moveRange(entries, createRange(from - 1), to - 1),
      ),
    ],
  };
}

/** Empties a scene and keeps its length. Other scenes keep the patterns that it shared with them. */
export function planClearScene(
  project: Project,
  sceneNumber: SceneNumber,
): Edit | null {
  const scene = getScene(project, sceneNumber);
  const replacements: PatternsByGroup = {};
  for (const group of GROUPS) {
    const { bars, events } = getScenePattern(project, scene, group);
    if (events.length > 0) {
      replacements[group] = { bars, events: [] };
    }
  }
  const changes = replaceScenePatterns(project, sceneNumber, replacements);
  return changes.length > 0
    ? {
        title: 'Cleared a scene',
        detail: getSceneName(project, sceneNumber),
        changes,
        targetScene: sceneNumber,
      }
    : null;
}

/** Removes a scene and the song positions that play it. Its patterns stay in the project. */
export function planDeleteScene(
  project: Project,
  sceneNumber: SceneNumber,
): Edit {
  const entries = listSceneEntries(project).filter(
    entry => entry.previousNumber !== sceneNumber,
  );
  if (entries.length === 0) {
    throw new AppError('limit', 'A project needs at least one scene.');
  }
  return {
    title: 'Deleted a scene',
    detail: getSceneName(project, sceneNumber),
    changes: [changeSceneList(project, entries)],
  };
}

export function planLabelScene(
  project: Project,
  sceneNumber: SceneNumber,
  { name, colour }: SceneLabel,
): Edit | null {
  const label = { name: name.trim(), colour };
  const sceneLabels = { ...project.sceneLabels, [sceneNumber]: label };
  if (label.name === '' && colour === null) {
    delete sceneLabels[sceneNumber];
  }
  if (equal(sceneLabels, project.sceneLabels)) {
    return null;
  }
  return {
    title: 'Labelled a scene',
    detail: `Scene ${sceneNumber} · ${label.name || 'no name'}`,
    changes: [changeArrangement(project, { sceneLabels })],
  };
}
