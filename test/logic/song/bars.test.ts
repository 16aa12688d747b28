import fc from 'fast-check';
import { getMaxBars } from '../../../src/music/bars/barLimits';
import type { BarsOperation } from '../../../src/music/edits/BarsRequest';
import {
  countUncoveredNotes,
  getTargetBars,
  planBars,
} from '../../../src/music/bars/planBars';
import { MAX_FADER_VALUE, numbersUpTo } from '../../../src/music/limits';
import type { PatternEvent, Project } from '../../../src/music/project';
import { ticksPerBar } from '../../../src/music/time';
import {
  anyPattern,
  anyProject,
  anySignature,
} from '../../support/projects/arbitraries';
import {
  faderPoint,
  keptEvent,
  note,
  projectWith,
  scene,
} from '../../support/projects/builders';
import {
  anyBarsOperation,
  anyGroupOrScene,
  anyIndex,
  applyPlanned,
  expandScenes,
} from './support';

const BAR = 384;
const SCENE_1 = { scene: 1 };

function createProject(bars: number, events: PatternEvent[]) {
  return projectWith({
    newPatternBars: 1,
    scenes: [scene()],
    patterns: { A01: { bars, events } },
  });
}

function editPattern(
  bars: number,
  events: PatternEvent[],
  operation: BarsOperation,
) {
  const project = createProject(bars, events);
  return applyPlanned(
    project,
    planBars(project, { scene: 1, group: 'A' }, operation),
  ).patterns.A01!;
}

function getNoteTicks(project: Project) {
  const { events } = expandScenes(project, [1]);
  return events.filter(event => event.kind === 'note').map(event => event.tick);
}

describe('properties', () => {
  test('a doubled pattern plays the same as the original twice', () => {
    fc.assert(
      fc.property(anyPattern, anySignature, (pattern, signature) => {
        const project = projectWith({
          scenes: [scene([1, 1, 1, 1], signature)],
          patterns: { A01: pattern },
        });
        const doubled = applyPlanned(
          project,
          planBars(project, { scene: 1, group: 'A' }, { kind: 'double' }),
        );
        expect(expandScenes(doubled, [1])).toEqual(
          expandScenes(project, [1, 1]),
        );
      }),
    );
  });

  test('a doubled scene plays the same as the original twice', () => {
    fc.assert(
      fc.property(anyProject, project => {
        const doubled = applyPlanned(
          project,
          planBars(project, SCENE_1, { kind: 'double' }),
        );
        expect(expandScenes(doubled, [1])).toEqual(
          expandScenes(project, [1, 1]),
        );
      }),
    );
  });

  test('a bar edit changes no other scene', () => {
    fc.assert(
      fc.property(
        anyProject,
        anyGroupOrScene,
        anyBarsOperation,
        (project, group, operation) => {
          const otherScenes = numbersUpTo(project.scenes.length).slice(1);
          const edited = applyPlanned(
            project,
            planBars(project, { scene: 1, group }, operation),
          );
          expect(expandScenes(edited, otherScenes)).toEqual(
            expandScenes(project, otherScenes),
          );
        },
      ),
    );
  });

  test("an inserted bar delays the scene's later notes by one bar", () => {
    fc.assert(
      fc.property(anyProject, anyIndex, (project, index) => {
        const barIndex = index % getTargetBars(project, SCENE_1);
        const barTicks = ticksPerBar(project.scenes[0].signature);
        const edited = applyPlanned(
          project,
          planBars(project, SCENE_1, { kind: 'insert', barIndex }),
        );
        const expected = getNoteTicks(project).map(tick =>
          tick < barIndex * barTicks ? tick : tick + barTicks,
        );
        expect(getNoteTicks(edited)).toEqual(expected);
        expect(getTargetBars(edited, SCENE_1)).toBe(
          getTargetBars(project, SCENE_1) + 1,
        );
      }),
    );
  });

  test('a removed bar takes only its own notes, and the gap closes', () => {
    fc.assert(
      fc.property(anyProject, anyIndex, (project, index) => {
        const bars = getTargetBars(project, SCENE_1);
        fc.pre(bars > 1);
        const barIndex = index % bars;
        const barTicks = ticksPerBar(project.scenes[0].signature);
        const edited = applyPlanned(
          project,
          planBars(project, SCENE_1, { kind: 'remove', barIndex }),
        );
        const expected = getNoteTicks(project)
          .filter(tick => Math.floor(tick / barTicks) !== barIndex)
          .map(tick => (tick < barIndex * barTicks ? tick : tick - barTicks));
        expect(getNoteTicks(edited)).toEqual(expected);
        expect(getTargetBars(edited, SCENE_1)).toBe(bars - 1);
      }),
    );
  });
});

