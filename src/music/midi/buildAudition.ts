import type { Slot } from '../../types/ids';
import type { Bpm, Hertz } from '../../types/units';
import { BLANK_PROJECT } from '../blankProject';
import { inTickOrder } from '../edits/eventLists';
import { byGroup } from '../groups';
import { clampTempo, LAST_SLOT, MAX_BARS, PADS_PER_GROUP } from '../limits';
import { BLANK_PAD, PAD_NUMBERS } from '../pads';
import { eventsBetween } from '../patterns';
import type { Note, Pad, Project } from '../project';
import type { Sound } from '../sound';
import { synthesizeHit, type HitShape } from '../synthesizeHit';
import { ticksPerBar } from '../time';
import {
  findFamilyByName,
  findFamilyByPitch,
  type DrumVoice,
} from './drumFamilies';
import {
  getLastBar,
  getPlayedBars,
  getSelectionTicks,
  type MidiSong,
  type MidiTrack,
  type TickRange,
} from './midiSong';
import { isDrumTrack } from './trackMapping';

const SAMPLE_RATE: Hertz = 32000;
const FULL_SCALE = 32767;
/** Bounds the render's set-up time for a very dense file. */
const MAX_NOTE_COUNT = 50_000;

const DRUM_SHAPES: Record<DrumVoice, HitShape> = {
  kick: {
    frequency: 55,
    pitchSweep: 2.5,
    noiseMix: 0,
    duration: 0.3,
    peak: 0.9,
  },
  snare: {
    frequency: 190,
    pitchSweep: 0.3,
    noiseMix: 0.6,
    duration: 0.2,
    peak: 0.6,
  },
  tom: {
    frequency: 140,
    pitchSweep: 0.6,
    noiseMix: 0.05,
    duration: 0.25,
    peak: 0.5,
  },
  hat: {
    frequency: 6000,
    pitchSweep: 0,
    noiseMix: 0.9,
    duration: 0.06,
    peak: 0.25,
  },
  cymbal: {
    frequency: 6000,
    pitchSweep: 0,
    noiseMix: 0.95,
    duration: 0.4,
    peak: 0.2,
  },
};

/** A voice's index plus one is both its pad in group A and its slot. */
const DRUM_VOICES = Object.keys(DRUM_SHAPES) as DrumVoice[];

/** The audio engine plays a Supertone pad on a plain tone. */
const TONE_PAD: Pad = {
  ...BLANK_PAD,
  slot: LAST_SLOT + 1,
  playMode: 'key',
  volume: 70,
};

function synthesizeDrum(voice: DrumVoice): Sound {
  const samples = Int16Array.from(
    synthesizeHit(DRUM_SHAPES[voice], SAMPLE_RATE),
    sample => sample * FULL_SCALE,
  );
  const pcm = new Uint8Array(samples.buffer);
  return {
    name: voice,
    channels: 1,
    sampleRate: SAMPLE_RATE,
    size: pcm.length,
    crc: 0,
    settings: {},
    pcm,
  };
}

export function synthesizeAuditionSounds(): Map<Slot, Sound> {
  return new Map(
    DRUM_VOICES.map((voice, index) => [index + 1, synthesizeDrum(voice)]),
  );
}

/** The bars of `song` from its first note, up to the length of a pattern. */
export function getAuditionRange(song: MidiSong): TickRange {
  const { firstBar } = getPlayedBars(song);
  const barCount = getLastBar(song) - firstBar + 1;
  return getSelectionTicks(song, {
    firstBar,
    barCount: Math.min(barCount, MAX_BARS),
  });
}

/** A project whose scene 1 plays `tracks`: drums in group A and melodies in group B. */
export function buildAuditionProject(
  song: MidiSong,
  tracks: readonly MidiTrack[],
): Project {
  const { from, to } = getAuditionRange(song);
  const drumNotes: Note[] = [];
  const melodyNotes: Note[] = [];
  tracks.forEach((track, trackIndex) => {
    const isDrumKit = isDrumTrack(track);
    const trackVoice = findFamilyByName(track.name)?.voice;
    const notes = eventsBetween(track.notes, from, to).slice(
      0,
      MAX_NOTE_COUNT / tracks.length,
    );
    for (const source of notes) {
      const note = {
        ...source,
        kind: 'note',
        tick: source.tick - from,
        spare: 0,
      } as const;
      const voice = isDrumKit
        ? (findFamilyByPitch(note.pitch)?.voice ?? 'tom')
        : trackVoice;
      if (voice) {
        drumNotes.push({
          ...note,
          pad: DRUM_VOICES.indexOf(voice) + 1,
          pitch: BLANK_PAD.root,
        });
      } else {
        melodyNotes.push({ ...note, pad: (trackIndex % PADS_PER_GROUP) + 1 });
      }
    }
  });
  const { signature } = song.signatures[0];
  const bars = Math.ceil((to - from) / ticksPerBar(signature));
  return {
    ...BLANK_PROJECT,
    tempo: getAuditionTempo(song),
    pads: {
      ...BLANK_PROJECT.pads,
      A: PAD_NUMBERS.map(slot => ({ ...BLANK_PAD, slot })),
      B: PAD_NUMBERS.map(() => TONE_PAD),
    },
    scenes: [{ patterns: byGroup(() => 1), signature }],
    patterns: {
      A01: { bars, events: inTickOrder(drumNotes) },
      B01: { bars, events: inTickOrder(melodyNotes) },
    },
  };
}

export function getAuditionTempo({ tempo }: MidiSong): Bpm {
  return clampTempo(tempo ?? BLANK_PROJECT.tempo);
}
