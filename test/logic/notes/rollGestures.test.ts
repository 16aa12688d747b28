import fc from 'fast-check';
import { OverlayStore } from '../../../src/components/timeline/overlayStore';
import { buildGrid } from '../../../src/music/notes/grid';
import type { Note } from '../../../src/music/project';
import { CHROMATIC, listScalePitches } from '../../../src/music/scales';
import { FOUR_FOUR } from '../../../src/music/time';
import { startRollGesture } from '../../../src/screens/scenes/editor/pitch/gestures/startRollGesture';
import type { RollEditor } from '../../../src/screens/scenes/editor/pitch/RollEditor';
import { buildTransposeEdit } from '../../../src/screens/scenes/editor/pitch/selectionEdits';
import type { PitchTool } from '../../../src/state/editorTools';
import { Listeners } from '../../../src/types/Listeners';
import { note } from '../../support/projects/builders';

type Position = [tick: number, pitch: number];

const GRID = buildGrid('1/16', FOUR_FOUR);
const PENTATONIC_PITCHES = listScalePitches({ key: 0, scale: 8 });
const anyPosition = fc.tuple(
  fc.integer({ min: -500, max: 900 }),
  fc.integer({ min: -20, max: 150 }),
);

function createEditor(
  notes: Note[],
  overrides: Partial<RollEditor> = {},
): RollEditor {
  return {
    padId: { group: 'A', pad: 10 },
    rootPitch: 60,
    signature: FOUR_FOUR,
    endTick: 384,
    notes,
    selection: [],
    cursor: null,
    grid: GRID,
    cellGrid: GRID,
    tonality: CHROMATIC,
    allowedPitches: listScalePitches(CHROMATIC),
    overlay: new OverlayStore(),
    revealRequests: new Listeners(),
    selectNotes: jest.fn(),
    setCursor: jest.fn(),
    createNote: note,
    stageEdit: jest.fn(),
    auditionNote: jest.fn(),
    ...overrides,
  };
}

function createPointer([tick, pitch]: Position, isTouch = false) {
  return { x: tick, y: 127.5 - pitch, scaleX: 1, scaleY: 24, isTouch };
}

function startPress(
  editor: RollEditor,
  position: Position,
  { tool = 'draw' as PitchTool, isTouch = false, alt = false } = {},
) {
  const host = {
    modifiers: () => ({ command: false, shift: false, alt }),
    haptic: jest.fn(),
  };
  return startRollGesture(editor, tool, host, createPointer(position, isTouch));
}

/** Returns the staged edit. */
function runDrag(
  editor: RollEditor,
  from: Position,
  to: Position,
  options?: Parameters<typeof startPress>[2],
) {
  const interaction = startPress(editor, from, options);
  interaction.onDrag!(createPointer(to));
  interaction.onDrop!();
  return jest.mocked(editor.stageEdit).mock.calls[0][0];
}

test('a snapped move ends on the grid inside the pattern, wherever the pointer goes', () => {
  fc.assert(
    fc.property(anyPosition, position => {
      const [{ tick }] = runDrag(
        createEditor([note({ tick: 96 })]),
        [108, 60],
        position,
      ).after;
      expect(Array.from({ length: 16 }, (_, step) => step * 24)).toContain(
        tick,
      );
    }),
  );
});

test('a move under scale lock ends in the scale', () => {
  fc.assert(
    fc.property(anyPosition, position => {
      const editor = createEditor([note()], {
        allowedPitches: PENTATONIC_PITCHES,
      });
      expect(PENTATONIC_PITCHES).toContain(
        runDrag(editor, [12, 60], position).after[0].pitch,
      );
    }),
  );
});

test.each([
  ['without', listScalePitches(CHROMATIC)],
  ['under', PENTATONIC_PITCHES],
])(
  'a selection moved %s scale lock lands where its preview was',
  (_name, allowedPitches) => {
    const anyNote = fc
      .record({ tick: fc.nat(383), pitch: fc.nat(127) })
      .map(values => note(values));
    fc.assert(
      fc.property(fc.array(anyNote), anyPosition, (others, position) => {
        const notes = [...others, note({ tick: 96 })];
        const editor = createEditor(notes, {
          selection: notes,
          allowedPitches,
        });
        const staged = runDrag(editor, [108, 60], position);
        const { edit, tickShift, rowShift } = editor.overlay.getSnapshot()!;
        const previewed = edit!.after.map(({ tick, pitch }) =>
          note({ tick: tick + tickShift!, pitch: pitch - rowShift! }),
        );
        expect(staged.after).toEqual(previewed);
      }),
    );
  },
);

test('a move keeps its previewed edit, so that no layer is painted again', () => {
  const editor = createEditor([note()]);
  const interaction = startPress(editor, [12, 60]);
  interaction.onDrag!(createPointer([60, 62]));
  const firstEdit = editor.overlay.getSnapshot()!.edit;
  interaction.onDrag!(createPointer([108, 65]));
  expect(editor.overlay.getSnapshot()!.edit).toBe(firstEdit);
});

test('a vertical drag keeps the tick of any played note', () => {
  fc.assert(
    fc.property(fc.nat(383), tick => {
      const edit = runDrag(
        createEditor([note({ tick })]),
        [tick + 12, 60],
        [tick + 12, 62],
      );
      expect(edit.after).toEqual([note({ tick, pitch: 62 })]);
    }),
  );
});

test('Alt turns snap off for one drag', () => {
  expect(
    runDrag(createEditor([note()]), [12, 60], [19, 60], { alt: true }).after[0]
      .tick,
  ).toBe(7);
});

test('dragging on an empty cell sets the length of the new note', () => {
  expect(runDrag(createEditor([]), [30, 60], [100, 60]).after).toEqual([
    note({ tick: 24, length: 96 }),
  ]);
});

test('a fast diagonal erase removes only the notes on its line', () => {
  const crossed = note({ tick: 96, pitch: 64 });
  const editor = createEditor([crossed, note({ tick: 168, pitch: 60 })]);
  expect(runDrag(editor, [8, 60], [208, 68], { tool: 'erase' }).before).toEqual(
    [crossed],
  );
});

test('a finger resizes a selected note by the handle beside it', () => {
  const notes = [note()];
  expect(
    runDrag(createEditor(notes, { selection: notes }), [40, 60], [88, 60], {
      isTouch: true,
    }).after[0].length,
  ).toBe(72);
});

test('a finger on an empty cell scrolls instead of drawing', () => {
  expect(
    startPress(createEditor([]), [30, 60], { isTouch: true }).onDrag,
  ).toBeUndefined();
});

test('a note sounds when grabbed and at each new pitch', () => {
  const editor = createEditor([note({ velocity: 80 })]);
  runDrag(editor, [12, 60], [12, 62]);
  expect(jest.mocked(editor.auditionNote).mock.calls).toEqual([
    [60, 80],
    [62, 80],
  ]);
});

test('transposing by key skips over another note of the chord', () => {
  const notes = [note(), note({ pitch: 61 })];
  expect(
    buildTransposeEdit(createEditor(notes, { selection: [notes[0]] }), 1)
      .after[0].pitch,
  ).toBe(62);
});
