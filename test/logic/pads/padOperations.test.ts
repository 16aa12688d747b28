import fc from 'fast-check';
import { scenesOf } from '../../../src/music/blankProject';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import { listMoveWarnings } from '../../../src/music/padEdits/listMoveWarnings';
import {
  applyPadOperation,
  planPadOperation,
} from '../../../src/music/padEdits/padOperation';
import { applyPadUpdates } from '../../../src/music/padEdits/padUpdates';
import { ALL_PADS, listAssignedPads, padAt } from '../../../src/music/pads';
import { isNote } from '../../../src/music/patterns';
import type { Project } from '../../../src/music/project';
import { buildTimeline, placeEvents } from '../../../src/music/timeline';
import { BUILT_IN_TEMPLATES } from '../../../src/music/tuning/noteTemplates';
import { NO_TUNING_DATA } from '../../../src/music/tuning/padTrack';
import type { PadId } from '../../../src/types/ids';
import { createRequest, renderAudio } from '../../support/audio/renders';
import { createSine } from '../../support/audio/tones';
import { noiseSound } from '../../support/backups/sounds';
import { anyProject } from '../../support/projects/arbitraries';
import {
  fileOf,
  keptEvent,
  note,
  padsWith,
  projectWith,
  scene,
} from '../../support/projects/builders';

const KICK_ID = { group: 'A', pad: 10 } as const;
const anyPadId = fc.constantFrom(...ALL_PADS);

/** Shared patterns of unequal lengths, an absent pattern, and a melody around a root other than 60. */
const SONG = projectWith({
  tempo: 300,
  pads: padsWith({
    A: { 10: { slot: 1, pan: -5 }, 7: { slot: 2, volume: 80 } },
    B: {
      1: { slot: 3, root: 48, playMode: 'key', release: 15 },
      2: { slot: 2, pitch: 3 },
    },
  }),
  patterns: {
    A01: {
      bars: 1,
      events: [
        note({ tick: 0 }),
        note({ tick: 96, pad: 7 }),
        note({ tick: 500 }),
      ],
    },
    A02: {
      bars: 3,
      events: [note({ tick: 48 }), note({ tick: 900, pitch: 62 })],
    },
    B01: {
      bars: 2,
      events: [
        note({ tick: 10, pad: 1, pitch: 51 }),
        note({ tick: 400, pad: 2 }),
        note({ tick: 760, pad: 1, pitch: 43 }),
      ],
    },
  },
  scenes: [scene([1, 1, 1, 1]), scene([2, 1, 1, 1]), scene([1, 2, 1, 1])],
  song: [1, 2, 3],
});
const SOUNDS = new Map(
  [220, 330, 550].map((hertz, index) => [index + 1, createSine(hertz, 0.1)]),
);

async function expectSameAudio(project: Project) {
  const renderSong = (song: Project) =>
    renderAudio({
      ...createRequest({ sound: SOUNDS.get(1)!, sounds: SOUNDS }),
      project: song,
    });
  const expected = await renderSong(SONG);
  const actual = await renderSong(project);
  expect(expected.left.some(sample => sample > 0.1)).toBe(true);
  for (const side of ['left', 'right'] as const) {
    expect(actual[side].length).toBe(expected[side].length);
    expect(
      actual[side].findIndex(
        (sample, index) => Math.abs(sample - expected[side][index]) > 1e-5,
      ),
    ).toBe(-1);
  }
}

function movePad(
  project: Project,
  from: PadId,
  to: PadId,
  includesNotes = true,
) {
  return applyPadOperation(
    project,
    { kind: 'move', from, to, includesNotes },
    NO_TUNING_DATA,
  );
}

/** For each scene, its length and every audible note with the settings of its pad. */
function listSceneHits(project: Project) {
  return scenesOf(project).map((_, index) => {
    const timeline = buildTimeline(project, {
      kind: 'scene',
      scene: index + 1,
    });
    const sceneHits = placeEvents(timeline).flatMap(({ tick, event, pass }) =>
      isNote(event)
        ? JSON.stringify([
            tick,
            event.pitch,
            event.velocity,
            event.length,
            padAt(project, { group: pass.part.group, pad: event.pad }),
          ])
        : [],
    );
    return [timeline.length, sceneHits.sort()];
  });
}

