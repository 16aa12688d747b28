import { getTickInPassage } from '../../../src/music/playhead';
import { buildTimeline } from '../../../src/music/timeline';
import { projectWith, scene } from '../../support/projects/builders';

const SONG = buildTimeline(
  projectWith({
    patterns: { A01: { bars: 1, events: [] }, B02: { bars: 2, events: [] } },
    scenes: [scene([1, 1, 1, 1]), scene([1, 2, 1, 1])],
    song: [1, 2],
  }),
  { kind: 'song' },
);

test.each([
  [{ kind: 'scene', scene: 2 }, 416],
  [{ kind: 'scene', scene: 1 }, null],
  [{ kind: 'pattern', pattern: 'A01' }, 32],
  [{ kind: 'pattern', pattern: 'B01' }, null],
] as const)('tick 800 of the song maps to %j at %p', (target, expected) => {
  expect(getTickInPassage(SONG, 800, target)).toBe(expected);
});
