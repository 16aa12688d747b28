import fc from 'fast-check';
import { getLane, getLaneValue } from '../../../src/music/automation/lane';
import {
  getEditedRange,
  planLaneEdit,
  type LaneEdit,
} from '../../../src/music/automation/laneEdits';
import {
  extendStroke,
  sampleLine,
  thinStroke,
  type Stroke,
} from '../../../src/music/automation/stroke';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import { inTickOrder } from '../../../src/music/edits/eventLists';
import {
  convertToFaderLevel,
  convertToFaderValue,
} from '../../../src/music/faders';
import type { Project } from '../../../src/music/project';
import { FOUR_FOUR } from '../../../src/music/time';
import {
  faderPointAt,
  patternOfBars,
} from '../../support/projects/arbitraries';
import {
  archiveOf,
  checkedArchiveOf,
  projectWith,
  scene,
} from '../../support/projects/builders';

const END_TICK = 384;
const LPF = 3;
const ALL_TICKS = [...Array(END_TICK).keys()];

const anyProject = fc
  .tuple(patternOfBars(1), fc.array(faderPointAt(fc.nat(END_TICK + 50))))
  .map(([pattern, points]) => {
    const events = inTickOrder([
      ...pattern.events,
      ...points.map(point => ({ ...point, parameter: LPF })),
    ]);
    return projectWith({
      scenes: [scene()],
      patterns: { A01: { bars: 1, events } },
    });
  });
const anyStroke = fc
  .array(fc.record({ tick: fc.nat(END_TICK - 1), level: fc.nat(127) }), {
    minLength: 1,
  })
  .map(positions =>
    positions.reduce<Stroke>(
      (stroke, position, index) =>
        extendStroke(
          stroke,
          sampleLine(positions[index - 1] ?? position, position),
        ),
      [],
    ),
  );
const anyErase = fc
  .tuple(fc.nat(END_TICK - 1), fc.nat(END_TICK))
  .map(([from, length]) => ({
    kind: 'erase' as const,
    from,
    to: from + length,
  }));
const anyEdit = fc.oneof(
  anyStroke.map(stroke => ({ kind: 'draw' as const, stroke })),
  anyErase,
);

function editLane(project: Project, laneEdit: LaneEdit) {
  const edit = planLaneEdit(
    project,
    { patternId: 'A01', signature: FOUR_FOUR },
    LPF,
    laneEdit,
  );
  return edit ? applyEdit(project, edit)! : project;
}

function readLane(project: Project) {
  return getLane(project.patterns.A01!, project.faders.A, LPF);
}

test('any lane edit passes the checks before a write', () => {
  fc.assert(
    fc.property(anyProject, anyEdit, (project, edit) => {
      expect(() =>
        checkedArchiveOf(archiveOf(editLane(project, edit))),
      ).not.toThrow();
    }),
  );
});

test('any lane edit keeps other events and silent points, in order', () => {
  const listOthers = ({ patterns }: Project) =>
    patterns.A01!.events.filter(
      event =>
        event.kind !== 'fader' ||
        event.parameter !== LPF ||
        event.tick >= END_TICK,
    );
  fc.assert(
    fc.property(anyProject, anyEdit, (project, edit) => {
      expect(listOthers(editLane(project, edit))).toEqual(listOthers(project));
    }),
  );
});

test('a drawn lane stays within one level of the stroke', () => {
  fc.assert(
    fc.property(anyProject, anyStroke, (project, stroke) => {
      const lane = readLane(editLane(project, { kind: 'draw', stroke }));
      const errors = stroke.map(({ tick, level }) =>
        Math.abs(convertToFaderLevel(getLaneValue(lane, tick)) - level),
      );
      expect(Math.max(...errors)).toBeLessThanOrEqual(1);
    }),
  );
});

test('drawing changes no value outside the stroke', () => {
  fc.assert(
    fc.property(anyProject, anyStroke, (project, stroke) => {
      const edit = { kind: 'draw', stroke } as const;
      const { from, to } = getEditedRange(edit, END_TICK);
      const outsideTicks = ALL_TICKS.filter(tick => tick < from || tick >= to);
      const listValues = (version: Project) =>
        outsideTicks.map(tick => getLaneValue(readLane(version), tick));
      expect(listValues(editLane(project, edit))).toEqual(listValues(project));
    }),
  );
});

test('erasing removes exactly the audible points in the range', () => {
  fc.assert(
    fc.property(anyProject, anyErase, (project, edit) => {
      const expected = readLane(project).points.filter(
        ({ tick }) => tick < edit.from || tick >= Math.min(edit.to, END_TICK),
      );
      expect(readLane(editLane(project, edit)).points).toEqual(expected);
    }),
  );
});

test('a fade to the end of the pattern does not silence its next repeat', () => {
  const project = projectWith({
    scenes: [scene()],
    patterns: { A01: { bars: 1, events: [] } },
  });
  const stroke = sampleLine(
    { tick: 192, level: 127 },
    { tick: END_TICK - 1, level: 0 },
  );
  expect(
    readLane(editLane(project, { kind: 'draw', stroke })).points[0],
  ).toMatchObject({ tick: 0, value: 32767 });
});

test('a flat stroke with jitter is thinned to one point', () => {
  const stroke = [64, 65, 64, 63, 64].map((level, index) => ({
    tick: index * 6,
    level,
  }));
  expect(thinStroke(stroke)).toEqual([{ tick: 0, level: 64 }]);
});

test('levels 0, 64 and 127 are the bottom, centre and top', () => {
  expect([0, 64, 127].map(convertToFaderValue)).toEqual([0, 16384, 32767]);
});
