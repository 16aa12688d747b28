import { count } from '../../text/quantities';
import { AppError } from '../../types/errors';
import type { Group, SceneNumber } from '../../types/ids';
import type { Bpm, MidiPitch } from '../../types/units';
import { planSetSignature, planSetTempo } from '../arrange/sceneSettingEdits';
import { MAX_EVENT_COUNT } from '../bars/barLimits';
import { chainChanges } from '../edits/chainChanges';
import type { Edit } from '../edits/edit';
import { LAST_TICK, MAX_PITCH, MAX_TEMPO, MIN_TEMPO } from '../limits';
import { buildNoteWriteChanges } from '../notes/writeNotes';
import { eventsBetween } from '../patterns';
import type { Note, Pad, Project, TimeSignature } from '../project';
import { getScene } from '../scenes';
import { ticksPerBar } from '../time';
import {
  getBarSignature,
  getSelectionTicks,
  type BarSelection,
  type MidiSong,
  type MidiTrack,
} from './midiSong';
import type { TrackMapping } from './trackMapping';

const MAX_SCENE_NUMERATOR = 16;
const SCENE_DENOMINATORS = [2, 4, 8, 16];

export interface MappedTrack {
  track: MidiTrack;
  mapping: TrackMapping;
}

export interface MidiImport {
  name: string;
  song: MidiSong;
  tracks: readonly MappedTrack[];
  bars: BarSelection;
  sceneNumber: SceneNumber;
  group: Group;
  keepsNotes: boolean;
  /** Also applies the result of `getAdoptableTiming`. */
  adoptsTiming: boolean;
}

interface Timing {
  tempo: Bpm;
  signature: TimeSignature;
}

/** The file's tempo and its signature at `firstBar`, each replaced by the scene's own if a unit cannot store it. */
export function getAdoptableTiming(
  project: Project,
  { song, bars, sceneNumber }: MidiImport,
): Timing {
  const signature = getBarSignature(song, bars.firstBar);
  const tempo =
    song.tempo === null ? project.tempo : Math.round(song.tempo * 100) / 100;
  const isSignatureStorable =
    signature.numerator <= MAX_SCENE_NUMERATOR &&
    SCENE_DENOMINATORS.includes(signature.denominator);
  return {
    tempo: tempo >= MIN_TEMPO && tempo <= MAX_TEMPO ? tempo : project.tempo,
    signature: isSignatureStorable
      ? signature
      : getScene(project, sceneNumber).signature,
  };
}

/** Null for a drum without a pad, and for a pitch that is transposed out of range. */
function mapPitch(
  pitch: MidiPitch,
  mapping: TrackMapping,
  pads: readonly Pad[],
): Pick<Note, 'pad' | 'pitch'> | null {
  if (mapping.kind === 'drums') {
    const pad = mapping.padsByPitch[pitch];
    return pad ? { pad, pitch: pads[pad - 1].root } : null;
  }
  const transposedPitch = pitch + mapping.transposition;
  const isInRange = transposedPitch >= 0 && transposedPitch <= MAX_PITCH;
  return isInRange ? { pad: mapping.pad, pitch: transposedPitch } : null;
}

export interface MidiImportPlan {
  /** Null if no note is selected. */
  edit: Edit | null;
  notes: Note[];
  /** Selected notes that `mapPitch` omits. */
  omittedCount: number;
}

function mapSelectedNotes(
  project: Project,
  { song, tracks, bars, group }: MidiImport,
): Omit<MidiImportPlan, 'edit'> {
  const { from, to } = getSelectionTicks(song, bars);
  const notes: Note[] = [];
  let selectedCount = 0;
  for (const { track, mapping } of tracks) {
    const selectedNotes = eventsBetween(track.notes, from, to);
    selectedCount += selectedNotes.length;
    if (selectedCount > MAX_EVENT_COUNT) {
      throw new AppError(
        'limit',
        'That is more notes than a pattern can hold. Choose fewer tracks or bars.',
      );
    }
    for (const { tick, length, pitch, velocity } of selectedNotes) {
      const target = mapPitch(pitch, mapping, project.pads[group]);
      if (target) {
        notes.push({
          kind: 'note',
          tick: tick - from,
          ...target,
          velocity,
          length: Math.min(length, LAST_TICK),
          spare: 0,
        });
      }
    }
  }
  return { notes, omittedCount: selectedCount - notes.length };
}

/** Plans `request` as one edit. Throws `limit` if a pattern cannot hold it. */
export function planMidiImport(
  project: Project,
  request: MidiImport,
): MidiImportPlan {
  const { name, song, sceneNumber, group, keepsNotes } = request;
  const { notes, omittedCount } = mapSelectedNotes(project, request);
  if (notes.length === 0) {
    return { edit: null, notes, omittedCount };
  }
  const { tempo, signature } = request.adoptsTiming
    ? getAdoptableTiming(project, request)
    : {
        tempo: project.tempo,
        signature: getScene(project, sceneNumber).signature,
      };
  const { from, to } = getSelectionTicks(song, request.bars);
  const bars = Math.ceil((to - from) / ticksPerBar(signature));
  const changes = chainChanges(project, [
    current => planSetTempo(current, tempo)?.changes ?? [],
    current => planSetSignature(current, sceneNumber, signature)?.changes ?? [],
    current =>
      buildNoteWriteChanges(current, sceneNumber, group, {
        notes,
        bars,
        keepsNotes,
      }),
  ]);
  const edit = {
    title: `Imported ${count(notes.length, 'note')}`,
    detail: `Scene ${sceneNumber} · group ${group} · ${name}`,
    changes,
  };
  return { edit, notes, omittedCount };
}
