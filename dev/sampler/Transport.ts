import type { Clock } from '../../src/services/Clock';
import { Listeners } from '../../src/types/Listeners';
import type { Bpm, Milliseconds } from '../../src/types/units';
import type { Unsubscribe } from '../../src/types/work';
import type { UsbSocket } from './wire/UsbSocket';

export const REAL_TIME = { clock: 0xf8, start: 0xfa, resume: 0xfb, stop: 0xfc };

const PULSES_PER_BEAT = 24;

/** The Play button and the MIDI clock output. */
export class Transport {
  readonly changed = new Listeners<[isPlaying: boolean]>();
  isPlaying = false;
  /** A failed unit keeps its clock setting, but sends no pulses. */
  isHalted = false;
  /** Null while no clock is sent. */
  clockTempo: Bpm | null = null;

  private cancelPulse: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly socket: UsbSocket,
  ) {}

  play(): void {
    this.socket.send(Uint8Array.of(REAL_TIME.start));
    this.follow(true);
  }

  stop(): void {
    this.socket.send(Uint8Array.of(REAL_TIME.stop));
    this.follow(false);
  }

  /** Starts or stops without a word on the cable. */
  follow(isPlaying: boolean): void {
    if (isPlaying || this.isPlaying) {
      this.isPlaying = isPlaying;
      this.changed.emit(isPlaying);
    }
  }

  sendClock(tempo: Bpm | null): void {
    this.cancelPulse?.();
    this.clockTempo = tempo;
    if (tempo !== null) {
      this.pulseAfter(this.clock.now(), 60000 / tempo / PULSES_PER_BEAT);
    }
  }

  /** Counts from when the last pulse was due, so that late timers do not slow the tempo. */
  private pulseAfter(last: Milliseconds, interval: Milliseconds): void {
    const due = last + interval;
    this.cancelPulse = this.clock.after(due - this.clock.now(), () => {
      this.pulseAfter(due, interval);
      if (!this.isHalted) {
        this.socket.send(Uint8Array.of(REAL_TIME.clock), due);
      }
    });
  }
}
