import {
  getStepNotes,
  getStepTicks,
  type ArpeggioSettings,
  type ChordNote,
} from '../../music/arpeggio/arpeggio';
import { getTickDuration } from '../../music/time';
import type { Clock } from '../../services/Clock';
import type { Bpm, Milliseconds } from '../../types/units';
import type { Unsubscribe } from '../../types/work';
import type { BeatGrid } from './beatGrid';

/** A step sent ahead cannot be recalled, so this is also the latency of a chord change. */
const LOOKAHEAD: Milliseconds = 50;
const POLL_INTERVAL: Milliseconds = 10;
/** A key pressed at most this long after a step still plays that step. */
const PRESS_TOLERANCE: Milliseconds = 40;
/** The fraction of a step for which its notes sound. */
const GATE = 0.75;

export interface ArpeggioInput extends ArpeggioSettings {
  /** Must not be empty. */
  notes: readonly ChordNote[];
  /** Used while there is no external grid. */
  tempo: Bpm;
}

export interface ArpeggioStep {
  notes: readonly ChordNote[];
  at: Milliseconds;
  duration: Milliseconds;
}

/**
 * Schedules steps on the external grid, or at the input's tempo without one. Each step takes the first
 * grid line at least half a step after the previous one, so jitter can neither skip nor repeat a line.
 */
export class Arpeggiator {
  private input: ArpeggioInput | null = null;
  private stepIndex = 0;
  private lastStepTime: Milliseconds = -Infinity;
  /** No step is scheduled before this time. */
  private startTime: Milliseconds = 0;
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly getExternalGrid: (now: Milliseconds) => BeatGrid | null,
    private readonly onStep: (step: ArpeggioStep) => void,
  ) {}

  /** Starts or updates the arpeggio. Null stops it. */
  setInput(input: ArpeggioInput | null): void {
    if (!this.input) {
      this.restartSequence(this.clock.now() - PRESS_TOLERANCE);
    } else if (input?.rate !== this.input.rate) {
      this.startTime = this.clock.now();
    }
    this.input = input;
    this.scheduleSteps();
  }

  /** Makes the first step at or after `time` the first of the sequence. */
  restartSequence(time: Milliseconds): void {
    this.stepIndex = 0;
    this.startTime = time;
  }

  private scheduleSteps(): void {
    this.cancelTimer?.();
    const { input, clock } = this;
    if (!input) {
      return;
    }
    const now = clock.now();
    let step = this.getNextStep(input, now);
    while (step.at <= now + LOOKAHEAD) {
      const notes = getStepNotes(input.notes, input, this.stepIndex);
      this.stepIndex += 1;
      this.lastStepTime = step.at;
      this.onStep({ ...step, notes });
      step = this.getNextStep(input, now);
    }
    this.cancelTimer = clock.after(POLL_INTERVAL, () => this.scheduleSteps());
  }

  private getNextStep(
    { rate, tempo }: ArpeggioInput,
    now: Milliseconds,
  ): Omit<ArpeggioStep, 'notes'> {
    const externalGrid = this.getExternalGrid(now);
    const { tick, time, tickDuration } = externalGrid ?? {
      tick: 0,
      time: this.lastStepTime,
      tickDuration: getTickDuration(tempo),
    };
    const stepDuration = getStepTicks(rate) * tickDuration;
    const duration = stepDuration * GATE;
    if (!externalGrid && this.stepIndex === 0) {
      return { at: now, duration };
    }
    const earliestTime = Math.max(
      this.startTime,
      this.lastStepTime + stepDuration / 2,
      // After a stall, steps that have already ended are skipped instead of sent in a burst.
      now - duration,
    );
    const originTime = time - tick * tickDuration;
    const lineIndex = Math.ceil((earliestTime - originTime) / stepDuration);
    return { at: originTime + lineIndex * stepDuration, duration };
  }
}
