import { strFromU8, strToU8 } from 'fflate';
import type { MidiEvent } from 'midi-file';
import { MAX_PITCH, MAX_VELOCITY } from '../../music/limits';
import type { MidiNote, SignatureChange } from '../../music/midi/midiSong';
import type { Bpm, ByteCount, MidiPitch } from '../../types/units';
import type { Steps } from '../../types/work';
import { createDamagedMidiError } from './midiChunks';
import type { EventBatch } from './parseTrackBatches';

const MICROSECONDS_PER_MINUTE = 60_000_000;
const MAX_TRACK_NAME_SIZE: ByteCount = 120;
/** A shorter beat is not a whole number of ticks. */
const MAX_DENOMINATOR = 128;

/** Times are in the file's own ticks. */
export interface TrackContents {
  name: string;
  endTick: number;
  /** By channel, from 1 to 16. */
  notesByChannel: Map<number, MidiNote[]>;
  tempos: { tick: number; tempo: Bpm }[];
  signatures: SignatureChange[];
}

/** The notes of one channel and pitch. Those from `endedCount` on are still sounding. */
interface NoteQueue {
  notes: MidiNote[];
  endedCount: number;
}

/** midi-file returns one character per byte. The padding completes a truncated UTF-8 sequence. */
function decodeTrackName(text: string): string {
  const bytes = strToU8(`${text.slice(0, MAX_TRACK_NAME_SIZE)}   `, true);
  return strFromU8(bytes).split('\0')[0].trim();
}

/** A Note Off ends the oldest sounding note of its pitch. A note without one lasts to the end of the track. */
export function* readTrackEvents(
  batches: Iterable<EventBatch>,
): Steps<TrackContents> {
  const track: TrackContents = {
    name: '',
    endTick: 0,
    notesByChannel: new Map(),
    tempos: [],
    signatures: [],
  };
  const queues = new Map<number, NoteQueue>();
  let tick = 0;

  function getQueue(channel: number, pitch: MidiPitch): NoteQueue {
    const key = channel * (MAX_PITCH + 1) + pitch;
    const queue = queues.get(key) ?? { notes: [], endedCount: 0 };
    queues.set(key, queue);
    return queue;
  }

  function startNote(
    channel: number,
    pitch: MidiPitch,
    velocity: number,
  ): void {
    if (pitch > MAX_PITCH || velocity > MAX_VELOCITY) {
      throw createDamagedMidiError();
    }
    const note = { tick, length: 0, pitch, velocity };
    const channelNotes = track.notesByChannel.get(channel) ?? [];
    channelNotes.push(note);
    track.notesByChannel.set(channel, channelNotes);
    getQueue(channel, pitch).notes.push(note);
  }

  function endOldestNote(queue: NoteQueue): void {
    if (queue.endedCount < queue.notes.length) {
      const note = queue.notes[queue.endedCount++];
      note.length = tick - note.tick;
    }
  }

  function readEvent(event: MidiEvent): void {
    tick += event.deltaTime;
    if (event.type === 'noteOn') {
      startNote(event.channel + 1, event.noteNumber, event.velocity);
    } else if (event.type === 'noteOff') {
      endOldestNote(getQueue(event.channel + 1, event.noteNumber));
    } else if (event.type === 'trackName') {
      track.name ||= decodeTrackName(event.text);
    } else if (event.type === 'setTempo' && event.microsecondsPerBeat > 0) {
      const tempo = MICROSECONDS_PER_MINUTE / event.microsecondsPerBeat;
      track.tempos.push({ tick, tempo });
    } else if (event.type === 'timeSignature') {
      const { numerator, denominator } = event;
      if (numerator > 0 && denominator > 0 && denominator <= MAX_DENOMINATOR) {
        track.signatures.push({ tick, signature: { numerator, denominator } });
      }
    }
  }

  for (const { events, progress } of batches) {
    events.forEach(readEvent);
    yield progress;
  }
  for (const queue of queues.values()) {
    while (queue.endedCount < queue.notes.length) {
      endOldestNote(queue);
    }
  }
  return { ...track, endTick: tick };
}