describe('moving a pad with its notes', () => {
  test.each([
    ['a taken pad of its group', { group: 'A', pad: 7 }],
    ['a taken pad of another group', { group: 'B', pad: 1 }],
    ['an empty group', { group: 'D', pad: 3 }],
  ] as const)('renders the same audio on %s', async (_name, to) => {
    const result = movePad(SONG, KICK_ID, to);
    expect(padAt(result, to)).toBe(padAt(SONG, KICK_ID));
    await expectSameAudio(fileOf(result).project);
  });

  test('keeps every hit of every scene in any project', () => {
    fc.assert(
      fc.property(anyProject, anyPadId, anyPadId, (project, from, to) => {
        expect(listSceneHits(movePad(project, from, to))).toEqual(
          listSceneHits(project),
        );
      }),
      { numRuns: 60 },
    );
  });

  test('gives the same project when staged as an edit', () => {
    const to = { group: 'B', pad: 1 } as const;
    const edit = planPadOperation(
      SONG,
      { kind: 'move', from: KICK_ID, to, includesNotes: true },
      NO_TUNING_DATA,
    );
    expect(applyEdit(SONG, edit!)).toEqual(movePad(SONG, KICK_ID, to));
  });

  test('takes notes of a pattern that no scene plays', () => {
    const project = {
      ...SONG,
      patterns: { A09: { bars: 4, events: [note()] } },
    };
    expect(movePad(project, KICK_ID, { group: 'C', pad: 2 }).patterns).toEqual({
      A09: { bars: 4, events: [] },
      C09: { bars: 4, events: [note({ pad: 2 })] },
    });
  });

  test('does not put unplayed notes into a pattern that a scene plays', () => {
    const project = {
      ...SONG,
      scenes: [scene([1, 1, 9, 1])],
      patterns: { A09: { bars: 4, events: [note()] } },
    };
    const { patterns } = movePad(project, KICK_ID, { group: 'C', pad: 2 });
    expect([patterns.C09, patterns.C01]).toEqual([
      undefined,
      { bars: 4, events: [note({ pad: 2 })] },
    ]);
  });

  test('takes its recorded pitch bends', () => {
    const project = {
      ...SONG,
      patterns: { A01: { bars: 1, events: [keptEvent()] } },
    };
    const { patterns } = movePad(project, KICK_ID, { group: 'A', pad: 1 });
    expect(patterns.A01!.events).toEqual([
      keptEvent({ data: [0x02, 0xe0, 0, 0x40, 0] }),
    ]);
  });
});

test('moving a pad without its notes leaves the patterns alone', () => {
  expect(movePad(SONG, KICK_ID, { group: 'A', pad: 7 }, false).patterns).toBe(
    SONG.patterns,
  );
});

test('a move to a group with other fader values has a warning', () => {
  const faders = { ...SONG.faders, B: { parameter: 0, resting: [0.5] } };
  expect(
    listMoveWarnings({ ...SONG, faders }, KICK_ID, { group: 'B', pad: 5 }),
  ).toEqual([expect.stringContaining('fader')]);
});

test('a move of a loop pad in a live project has a warning', () => {
  const project = projectWith({
    hasLiveLoops: true,
    pads: padsWith({ A: { [KICK_ID.pad]: { slot: 1, playMode: 'loop' } } }),
  });
  expect(listMoveWarnings(project, KICK_ID, { group: 'A', pad: 1 })).toEqual([
    expect.stringContaining('starts by itself'),
  ]);
});

describe('a change of MIDI note', () => {
  test.each(BUILT_IN_TEMPLATES)(
    'renders the same audio with template $name',
    async ({ notes }) => {
      const updates = listAssignedPads(SONG).map(pad => ({
        pad,
        changes: { root: notes[pad.pad - 1] },
      }));
      const result = applyPadUpdates(SONG, updates, {});
      expect(result.pads.B[0].root).toBe(notes[0]);
      await expectSameAudio(result);
    },
  );

  test('is refused if a note would leave the MIDI range', () => {
    expect(() =>
      applyPadUpdates(SONG, [{ pad: KICK_ID, changes: { root: 127 } }], {}),
    ).toThrow('Pad A. has recorded notes too high');
  });

  test('does not transpose the notes of a multi-sample', () => {
    const sound = noiseSound(1, {
      settings: { 'sample.mode': 'multi', regions: [{ 'sound.rootnote': 48 }] },
    });
    expect(
      applyPadUpdates(SONG, [{ pad: KICK_ID, changes: { root: 36 } }], {
        1: sound,
      }).patterns,
    ).toBe(SONG.patterns);
  });
});
