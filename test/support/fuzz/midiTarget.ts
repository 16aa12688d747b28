import assert from 'node:assert';
import fc from 'fast-check';
import { joinBytes } from '../../../src/formats/bytes';
import { makeChunk } from '../../../src/formats/pcm/chunks';
import { encodeProject } from '../../../src/formats/project/encodeProject';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import { PADS_PER_GROUP } from '../../../src/music/limits';
import {
  getLastBar,
  getPlayedBars,
  type MidiNote,
  type MidiSong,
} from '../../../src/music/midi/midiSong';
import { planMidiImport } from '../../../src/music/midi/planMidiImport';
import { suggestMapping } from '../../../src/music/midi/trackMapping';
import { BEAT } from '../backups/music';
import {
  buildGrooveFile,
  buildMidiFile,
  buildTrack,
  decodeMidi,
} from '../midiFiles';
import { fileOf, TARGETS } from '../projects/builders';
import { catchRefusal, type FuzzTarget } from './FuzzTarget';
import { mutateBytes } from './mutations';

const LEADING_EVENTS = [
  { type: 'trackName', text: 'Keys' },
  { type: 'setTempo', microsecondsPerBeat: 500_000 },
  { type: 'timeSignature', numerator: 7, denominator: 8 },
  { type: 'sysEx', data: [1, 2, 0xf7] },
  { type: 'controller', channel: 0, controllerType: 64, value: 127 },
];

function buildSeedFiles() {
  const track = buildTrack(
    [
      { tick: 0, pitch: 60 },
      { tick: 400, pitch: 64 },
    ],
    LEADING_EVENTS,
  );
  const shortFile = buildMidiFile([track]);
  const smpteFile = buildMidiFile([track], {
    ticksPerBeat: undefined,
    framesPerSecond: 25,
    ticksPerFrame: 40,
  });
  const riffFile = makeChunk(
    'RIFF',
    joinBytes([Buffer.from('RMID'), makeChunk('data', shortFile)]),
  );
  return [buildGrooveFile(), shortFile, smpteFile, riffFile];
}

function isValidNote({ tick, length, pitch, velocity }: MidiNote) {
  return (
    tick >= 0 && length >= 1 && pitch <= 127 && velocity >= 1 && velocity <= 127
  );
}

function planFirstBars(song: MidiSong) {
  const soundNames = Array(PADS_PER_GROUP).fill('kick');
  return planMidiImport(BEAT, {
    name: '',
    song,
    tracks: song.tracks.map(track => ({
      track,
      mapping: suggestMapping(track, soundNames),
    })),
    bars: { ...getPlayedBars(song), barCount: 2 },
    sceneNumber: 1,
    group: 'A',
    keepsNotes: false,
    adoptsTiming: true,
  });
}

const BEAT_FILE = fileOf(BEAT);

export const MIDI_TARGET: FuzzTarget = {
  name: 'MIDI file',
  createInputs: () => fc.oneof(...buildSeedFiles().map(mutateBytes)),
  parse: decodeMidi,
  async checkResult(song: MidiSong) {
    assert(
      song.tracks.every(({ notes }) => notes.every(isValidNote)),
      'A note is out of range.',
    );
    assert(
      Number.isSafeInteger(getLastBar(song)),
      'The bar count is not an integer.',
    );
    const plan = await catchRefusal(() => planFirstBars(song));
    if (plan?.edit) {
      encodeProject(applyEdit(BEAT, plan.edit)!, BEAT_FILE, TARGETS.ep133);
    }
  },
};
