import equal from 'fast-deep-equal';
import { formatTempo } from '../../text/quantities';
import type { Group, PatternId, SceneNumber } from '../../types/ids';
import type { Bpm } from '../../types/units';
import { replaceScenePatterns } from './makeUnique';
import { scenesOf } from '../blankProject';
import { MAX_TEMPO, MIN_TEMPO } from '../limits';
import { groupOfPattern, numberOfPattern } from '../patterns';
import type { Project, Scene, TimeSignature } from '../project';
import { getScene, getScenePattern } from '../scenes';
import { formatSignature } from '../time';
import { changeArrangement } from '../edits/changes';
import type { Edit } from '../edits/edit';

function planSceneUpdate(
  project: Project,
  sceneNumber: SceneNumber,
  update: Partial<Scene>,
  description: Pick<Edit, 'title' | 'detail'>,
): Edit | null {
  const scene = getScene(project, sceneNumber);
  const updatedScene = { ...scene, ...update };
  if (equal(scene, updatedScene)) {
    return null;
  }
  const scenes = [...scenesOf(project)];
  scenes[sceneNumber - 1] = updatedScene;
  return { ...description, changes: [changeArrangement(project, { scenes })] };
}

export function planChoosePattern(
  project: Project,
  sceneNumber: SceneNumber,
  id: PatternId,
): Edit | null {
  const patterns = {
    ...getScene(project, sceneNumber).patterns,
    [groupOfPattern(id)]: numberOfPattern(id),
  };
  return planSceneUpdate(
    project,
    sceneNumber,
    { patterns },
    { title: 'Chose a pattern', detail: `Scene ${sceneNumber} · ${id}` },
  );
}

/** Gives an empty pattern to a group that has none in the scene. */
export function planAddPattern(
  project: Project,
  sceneNumber: SceneNumber,
  group: Group,
): Edit {
  const pattern = getScenePattern(
    project,
    getScene(project, sceneNumber),
    group,
  );
  return {
    title: 'Added a pattern',
    detail: `Scene ${sceneNumber} · group ${group}`,
    changes: replaceScenePatterns(project, sceneNumber, { [group]: pattern }),
  };
}

/** Events keep their ticks. Those past the end of the shorter bars become silent. */
export function planSetSignature(
  project: Project,
  sceneNumber: SceneNumber,
  signature: TimeSignature,
): Edit | null {
  return planSceneUpdate(
    project,
    sceneNumber,
    { signature },
    {
      title: 'Set the time signature',
      detail: `Scene ${sceneNumber} · ${formatSignature(signature)}`,
    },
  );
}

/** Accepts a decimal point or comma. Null unless `text` is a tempo in the hardware's range. */
export function parseTempo(text: string): Bpm | null {
  const decimalText = text.trim().replace(',', '.');
  const tempo = Number(decimalText);
  const isValid =
    /^\d+\.?\d*$/.test(decimalText) && tempo >= MIN_TEMPO && tempo <= MAX_TEMPO;
  return isValid ? tempo : null;
}

export function planSetTempo(project: Project, tempo: Bpm): Edit | null {
  if (formatTempo(tempo) === formatTempo(project.tempo)) {
    return null;
  }
  return {
    title: 'Set the tempo',
    detail: `${formatTempo(project.tempo)} to ${formatTempo(tempo)} BPM`,
    // The unit stores a 32-bit float.
    changes: [
      { target: 'tempo', before: project.tempo, after: Math.fround(tempo) },
    ],
  };
}
