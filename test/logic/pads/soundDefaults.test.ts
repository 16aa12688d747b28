import { BLANK_PROJECT } from '../../../src/music/blankProject';
import { assignSlices } from '../../../src/music/chop/slicePads';
import { padAt } from '../../../src/music/pads';
import { buildSoundPad } from '../../../src/music/soundPad';
import { NO_TUNING_DATA } from '../../../src/music/tuning/padTrack';
import { connectApp } from '../../support/backups/apps';
import { noiseSound } from '../../support/backups/sounds';
import { EMPTY_ID, KICK_ID, runOperation } from './scenario';

test('a loop gets the same pad from the app as from the unit', async () => {
  const sound = noiseSound(1, {
    settings: { 'time.mode': 'bpm', 'sound.bpm': 93.3 },
  });
  const app = await connectApp({
    projects: { 1: BLANK_PROJECT },
    sounds: { 3: sound },
  });
  await runOperation(app, { kind: 'assign', pad: EMPTY_ID, slot: 3, sound });
  await app.clock.run(app.context.link.changePad(1, KICK_ID, { sym: 3 }));
  expect(app.sampler.pad(1, EMPTY_ID)).toEqual(app.sampler.pad(1, KICK_ID));
});

test('a pad is stretched to the bars of its sound', () => {
  const settings = { 'time.mode': 'bar', 'sound.bars': 4 };
  expect(buildSoundPad(1, noiseSound(1, { settings }))).toMatchObject({
    timeMode: 'bars',
    stretchBars: 4,
  });
});

test('a sound in loop mode plays to its end on a new pad', () => {
  const settings = { 'sound.playmode': 'loop', 'envelope.release': 15 };
  expect(buildSoundPad(1, noiseSound(1, { settings }))).toMatchObject({
    playMode: 'oneshot',
    release: 255,
  });
});

test.each([
  ['bpm', 'tempo'],
  ['bar', 'off'],
])('a slice of a sound in time mode %s gets %s', (mode, expected) => {
  const project = assignSlices(
    BLANK_PROJECT,
    1,
    noiseSound(1, { settings: { 'time.mode': mode } }),
    { slices: [{ from: 0, to: 10 }], pads: [KICK_ID], inMuteGroup: false },
    NO_TUNING_DATA,
  );
  expect(padAt(project, KICK_ID).timeMode).toBe(expected);
});
