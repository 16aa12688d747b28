import type { UnitEvent } from '../../../src/services/DeviceLink';
import type { Milliseconds } from '../../../src/types/units';
import { SYSEX_END, SYSEX_START } from './frames';

export const NOTE_ON = 0x90;
const NOTE_OFF = 0x80;
const FIRST_REAL_TIME = 0xf8;
const NONE = -1;
// Far more than any reply. A longer message is some other device's, and is dropped.
const LONGEST_SYSEX = 65536;

interface MidiHandlers {
  sysex(message: Uint8Array): void;
  realTime(byte: number, at: Milliseconds): void;
  note(note: Extract<UnitEvent, { kind: 'note' }>): void;
}

/** Puts MIDI messages together from bytes that arrive in arbitrary pieces. */
export class MidiReader {
  private readonly sysex = new Uint8Array(LONGEST_SYSEX);
  private sysexLength = 0;
  private status = NONE;
  private pitch = NONE;

  constructor(private readonly handlers: MidiHandlers) {}

  read(bytes: Uint8Array, at: Milliseconds): void {
    let index = 0;
    while (index < bytes.length) {
      const byte = bytes[index];
      if (byte >= FIRST_REAL_TIME) {
        this.handlers.realTime(byte, at);
      } else if (byte >= 0x80) {
        this.readStatus(byte);
      } else if (this.status === SYSEX_START) {
        index = this.readSysexData(bytes, index);
        continue;
      } else {
        this.readData(byte, at);
      }
      index++;
    }
  }

  /** Nearly every byte of a transfer passes here, so a run is copied in one go. */
  private readSysexData(bytes: Uint8Array, start: number): number {
    const length = bytes.length;
    let end = start;
    while (end < length && bytes[end] < 0x80) {
      end++;
    }
    if (this.sysexLength + end - start < LONGEST_SYSEX) {
      this.sysex.set(bytes.subarray(start, end), this.sysexLength);
      this.sysexLength += end - start;
    } else {
      this.status = NONE;
    }
    return end;
  }

  private readStatus(status: number): void {
    const endsSysex = status === SYSEX_END && this.status === SYSEX_START;
    this.status = status;
    this.pitch = NONE;
    if (status === SYSEX_START) {
      this.sysex[0] = status;
      this.sysexLength = 1;
    } else if (endsSysex) {
      this.sysex[this.sysexLength] = status;
      this.handlers.sysex(this.sysex.slice(0, this.sysexLength + 1));
    }
  }

  /** The status stays after a note, because the next may leave its own out. */
  private readData(byte: number, at: Milliseconds): void {
    const { pitch, status } = this;
    const kind = status & 0xf0;
    if (kind !== NOTE_ON && kind !== NOTE_OFF) {
      return;
    }
    if (pitch === NONE) {
      this.pitch = byte;
      return;
    }
    this.pitch = NONE;
    const channel = (status & 0x0f) + 1;
    const velocity = kind === NOTE_ON ? byte : 0;
    this.handlers.note({ kind: 'note', channel, pitch, velocity, at });
  }
}
