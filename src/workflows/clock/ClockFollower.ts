import isEqual from 'fast-deep-equal';
import { TICKS_PER_QUARTER } from '../../music/time';
import type { Clock } from '../../services/Clock';
import type { DeviceLink } from '../../services/DeviceLink';
import { Listeners } from '../../types/Listeners';
import type { Bpm, Milliseconds, Ticks } from '../../types/units';
import type { Unsubscribe } from '../../types/work';
import { fitPulses, type PulseFit } from './fitPulses';

export interface ClockStatus {
  isReceiving: boolean;
  /** Rounded to 0.1 BPM, for display. Null until half a beat of pulses has arrived. */
  tempo: Bpm | null;
  isPlaying: boolean;
}

type ClockSource = Pick<DeviceLink, 'onClock' | 'onStartStop' | 'onStatus'>;

const NO_CLOCK: ClockStatus = {
  isReceiving: false,
  tempo: null,
  isPlaying: false,
};
const PULSES_PER_QUARTER = 24;
const TICKS_PER_PULSE: Ticks = TICKS_PER_QUARTER / PULSES_PER_QUARTER;
/** Short, so that predictions keep up with a tempo ramp. */
const PHASE_WINDOW_PULSES = 24;
/** Long, so that the displayed tempo does not flicker. */
const TEMPO_WINDOW_PULSES = 96;
const TEMPO_UPDATE_PULSES = 12;
const TEMPO_HYSTERESIS: Bpm = 0.07;
const PULSE_TIMEOUT_MS = 500;

/** Tracks the unit's MIDI clock and transport. All times are on the app's `Clock`. */
export class ClockFollower {
  private readonly changes = new Listeners<[ClockStatus]>();
  private status = NO_CLOCK;
  private pulseTimes: Milliseconds[] = [];
  private phaseFit: PulseFit | null = null;
  private pulseCount = 0;
  /** Index of the pulse that is tick 0. */
  private originPulseIndex = 0;
  /** Pulses between Start and the last Stop, where Continue resumes. */
  private playedPulseCount = 0;
  private isStarted = false;
  private cancelTimeout: Unsubscribe | null = null;

  /** Fires when the status changes, not on each pulse. */
  readonly onChange = this.changes.add;
  readonly getStatus = (): ClockStatus => this.status;

  constructor(
    link: ClockSource,
    private readonly clock: Clock,
  ) {
    link.onClock(time => this.handlePulse(time));
    link.onStartStop(message => this.handleTransport(message));
    link.onStatus(({ state }) => {
      if (state !== 'connected') {
        this.reset();
      }
    });
  }

  /** Ticks that the unit has played at `time`, since Start. Null unless it is playing. */
  getPlayPosition(time: Milliseconds): Ticks | null {
    const tick = this.status.isPlaying ? this.getTickAtTime(time) : null;
    return tick === null ? null : Math.max(0, tick);
  }

  /**
   * Fractional tick of the unit's beat grid at `time`, or null without clock. The grid keeps
   * running while the unit is stopped, and jumps on Start and Continue.
   */
  getTickAtTime(time: Milliseconds): Ticks | null {
    if (!this.phaseFit) {
      return null;
    }
    const { lastPulseTime, interval } = this.phaseFit;
    const pulsesAhead = (time - lastPulseTime) / interval;
    return this.getLastPulseTick() + pulsesAhead * TICKS_PER_PULSE;
  }

  /** Inverse of `getTickAtTime`: predicts when the grid reaches `tick`. */
  getTimeAtTick(tick: Ticks): Milliseconds | null {
    if (!this.phaseFit) {
      return null;
    }
    const { lastPulseTime, interval } = this.phaseFit;
    const pulsesAhead = (tick - this.getLastPulseTick()) / TICKS_PER_PULSE;
    return lastPulseTime + pulsesAhead * interval;
  }

  private getLastPulseTick(): Ticks {
    return (this.pulseCount - 1 - this.originPulseIndex) * TICKS_PER_PULSE;
  }

  private handlePulse(time: Milliseconds): void {
    // Timestamps decide what a gap is, since a stalled thread also triggers the timeout.
    const previousTime = this.pulseTimes[this.pulseTimes.length - 1] ?? time;
    const history =
      time - previousTime > PULSE_TIMEOUT_MS ? [] : this.pulseTimes;
    this.pulseTimes = [...history, time].slice(-TEMPO_WINDOW_PULSES);
    this.pulseCount += 1;
    this.phaseFit = fitPulses(this.pulseTimes.slice(-PHASE_WINDOW_PULSES));
    this.restartTimeout();
    this.setStatus({
      isReceiving: true,
      tempo: this.estimateTempo(),
      isPlaying: this.isStarted,
    });
  }

  private estimateTempo(): Bpm | null {
    const previousTempo = this.status.tempo;
    const isUpdateDue =
      this.pulseTimes.length >= TEMPO_UPDATE_PULSES &&
      (previousTempo === null || this.pulseCount % TEMPO_UPDATE_PULSES === 0);
    const fit = isUpdateDue ? fitPulses(this.pulseTimes) : null;
    if (!fit) {
      return previousTempo;
    }
    const tempo = 60_000 / (fit.interval * PULSES_PER_QUARTER);
    const isSteady = Math.abs(tempo - (previousTempo ?? 0)) < TEMPO_HYSTERESIS;
    return isSteady ? previousTempo : Math.round(tempo * 10) / 10;
  }

  /** By the MIDI specification, playback begins on the first pulse after Start or Continue. */
  private handleTransport(message: 'start' | 'continue' | 'stop'): void {
    if (message === 'start') {
      this.originPulseIndex = this.pulseCount;
    } else if (message === 'continue' && !this.isStarted) {
      this.originPulseIndex = this.pulseCount - this.playedPulseCount;
    } else if (message === 'stop' && this.isStarted) {
      this.playedPulseCount = this.pulseCount - this.originPulseIndex;
    }
    this.isStarted = message !== 'stop';
    this.restartTimeout();
    this.setStatus({ ...this.status, isPlaying: this.isStarted });
  }

  private restartTimeout(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = this.clock.after(PULSE_TIMEOUT_MS, () => {
      this.phaseFit = null;
      this.setStatus(NO_CLOCK);
    });
  }

  private reset(): void {
    this.cancelTimeout?.();
    this.pulseTimes = [];
    this.phaseFit = null;
    this.playedPulseCount = 0;
    this.isStarted = false;
    this.setStatus(NO_CLOCK);
  }

  private setStatus(status: ClockStatus): void {
    if (!isEqual(status, this.status)) {
      this.status = status;
      this.changes.emit(status);
    }
  }
}
