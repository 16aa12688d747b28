import type { FrameRange } from '../../music/frameRange';
import { BLANK_PAD } from '../../music/pads';
import { sliceAudio } from '../../music/sampleEdit/clip';
import type { EditableSound } from '../../music/sampleEdit/SampleEdit';
import { getExplicitRoot } from '../../music/soundPad';
import type { MidiPitch } from '../../types/units';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';

/** One root per slice. A slice that is not one clear note gets the root of the sound. */
export async function detectSliceRoots(
  { services }: Context,
  { audio, settings }: EditableSound,
  slices: readonly FrameRange[],
  job: Job,
): Promise<MidiPitch[]> {
  const soundRoot = getExplicitRoot(settings) ?? BLANK_PAD.root;
  const roots: MidiPitch[] = [];
  for (const [index, slice] of slices.entries()) {
    const { pitch } = await services.audioEngine.detectKey(
      sliceAudio(audio, slice),
      job.part(index / slices.length, (index + 1) / slices.length),
    );
    roots.push(pitch?.rootNote ?? soundRoot);
  }
  return roots;
}
