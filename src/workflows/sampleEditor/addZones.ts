import { BLANK_PAD } from '../../music/pads';
import { createClip, getClipAudio } from '../../music/sampleEdit/clip';
import { readLoop, readZones } from '../../music/sampleEdit/regions';
import type { EditableSound } from '../../music/sampleEdit/SampleEdit';
import {
  distributeZones,
  requireZoneCount,
  type Zone,
  type ZoneSource,
} from '../../music/sampleEdit/zones';
import { getExplicitRoot } from '../../music/soundPad';
import type { MidiPitch } from '../../types/units';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';

/** A `root` of null is detected from the audio. */
export type ZoneCandidate = Omit<ZoneSource, 'root'> & {
  root: MidiPitch | null;
};

/** A multi-sample contributes each of its zones. */
export function listZoneCandidates(sound: EditableSound): ZoneCandidate[] {
  const { name, audio, settings } = sound;
  const zones = readZones(sound);
  return zones.length > 0
    ? zones
    : [
        {
          name,
          clip: createClip(audio),
          root: getExplicitRoot(settings),
          loop: readLoop(settings),
        },
      ];
}

function findUnusedRoot(sources: readonly ZoneSource[]): MidiPitch {
  const usedRoots = new Set(sources.map(source => source.root));
  let root = BLANK_PAD.root;
  while (usedRoots.has(root)) {
    root++;
  }
  return root;
}

/** Returns `zones` plus `candidates`, distributed over the keyboard. Unpitched audio gets consecutive keys from C4. */
export async function addZones(
  { services }: Context,
  zones: readonly Zone[],
  candidates: readonly ZoneCandidate[],
  job: Job,
): Promise<Zone[]> {
  requireZoneCount(zones.length + candidates.length);
  const detectRoot = async (
    { clip }: ZoneCandidate,
    index: number,
  ): Promise<MidiPitch | undefined> => {
    const part = job.part(
      index / candidates.length,
      (index + 1) / candidates.length,
      'Finding root notes',
    );
    const { pitch } = await services.audioEngine.detectKey(
      getClipAudio(clip),
      part,
    );
    return pitch?.rootNote;
  };
  const sources: ZoneSource[] = [...zones];
  for (const [index, candidate] of candidates.entries()) {
    const root =
      candidate.root ??
      (await detectRoot(candidate, index)) ??
      findUnusedRoot(sources);
    sources.push({ ...candidate, root });
  }
  return distributeZones(sources);
}
