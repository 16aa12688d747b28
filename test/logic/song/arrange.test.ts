import fc from 'fast-check';
import {
  createRange,
  getMoveIndex,
} from '../../../src/music/arrange/indexRange';
import {
  findSharedGroups,
  planMakeUnique,
} from '../../../src/music/arrange/makeUnique';
import {
  planClearScene,
  planDeleteScene,
  planDuplicateScene,
  planLabelScene,
  planMoveScene,
  planNewScene,
} from '../../../src/music/arrange/sceneEdits';
import {
  planAddAllScenes,
  planInsertPosition,
  planMakePositionUnique,
  planMovePositions,
  planRemovePositions,
  planRepeatPositions,
  planReplacePositions,
} from '../../../src/music/arrange/songEdits';
import { isPositionStaged } from '../../../src/music/arrange/stagedParts';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import { draftOf } from '../../../src/music/edits/draft';
import { numbersUpTo } from '../../../src/music/limits';
import { findFreePatternNumber } from '../../../src/music/patterns';
import { anyProject } from '../../support/projects/arbitraries';
import { note, projectWith, scene } from '../../support/projects/builders';
import { anyIndex, applyPlanned, expandScenes } from './support';

const HOOK = { name: 'Hook', colour: 2 };
const PROJECT = projectWith({
  patterns: {
    A01: { bars: 1, events: [note()] },
    A04: { bars: 1, events: [note()] },
  },
  scenes: [scene([1, 1, 1, 1]), scene([2, 1, 1, 1]), scene([3, 1, 1, 1])],
  sceneLabels: { 3: HOOK },
  selectedScene: 3,
  song: [1, 2, 3, 2],
});
const MIDDLE = createRange(1, 2);
const anyProjectWithSong = anyProject.filter(project => project.song !== null);

describe('the song plays the same', () => {
  test.each([
    [
      'a scene is moved',
      (project, number) => planMoveScene(project, number, 1),
    ],
    [
      'a scene is duplicated',
      (project, number) => planDuplicateScene(project, number, 'shared'),
    ],
    [
      'a scene is copied',
      (project, number) => planDuplicateScene(project, number, 'independent'),
    ],
    ['a scene is added', project => planNewScene(project)],
    [
      'a scene is made unique',
      (project, number) => planMakeUnique(project, number),
    ],
    [
      'a position is made unique',
      (project, number) =>
        planMakePositionUnique(project, number % project.song!.length),
    ],
  ] as [string, typeof planClearScene][])('after %s', (_name, plan) => {
    fc.assert(
      fc.property(anyProjectWithSong, anyIndex, (project, index) => {
        const edited = applyPlanned(
          project,
          plan(project, 1 + (index % project.scenes.length)),
        );
        expect(expandScenes(edited, edited.song!)).toEqual(
          expandScenes(project, project.song!),
        );
      }),
      { numRuns: 30 },
    );
  });
});

