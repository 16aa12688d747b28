import { STAGED_DASH } from '../../../src/components/timeline/shapes';
import { getTileAxis } from '../../../src/components/timeline/tiles';
import type { Project } from '../../../src/music/project';
import { buildOverviewContent } from '../../../src/screens/scenes/overview/overviewContent';
import { paintOverview } from '../../../src/screens/scenes/overview/paintOverview';
import type { Colours } from '../../../src/theme/Theme';
import {
  faderPoint,
  projectWith,
  scene,
} from '../../support/projects/builders';

/** One point per tick. */
const TILE = { x: getTileAxis(1, 384, 0), y: getTileAxis(20, 384, 0) };

function createProject(valueAtBeat2: number) {
  const events = [
    faderPoint({ tick: 96, value: valueAtBeat2 }),
    faderPoint({ tick: 192, value: 0 }),
  ];
  return projectWith({
    patterns: { A01: { bars: 1, events } },
    scenes: [scene()],
  });
}

function getDashedPath(staged: Project, stored: Project) {
  const content = buildOverviewContent(staged, stored, {
    kind: 'scene',
    scene: 1,
  });
  return paintOverview(TILE, content, {} as Colours)
    .filter(shape => shape.strokeDasharray === STAGED_DASH)
    .map(shape => shape.d)
    .join('');
}

test('a staged fader point is dashed up to the next point', () => {
  expect(getDashedPath(createProject(9000), createProject(500))).toMatch(
    /^M96 [\d.]+H192$/,
  );
});

test('stored automation is not dashed', () => {
  expect(getDashedPath(createProject(500), createProject(500))).toBe('');
});
