import type { PadId } from '../../src/types/ids';
import { GROUPS } from '../../src/types/ids';
import { Listeners } from '../../src/types/Listeners';
import type { MidiPitch, Milliseconds } from '../../src/types/units';
import { EVERY_PAD } from './archive/layout';
import type { PadFields } from './archive/padRecord';

/** The notes of group A's pads 1 to 12. */
const NOTE_MAP = [45, 46, 47, 42, 43, 44, 39, 40, 41, 36, 37, 38];

export interface Hit extends PadId {
  pitch: MidiPitch;
}

export interface ReceivedNote {
  at: Milliseconds;
  /** 1 to 16. */
  channel: number;
  /** As it was sent. */
  note: MidiPitch;
  /** 0 ends the note. */
  velocity: number;
  /** The pads that it plays or ends: none, one, or all that share its channel. */
  hits: Hit[];
}

export function mapNoteOf({ group, pad }: PadId): MidiPitch {
  return NOTE_MAP[pad - 1] + 12 * GROUPS.indexOf(group);
}

/** Turns the notes that arrive into hits on the open project's pads. */
export class NoteInput {
  readonly received: ReceivedNote[] = [];
  readonly heard = new Listeners<[ReceivedNote]>();

  private readonly held = new Map<string, ReceivedNote>();

  constructor(private readonly padOf: (id: PadId) => PadFields) {}

  get hanging(): ReceivedNote[] {
    return [...this.held.values()];
  }

  take(message: Uint8Array, at: Milliseconds): void {
    const channel = (message[0] & 0x0f) + 1;
    const note = message[1];
    const velocity = message[0] >= 0x90 ? message[2] : 0;
    const key = `${channel} ${note}`;
    const ended = velocity === 0 ? this.held.get(key) : undefined;
    const hits = ended?.hits ?? this.resolveHits(channel, note);
    const received = { at, channel, note, velocity, hits };
    if (velocity === 0) {
      this.held.delete(key);
    } else {
      this.held.set(key, received);
    }
    this.received.push(received);
    this.heard.emit(received);
  }

  isHolding({ group, pad }: PadId): boolean {
    return this.hanging
      .flatMap(note => note.hits)
      .some(hit => hit.group === group && hit.pad === pad);
  }

  releaseAll(): void {
    this.held.clear();
  }

  resolveHits(channel: number, note: MidiPitch): Hit[] {
    const pads = EVERY_PAD.map(id => ({ id, fields: this.padOf(id) }));
    const onChannel = pads.filter(pad => pad.fields.channel === channel);
    if (onChannel.length > 0) {
      return onChannel.map(({ id }) => ({ ...id, pitch: note }));
    }
    return pads
      .filter(({ id, fields }) => mapNoteOf(id) === note && !hasChannel(fields))
      .map(({ id, fields }) => ({ ...id, pitch: fields.root }));
  }
}

/** A Supertone pad may hold 255 for "none". */
function hasChannel({ channel }: PadFields): boolean {
  return channel >= 1 && channel <= 16;
}