describe('scenes', () => {
  test('a moved scene keeps its label and the selection', () => {
    const edited = applyPlanned(PROJECT, planMoveScene(PROJECT, 3, 1));
    expect([edited.sceneLabels, edited.selectedScene]).toEqual([
      { 1: HOOK },
      1,
    ]);
  });

  test('a move conflicts with a song that changed on the unit', () => {
    expect(
      applyEdit(
        { ...PROJECT, song: [1, 2, 3, 2, 3] },
        planMoveScene(PROJECT, 3, 1)!,
      ),
    ).toBeNull();
  });

  test('deleting a scene removes its positions and renumbers the others', () => {
    expect(applyPlanned(PROJECT, planDeleteScene(PROJECT, 2)).song).toEqual([
      1, 2,
    ]);
  });

  test("deleting the song's only scene leaves the song on scene 1", () => {
    const project = { ...PROJECT, song: [2, 2] };
    expect(applyPlanned(project, planDeleteScene(project, 2)).song).toEqual([
      1,
    ]);
  });

  test('the only scene cannot be deleted', () => {
    expect(() => planDeleteScene(projectWith(), 1)).toThrow(
      'at least one scene',
    );
  });

  test('a hundredth scene is refused', () => {
    expect(() =>
      planNewScene(projectWith({ scenes: numbersUpTo(99).map(() => scene()) })),
    ).toThrow('All 99 scenes');
  });

  test('a cleared scene is silent for its previous length', () => {
    fc.assert(
      fc.property(anyProject, project => {
        const cleared = applyPlanned(project, planClearScene(project, 1));
        expect(expandScenes(cleared, [1])).toEqual({
          ...expandScenes(project, [1]),
          events: [],
        });
      }),
      { numRuns: 30 },
    );
  });

  test('clearing a scene changes no other scene', () => {
    fc.assert(
      fc.property(anyProject, project => {
        const otherScenes = numbersUpTo(project.scenes.length).slice(1);
        const cleared = applyPlanned(project, planClearScene(project, 1));
        expect(expandScenes(cleared, otherScenes)).toEqual(
          expandScenes(project, otherScenes),
        );
      }),
      { numRuns: 30 },
    );
  });

  test('an empty label is removed', () => {
    expect(
      applyPlanned(
        PROJECT,
        planLabelScene(PROJECT, 3, { name: ' ', colour: null }),
      ).sceneLabels,
    ).toEqual({});
  });
});

describe('free patterns', () => {
  test('exclude those that a scene references or that hold notes', () => {
    expect(findFreePatternNumber(PROJECT, 'A')).toBe(5);
  });

  test('run out at 99', () => {
    const project = projectWith({
      scenes: numbersUpTo(99).map(number => scene([number, 1, 1, 1])),
    });
    expect(() => findFreePatternNumber(project, 'A')).toThrow(
      'All 99 patterns of group A',
    );
  });
});

describe('positions', () => {
  test.each([
    ['insert', planInsertPosition(PROJECT, 1, 3), [1, 3, 2, 3, 2]],
    ['add all', planAddAllScenes(PROJECT), [1, 2, 3, 2, 1, 2, 3]],
    ['move', planMovePositions(PROJECT, MIDDLE, 0), [2, 3, 1, 2]],
    [
      'repeat',
      planRepeatPositions(PROJECT, MIDDLE, 3),
      [1, 2, 3, 2, 3, 2, 3, 2],
    ],
    ['remove', planRemovePositions(PROJECT, MIDDLE), [1, 2]],
    ['replace', planReplacePositions(PROJECT, MIDDLE, 1), [1, 1, 1, 2]],
  ])('%s', (_name, edit, expectedSong) => {
    expect(applyPlanned(PROJECT, edit).song).toEqual(expectedSong);
  });

  test("adding all scenes replaces a unit's default song", () => {
    const project = { ...PROJECT, song: [1] };
    expect(applyPlanned(project, planAddAllScenes(project)).song).toEqual([
      1, 2, 3,
    ]);
  });

  test('a unique position shares neither its scene nor its patterns', () => {
    const edited = applyPlanned(PROJECT, planMakePositionUnique(PROJECT, 3));
    expect([edited.song, findSharedGroups(edited, 4)]).toEqual([
      [1, 2, 3, 4],
      [],
    ]);
  });

  test('a hundredth position is refused', () => {
    expect(() => planRepeatPositions(PROJECT, MIDDLE, 49)).toThrow(
      '100 positions',
    );
  });

  test('the last position cannot be removed', () => {
    expect(() => planRemovePositions(PROJECT, createRange(0, 4))).toThrow(
      'at least one position',
    );
  });

  test('a drop beside or inside a range leaves it in place', () => {
    expect(
      [0, 1, 2, 3, 4].map(dropIndex => getMoveIndex(MIDDLE, dropIndex)),
    ).toEqual([0, 1, 1, 1, 2]);
  });

  test('only the inserted position is marked as staged', () => {
    const draft = draftOf(PROJECT, [
      { id: '1', ...planInsertPosition(PROJECT, 1, 3)! },
    ]);
    expect(
      [0, 1, 2, 3, 4].filter(index => isPositionStaged(draft, index)),
    ).toEqual([1]);
  });
});
