import { getTileAxis } from '../../../src/components/timeline/tiles';
import { buildTimeline } from '../../../src/music/timeline';
import { getNoteSpans } from '../../../src/screens/scenes/overview/noteSpans';
import {
  buildOverviewRows,
  findLocation,
} from '../../../src/screens/scenes/overview/overviewRows';
import { listTilePasses } from '../../../src/screens/scenes/overview/tilePasses';
import {
  faderPoint,
  note,
  projectWith,
  scene,
} from '../../support/projects/builders';

const project = projectWith({
  patterns: {
    A01: { bars: 1, events: [note({ pad: 10 })] },
    B01: { bars: 4, events: [faderPoint({ parameter: 3 })] },
  },
  scenes: [scene()],
  song: Array(99).fill(1),
});
const timeline = buildTimeline(project, { kind: 'song' });
const rows = buildOverviewRows(timeline, project);

test('lists a row for each group, used pad and automated parameter', () => {
  expect(rows.map(row => `${row.group} ${row.kind}`)).toEqual([
    'A group',
    'A pad',
    'B group',
    'B lane',
    'C group',
    'D group',
  ]);
});

test('maps a tap on a repeat to the tick in its pattern', () => {
  expect(findLocation(timeline, rows, 5 * 384 + 100, rows[1].top)).toEqual({
    scene: 1,
    group: 'A',
    pad: 10,
    parameter: null,
    tick: 100,
  });
});

test('marks every pass but the first of a section as a repeat', () => {
  const passes = listTilePasses(getTileAxis(0.2, 384, 0), timeline, 'A');
  expect(passes.map(pass => pass.isRepeat)).toEqual([
    false,
    true,
    true,
    true,
    false,
  ]);
});

test('draws one pass per section when repeats are too narrow to see', () => {
  expect(
    listTilePasses(getTileAxis(384 / timeline.length, 384, 0), timeline, 'A'),
  ).toHaveLength(99);
});

test.each([
  [1, 16],
  [0.01, 1],
])('at scale %d draws 16 steps as %d spans', (scale, expectedCount) => {
  const notes = Array.from({ length: 16 }, (_, index) =>
    note({ tick: index * 24 }),
  );
  expect(getNoteSpans(notes, scale)).toHaveLength(expectedCount);
});
