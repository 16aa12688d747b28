import { scenesOf } from '../../src/music/blankProject';
import { PAD_NUMBERS, padAt } from '../../src/music/pads';
import { patternId } from '../../src/music/patterns';
import { ticksPerBar, TICKS_PER_STEP } from '../../src/music/time';
import type { PatternId } from '../../src/types/ids';
import type { DevUnit } from './DevUnit';

const NOTE_COUNT = 4;

function getRandomIndex(length: number): number {
  return Math.floor(Math.random() * length);
}

/** Records a few random hits in group A of the unit's selected scene, and returns their pattern. */
export function recordTake({ contents, sampler, speaker }: DevUnit): PatternId {
  const project = contents.getProject();
  const selection = speaker.getSelection();
  const scene = scenesOf(project)[selection === 'song' ? 0 : selection - 1];
  const stepCount = ticksPerBar(scene.signature) / TICKS_PER_STEP;
  const loadedPads = PAD_NUMBERS.filter(
    pad => padAt(project, { group: 'A', pad }).slot !== 0,
  );
  const notes = Array.from({ length: NOTE_COUNT }, () => ({
    tick: getRandomIndex(stepCount) * TICKS_PER_STEP,
    pad: loadedPads[getRandomIndex(loadedPads.length)] ?? PAD_NUMBERS[0],
  }));
  sampler.record('A', scene.patterns.A, notes);
  return patternId('A', scene.patterns.A);
}
