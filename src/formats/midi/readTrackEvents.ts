import { strFromU8, strToU8 } from 'fflate';
import type { MidiEvent } from 'midi-file';
import { MAX_PITCH, MAX_VELOCITY } from '../../music/limits';
import type { MidiNote, SignatureChange } from '../../music/midi/midiSong';
import type { Bpm, ByteCount } from '../../types/units';
import type { Steps } from '../../types/work';
import { ChannelNotes } from './ChannelNotes';
import { createDamagedMidiError, MICROSECONDS_PER_MINUTE } from './midiChunks';
import type { EventBatch } from './parseTrackBatches';

const MAX_TRACK_NAME_SIZE: ByteCount = 120;
/** A shorter beat is not a whole number of ticks. */
const MAX_DENOMINATOR = 128;
const SUSTAIN_CONTROLLER = 64;
const MIN_PEDAL_DOWN_VALUE = 64;

/** Times are in the file's own ticks. */
export interface TrackContents {
  name: string;
  endTick: number;
  /** By channel, from 1 to 16. */
  notesByChannel: Map<number, MidiNote[]>;
  tempos: { tick: number; tempo: Bpm }[];
  signatures: SignatureChange[];
}

/** midi-file returns one character per byte. The padding completes a truncated UTF-8 sequence. */
function decodeTrackName(text: string): string {
  const bytes = strToU8(`${text.slice(0, MAX_TRACK_NAME_SIZE)}   `, true);
  return strFromU8(bytes).split('\0')[0].trim();
}

/** A note that is never released lasts to the end of the track. */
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
  const channels = new Map<number, ChannelNotes>();
  let tick = 0;

  function getChannel(channelIndex: number): ChannelNotes {
    const channel = channels.get(channelIndex) ?? new ChannelNotes();
    channels.set(channelIndex, channel);
    return channel;
  }

  function readEvent(event: MidiEvent): void {
    tick += event.deltaTime;
    if (event.type === 'noteOn') {
      const { channel, noteNumber, velocity } = event;
      if (noteNumber > MAX_PITCH || velocity > MAX_VELOCITY) {
        throw createDamagedMidiError();
      }
      getChannel(channel).pressKey(tick, noteNumber, velocity);
    } else if (event.type === 'noteOff') {
      getChannel(event.channel).releaseKey(tick, event.noteNumber);
    } else if (
      event.type === 'controller' &&
      event.controllerType === SUSTAIN_CONTROLLER
    ) {
      const isDown = event.value >= MIN_PEDAL_DOWN_VALUE;
      getChannel(event.channel).setPedal(tick, isDown);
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
  for (const [channelIndex, channel] of channels) {
    channel.endAllNotes(tick);
    if (channel.notes.length > 0) {
      track.notesByChannel.set(channelIndex + 1, channel.notes);
    }
  }
  return { ...track, endTick: tick };
}
