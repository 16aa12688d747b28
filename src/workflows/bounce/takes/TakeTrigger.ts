import type { Clock } from '../../../services/Clock';
import type { DeviceLink } from '../../../services/DeviceLink';
import type { Milliseconds } from '../../../types/units';
import type { Unsubscribe } from '../../../types/work';
import { fitPulses } from '../../clock/fitPulses';

/** The pulses in this window after Start are averaged to remove USB jitter. */
const ALIGNMENT_WINDOW_MS = 500;
/** Longer than one pulse interval at the slowest tempo, 40 BPM. */
const FIRST_PULSE_TIMEOUT_MS = 80;

/** Determines when a take starts and stops: from the unit's Start, clock and Stop messages, or manually. */
export class TakeTrigger {
  isManual = false;
  isStoppedManually = false;
  /** The time of the Start message or of the manual start. */
  triggerTime: Milliseconds | null = null;
  stopTime: Milliseconds | null = null;
  private readonly pulseTimes: Milliseconds[] = [];
  private readonly subscriptions: Unsubscribe[];

  constructor(
    link: Pick<DeviceLink, 'onClock' | 'onStartStop'>,
    private readonly clock: Clock,
  ) {
    this.subscriptions = [
      link.onStartStop((message, time) => {
        // Continue resumes mid-passage, so it cannot start a take at bar 1.
        if (message === 'start') {
          this.triggerTime ??= time;
        } else if (message === 'stop' && this.triggerTime !== null) {
          this.stopTime ??= time;
        }
      }),
      link.onClock(time => {
        if (
          this.triggerTime !== null &&
          time < this.triggerTime + ALIGNMENT_WINDOW_MS
        ) {
          this.pulseTimes.push(time);
        }
      }),
    ];
  }

  startManually(): void {
    if (this.triggerTime === null) {
      this.isManual = true;
      this.triggerTime = this.clock.now();
    }
  }

  stopManually(): void {
    if (this.triggerTime !== null && this.stopTime === null) {
      this.isStoppedManually = true;
      this.stopTime = this.clock.now();
    }
  }

  /** The time of bar 1, or null while it is unknown. By the MIDI specification it is the first pulse after Start. */
  getStartTime(): Milliseconds | null {
    const { triggerTime, pulseTimes } = this;
    if (triggerTime === null || this.isManual) {
      return triggerTime;
    }
    if (this.clock.now() < triggerTime + ALIGNMENT_WINDOW_MS) {
      return null;
    }
    const fit = fitPulses(pulseTimes);
    if (!fit || pulseTimes[0] > triggerTime + FIRST_PULSE_TIMEOUT_MS) {
      return triggerTime;
    }
    return fit.lastPulseTime - fit.interval * (pulseTimes.length - 1);
  }

  /** Null until the take has been stopped. */
  getPlayedDuration(): Milliseconds | null {
    const { triggerTime, stopTime } = this;
    return triggerTime === null || stopTime === null
      ? null
      : stopTime - triggerTime;
  }

  dispose(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }
}
