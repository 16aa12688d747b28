import { readPak } from '../../dev/sampler/backup/pak';
import { openProject } from '../../src/formats/project/projectFile';
import { patternAt, patternId } from '../../src/music/patterns';
import type { Sound } from '../../src/music/sound';
import { GROUPS } from '../../src/types/ids';
import { getPeak, sliceSeconds } from '../support/audio/measure';
import { renderAudio, TICKS_PER_SECOND } from '../support/audio/renders';
import { SAMPLE_RATE } from '../support/audio/tones';
import { fakeUnit } from '../support/fakeUnit';
import { readFixture } from './fixtures';

const MIN_GAP_FRAMES = 0.05 * SAMPLE_RATE;

const backup = readFixture('official/project.ppak');
const contents = readPak(backup);
const { project } = openProject(contents.projects[1]);
const sounds = new Map(
  Object.entries(contents.sounds).map(([slot, sound]) => [
    Number(slot),
    { ...sound, settings: {}, size: sound.pcm.length, crc: 0 } as Sound,
  ]),
);
// The fake decodes the notes with its own code, independently of the app's timeline.
const { sampler } = fakeUnit({ backup });
// Scene N of this project plays pattern N of every group, on pad 10, at 120 BPM.
const cases = [1, 2, 3].flatMap(scene =>
  GROUPS.map(group => ({
    scene,
    group,
    notes: sampler.storedNotes(1, group, scene),
  })),
);

/** The frames at which sound follows at least 50 ms of silence. */
function findHitOnsets(samples: Float32Array) {
  const onsets: number[] = [];
  let lastSoundFrame = -Infinity;
  samples.forEach((sample, frame) => {
    if (sample !== 0) {
      if (frame - lastSoundFrame > MIN_GAP_FRAMES) {
        onsets.push(frame);
      }
      lastSoundFrame = frame;
    }
  });
  return onsets;
}

test('the cases cover all 54 notes of the official project', () => {
  expect(cases.flatMap(({ notes }) => notes)).toHaveLength(54);
});

test.each(cases)(
  'scene $scene, group $group has an audible onset for each note',
  async ({ scene, group, notes }) => {
    const { left } = await renderAudio({
      project,
      sounds,
      pads: [{ group, pad: 10 }],
      passage: { kind: 'scene', scene },
      sampleRate: SAMPLE_RATE,
      output: 'dry',
      ending: { kind: 'tails' },
    });
    // Each scene lasts two bars, so a one-bar pattern plays twice.
    const { bars } = patternAt(project, patternId(group, scene));
    const passStarts = bars === 1 ? [0, 384] : [0];
    const expectedTicks = passStarts.flatMap(start =>
      notes.map(note => start + note.tick),
    );
    const onsetSeconds = findHitOnsets(left).map(frame => frame / SAMPLE_RATE);
    const peaks = onsetSeconds.map(time =>
      getPeak(sliceSeconds(left, time, time + 0.1)),
    );
    expect(
      onsetSeconds.map(time => Math.round(time * TICKS_PER_SECOND)),
    ).toEqual(expectedTicks);
    expect(Math.min(...peaks)).toBeGreaterThan(0.01);
  },
);
