import { shiftRange } from '../frameRange';
import { pitchName } from '../scales';
import { sliceAudio } from './clip';
import { omitPositions } from './outputSettings';
import { readLoop, writeLoop } from './regions';
import type { EditableSound } from './SampleEdit';
import { appendNameSuffix } from './soundNames';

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
