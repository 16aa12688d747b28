import { screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { NoteThumbnail } from '../../../src/components/NoteThumbnail';
import { thumbnailPaths } from '../../../src/components/thumbnailPaths';
import { waveformPath } from '../../../src/components/Waveform';
import { BLANK_PROJECT } from '../../../src/music/blankProject';
import type { Note, Project } from '../../../src/music/project';
import { buildTimeline } from '../../../src/music/timeline';
import { GROUPS } from '../../../src/types/ids';
import { renderInFrame } from '../../support/screens/render';

const SCENE = { kind: 'scene', scene: 1 } as const;

function pattern(bars: number, ticks: number[], length = 24) {
  const events = ticks.map((tick): Note => ({
    kind: 'note',
    tick,
    length,
    pad: 1,
    pitch: 60,
    velocity: 100,
    spare: 0,
  }));
  return { bars, events };
}

function strokesOf(path: string) {
  return [...path.matchAll(/M([\d.]+) ([\d.]+)[hv]([\d.]+)/g)].map(match => {
    const [x, y, length] = match.slice(1).map(Number);
    return { x, y, length };
  });
}

/** The notes get 160 points, from 5 to 165. */
function draw(patterns: Project['patterns']) {
  const timeline = buildTimeline({ ...BLANK_PROJECT, patterns }, SCENE);
  return thumbnailPaths(timeline, GROUPS, 170, 45).map(strokesOf);
}

test('hits are dots, held notes are dashes, and a short pattern repeats', () => {
  expect(
    draw({ A01: pattern(1, [0, 400]), C01: pattern(2, [384], 192) }),
  ).toEqual([
    [
      { x: 5, y: 7.5, length: 0.1 },
      { x: 85, y: 7.5, length: 0.1 },
    ],
    [],
    [{ x: 85, y: 27.5, length: 35.6 }],
    [],
  ]);
});

test('a thumbnail of 38,000 notes has no more marks than fit, from end to end', () => {
  const everyTick = Array.from({ length: 99 * 384 }, (_, tick) => tick);
  const [marks] = draw({ A01: pattern(99, everyTick) });
  expect(marks).toHaveLength(40);
  expect(marks[39].x).toBeGreaterThan(160);
});

test('a thumbnail is redrawn only for an edit to a pattern that it shows', () => {
  const A01 = pattern(1, [0]);
  const thumbnail = (patterns: Project['patterns']) => (
    <NoteThumbnail
      project={{ ...BLANK_PROJECT, patterns }}
      passage={{ ...SCENE }}
      height={45}
    />
  );
  const drawing = () => screen.UNSAFE_getByType(Svg).props.children;
  renderInFrame(thumbnail({ A01 }));
  const first = drawing();
  screen.rerender(thumbnail({ A01, A02: pattern(1, [96]) }));
  expect(drawing()).toBe(first);
  screen.rerender(thumbnail({ A01: pattern(1, [96]) }));
  expect(drawing()).not.toBe(first);
});

test('each bar of a waveform is the loudest peak under it', () => {
  const heights = (peaks: number[]) =>
    strokesOf(waveformPath(peaks, 6, 22)).map(bar => bar.length);
  expect(heights([0, 1, 0.5, 0.25])).toEqual([20, 10]);
  expect(heights([0.5])).toEqual([10, 10]);
  expect(heights([])).toEqual([0.1, 0.1]);
});
