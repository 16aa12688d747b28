import { findNextSceneChange } from '../../../src/music/findNextSceneChange';
import { buildTimeline } from '../../../src/music/timeline';
import { projectWith, scene } from '../../support/projects/builders';

const WALTZ_BAR_TICKS = 288;

/** Scene 1, two bars of 3/4, plays twice before scene 2. */
const TIMELINE = buildTimeline(
  projectWith({
    patterns: { A01: { bars: 2, events: [] } },
    scenes: [
      { ...scene(), signature: { numerator: 3, denominator: 4 } },
      scene(),
    ],
    song: [1, 1, 2],
  }),
  { kind: 'song' },
);

test('a repeat of the same scene is not a change', () => {
  expect(findNextSceneChange(TIMELINE, 0)).toEqual({
    scene: 2,
    remainingBars: 4,
  });
});

test.each([
  [3 * WALTZ_BAR_TICKS - 1, 2],
  [3 * WALTZ_BAR_TICKS, 1],
  [4 * WALTZ_BAR_TICKS - 1, 1],
])('at tick %i the remaining bar count is %i', (tick, expected) => {
  expect(findNextSceneChange(TIMELINE, tick)?.remainingBars).toBe(expected);
});

test.each([4 * WALTZ_BAR_TICKS, TIMELINE.length])(
  'no change follows tick %i',
  tick => {
    expect(findNextSceneChange(TIMELINE, tick)).toBeNull();
  },
);
