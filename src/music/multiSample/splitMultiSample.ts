import { shiftRange } from '../frameRange';
import { sliceAudio } from '../sampleEdit/clip';
import { omitPositions } from '../sampleEdit/outputSettings';
import { appendNameSuffix } from '../sampleEdit/soundNames';
import type { EditableSound } from '../sampleEdit/SampleEdit';
import { pitchName } from '../scales';
import { readLoop, writeLoop } from './regions';

/** Returns a plain sound for each region, with the region's root note and loop. */
export function splitMultiSample({
  name,
  audio,
  settings,
}: EditableSound): EditableSound[] {
  return (settings.regions ?? []).map(region => {
    const {
      'sample.start': from,
      'sample.end': to,
      'sound.rootnote': root,
    } = region;
    const loop = readLoop(region);
    return {
      name: appendNameSuffix(name, pitchName(root)),
      audio: sliceAudio(audio, { from, to }),
      settings: {
        ...omitPositions(settings),
        ...writeLoop(loop && shiftRange(loop, -from)),
        'sound.rootnote': root,
      },
    };
  });
}
