import equal from 'fast-deep-equal';
import fc from 'fast-check';
import { createRange } from '../../../src/music/arrange/indexRange';
import { planMoveScene } from '../../../src/music/arrange/sceneEdits';
import {
  planInsertPosition,
  planMovePositions,
} from '../../../src/music/arrange/songEdits';
import type { Edit } from '../../../src/music/edits/edit';
import { countPadNotes } from '../../../src/music/edits/padEvents';
import { numbersUpTo } from '../../../src/music/limits';
import { planPadOperation } from '../../../src/music/padEdits/padOperation';
import { ALL_PADS } from '../../../src/music/pads';
import { isNote } from '../../../src/music/patterns';
import type { Project } from '../../../src/music/project';
import { NO_TUNING_DATA } from '../../../src/music/tuning/padTrack';
import type { PadId } from '../../../src/types/ids';
import { anyProject } from '../../support/projects/arbitraries';
import {
  fileOf,
  note,
  projectWith,
  scene,
} from '../../support/projects/builders';
import { anyIndex, applyPlanned, expandScenes } from './support';

const PROPERTY_OPTIONS = { numRuns: 50 };

const anyProjectWithSong = anyProject.filter(project => project.song !== null);

/** The edited project, encoded for a unit and decoded again. */
function applyAndEncode(project: Project, edit: Edit | null) {
  return fileOf(applyPlanned(project, edit)).project;
}

function movePad(project: Project, from: PadId, to: PadId) {
  return applyAndEncode(
    project,
    planPadOperation(
      project,
      { kind: 'move', from, to, includesNotes: true },
      NO_TUNING_DATA,
    ),
  );
}

/** For each scene, its length and audible notes as one comparable string. */
function serializeScenes(project: Project, mapPad = (id: PadId) => id) {
  return numbersUpTo(project.scenes.length).map(sceneNumber => {
    const { events, length } = expandScenes(project, [sceneNumber]);
    const notes = events
      .filter(isNote)
      .map(event =>
        JSON.stringify([
          mapPad({ group: event.group, pad: event.pad }),
          event.tick,
          event.pitch,
          event.velocity,
          event.length,
        ]),
      );
    return `${length} ticks: ${notes.sort().join()}`;
  });
}

function serializePositions(project: Project) {
  const scenes = serializeScenes(project);
  return project.song!.map(sceneNumber => scenes[sceneNumber - 1]);
}

test('dragging song positions only reorders what the song plays', () => {
  fc.assert(
    fc.property(
      anyProjectWithSong,
      anyIndex,
      anyIndex,
      anyIndex,
      (project, startIndex, lengthIndex, toIndex) => {
        const positionCount = project.song!.length;
        const start = startIndex % positionCount;
        const length = 1 + (lengthIndex % (positionCount - start));
        const edit = planMovePositions(
          project,
          createRange(start, length),
          toIndex % (positionCount - length + 1),
        );

        expect(
          serializePositions(applyAndEncode(project, edit)).sort(),
        ).toEqual(serializePositions(project).sort());
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('dragging a scene into the song changes no other position', () => {
  fc.assert(
    fc.property(
      anyProjectWithSong,
      anyIndex,
      anyIndex,
      (project, sceneIndex, dropIndex) => {
        const insertionIndex = dropIndex % (project.song!.length + 1);
        const edit = planInsertPosition(
          project,
          insertionIndex,
          1 + (sceneIndex % project.scenes.length),
        );

        const otherPositions = serializePositions(
          applyAndEncode(project, edit),
        ).filter((_, index) => index !== insertionIndex);
        expect(otherPositions).toEqual(serializePositions(project));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('dragging a scene in the grid only reorders the scenes', () => {
  fc.assert(
    fc.property(
      anyProject,
      anyIndex,
      anyIndex,
      (project, fromIndex, toIndex) => {
        const sceneCount = project.scenes.length;
        const edit = planMoveScene(
          project,
          1 + (fromIndex % sceneCount),
          1 + (toIndex % sceneCount),
        );

        expect(serializeScenes(applyAndEncode(project, edit)).sort()).toEqual(
          serializeScenes(project).sort(),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

describe('dragging a pad with its notes', () => {
  test('keeps every audible note of every scene, on the exchanged pads', () => {
    fc.assert(
      fc.property(
        anyProject,
        anyIndex,
        fc.constantFrom(...ALL_PADS),
        (project, padIndex, to) => {
          const recordedPads = ALL_PADS.filter(
            id => countPadNotes(project, id) > 0,
          );
          fc.pre(recordedPads.length > 0);
          const from = recordedPads[padIndex % recordedPads.length];
          const exchangePad = (id: PadId) => {
            if (equal(id, from)) {
              return to;
            }
            return equal(id, to) ? from : id;
          };

          expect(serializeScenes(movePad(project, from, to))).toEqual(
            serializeScenes(project, exchangePad),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('stores identical notes once if their scenes share the destination pattern', () => {
    const project = projectWith({
      patterns: {
        A01: { bars: 1, events: [note({ pad: 1 })] },
        A02: { bars: 1, events: [note({ pad: 1 })] },
        B01: { bars: 1, events: [] },
      },
      scenes: [scene([1, 1, 1, 1]), scene([2, 1, 1, 1])],
    });
    const to = { group: 'B', pad: 1 } as const;

    expect(
      countPadNotes(movePad(project, { group: 'A', pad: 1 }, to), to),
    ).toBe(1);
  });
});