describe('a cut', () => {
  const removeSecondBar = { kind: 'remove', barIndex: 1 } as const;

  test('ends a note that is held into the removed bar', () => {
    const { events } = editPattern(
      3,
      [note({ tick: 300, length: 200 })],
      removeSecondBar,
    );
    expect(events).toEqual([note({ tick: 300, length: 84 })]);
  });

  test('takes one bar from a note that is held through the removed bar', () => {
    const { events } = editPattern(
      3,
      [note({ tick: 300, length: 600 })],
      removeSecondBar,
    );
    expect(events).toEqual([note({ tick: 300, length: 600 - BAR })]);
  });

  test('ends a note that is held into an inserted bar', () => {
    const { events } = editPattern(2, [note({ tick: 300, length: 200 })], {
      kind: 'insert',
      barIndex: 1,
    });
    expect(events).toEqual([note({ tick: 300, length: 84 })]);
  });

  test("keeps each fader's last value from the removed bar", () => {
    const points = [
      faderPoint({ tick: 400, value: 1 }),
      faderPoint({ tick: 500, value: 2 }),
      faderPoint({ tick: 600, parameter: 3, value: 9 }),
    ];
    expect(editPattern(3, points, removeSecondBar).events).toEqual([
      faderPoint({ tick: BAR, value: 2 }),
      faderPoint({ tick: BAR, parameter: 3, value: 9 }),
    ]);
  });

  test('adds no fader point when the next bar starts with one', () => {
    const points = [
      faderPoint({ tick: 400, value: 1 }),
      faderPoint({ tick: 2 * BAR, value: 2 }),
    ];
    expect(editPattern(3, points, removeSecondBar).events).toEqual([
      faderPoint({ tick: BAR, value: 2 }),
    ]);
  });

  test("resets a fader at tick 0 when the last bar's removal changes its final value", () => {
    const mute = faderPoint({ tick: 288, value: 0 });
    const points = [mute, faderPoint({ tick: BAR, value: MAX_FADER_VALUE })];
    expect(editPattern(2, points, removeSecondBar).events).toEqual([
      faderPoint({ tick: 0, value: MAX_FADER_VALUE }),
      mute,
    ]);
  });

  test('leaves no point of a fader that moved only in the removed last bar', () => {
    const points = [faderPoint({ tick: BAR + 6, value: 0 })];
    expect(editPattern(2, points, removeSecondBar).events).toEqual([]);
  });

  test('moves a recorded message with its bar', () => {
    const { events } = editPattern(
      3,
      [keptEvent({ tick: 2 * BAR + 5 })],
      removeSecondBar,
    );
    expect(events).toEqual([keptEvent({ tick: BAR + 5 })]);
  });
});

describe('notes past the end', () => {
  const hiddenNotes = [note({ tick: BAR }), note({ tick: 2 * BAR + 1 })];

  test('are counted before an extension uncovers them', () => {
    const project = createProject(1, hiddenNotes);
    expect(
      [1, 2].map(addedBars => countUncoveredNotes(project, SCENE_1, addedBars)),
    ).toEqual([1, 2]);
  });

  test('stay past the end of a doubled pattern', () => {
    const { events } = editPattern(1, hiddenNotes, { kind: 'double' });
    expect(events.map(event => event.tick)).toEqual([2 * BAR, 3 * BAR + 1]);
  });
});

test('an extension still applies after more notes were recorded', () => {
  const edit = planBars(
    createProject(1, []),
    { scene: 1, group: 'A' },
    { kind: 'extend', addedBars: 2 },
  );
  expect(applyPlanned(createProject(1, [note()]), edit).patterns.A01).toEqual({
    bars: 3,
    events: [note()],
  });
});

describe('limits', () => {
  test('a pattern cannot grow past 99 bars', () => {
    expect(() => editPattern(50, [], { kind: 'double' })).toThrow(
      'That would make 100 bars',
    );
  });

  test('the last tick lowers the limit for long bars', () => {
    expect(getMaxBars({ numerator: 7, denominator: 4 })).toBe(97);
  });

  test('a hidden note cannot move past the last tick', () => {
    expect(() =>
      editPattern(1, [note({ tick: 65500 })], { kind: 'double' }),
    ).toThrow('hidden past its end');
  });

  test('the only bar cannot be removed', () => {
    expect(() => editPattern(1, [], { kind: 'remove', barIndex: 0 })).toThrow(
      'at least one bar',
    );
  });
});
