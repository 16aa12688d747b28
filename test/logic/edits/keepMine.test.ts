import {
  planDeleteScene,
  planMoveScene,
} from '../../../src/music/arrange/sceneEdits';
import { planChoosePattern } from '../../../src/music/arrange/sceneSettingEdits';
import { planInsertPosition } from '../../../src/music/arrange/songEdits';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import type { Edit } from '../../../src/music/edits/edit';
import { refitEdit } from '../../../src/music/edits/refitEdit';
import type { Project } from '../../../src/music/project';
import { projectWith, scene } from '../../support/projects/builders';

const INTRO = scene([1, 1, 1, 1]);
const VERSE = scene([2, 2, 2, 2]);
const UNIT_SCENE = scene([3, 3, 3, 3]);
const ORIGINAL = projectWith({ scenes: [INTRO, VERSE], song: [1] });

function forceConflictingEdit(edit: Edit, unitChanges: Partial<Project>) {
  const project = { ...ORIGINAL, ...unitChanges };
  expect(applyEdit(project, edit)).toBeNull();
  return applyEdit(project, refitEdit(project, edit));
}

test('keeping my song preserves a scene added on the unit', () => {
  const unitChanges = { scenes: [INTRO, VERSE, UNIT_SCENE], song: [1, 3] };

  expect(
    forceConflictingEdit(planInsertPosition(ORIGINAL, 1, 2)!, unitChanges),
  ).toMatchObject({ scenes: unitChanges.scenes, song: [1, 2] });
});

test('keeping my scene preserves the song made on the unit', () => {
  const unitChanges = { scenes: [UNIT_SCENE, VERSE], song: [2, 1, 2] };

  expect(
    forceConflictingEdit(planChoosePattern(ORIGINAL, 1, 'A05')!, unitChanges),
  ).toMatchObject({ scenes: [scene([5, 1, 1, 1]), VERSE], song: [2, 1, 2] });
});

test('keeping my scene order preserves a scene added on the unit', () => {
  const unitChanges = { scenes: [INTRO, VERSE, UNIT_SCENE] };

  expect(
    forceConflictingEdit(planMoveScene(ORIGINAL, 1, 2)!, unitChanges),
  ).toMatchObject({ scenes: [VERSE, INTRO, UNIT_SCENE], song: [2] });
});

describe('the label of a scene that was restored meanwhile', () => {
  const label = { name: 'Hook', colour: null };
  const unitChanges = {
    scenes: [INTRO, VERSE, UNIT_SCENE],
    sceneLabels: { 3: label },
    song: [1, 3],
  };

  test('is preserved by keeping my song', () => {
    const edit = planInsertPosition(ORIGINAL, 1, 2)!;

    expect(forceConflictingEdit(edit, unitChanges)?.sceneLabels).toEqual({
      3: label,
    });
  });

  test('is renumbered by keeping my deletion', () => {
    const edit = planDeleteScene(ORIGINAL, 1);

    expect(forceConflictingEdit(edit, unitChanges)?.sceneLabels).toEqual({
      2: label,
    });
  });
});
