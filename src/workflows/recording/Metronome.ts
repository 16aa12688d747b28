import { synthesizeHit, type HitShape } from '../../music/synthesizeHit';
import type { AudioSink } from '../../services/AudioOutput';
import type { Milliseconds } from '../../types/units';

/** Covers a busy JavaScript thread, on top of the output's own latency. */
const LOOKAHEAD: Milliseconds = 300;
/** A click that is later than this is skipped. */
const MAX_LATENESS: Milliseconds = 60;

const BEAT_CLICK: HitShape = {
  frequency: 1000,
  pitchSweep: 0,
  noiseMix: 0,
  duration: 0.04,
  peak: 0.35,
};
const DOWNBEAT_CLICK: HitShape = { ...BEAT_CLICK, frequency: 1500, peak: 0.5 };

interface ClickTrack {
  beatDuration: Milliseconds;
  beatsPerBar: number;
  /** Negative for a count-in. */
  firstBeat: number;
  /** Exclusive. */
  endBeat: number;
}

/** Schedules clicks on a sink of its own, which the output mixes with Preview. */
export class Metronome {
  private nextBeat: number;

  constructor(
    private readonly sink: AudioSink,
    private readonly track: ClickTrack,
  ) {
    this.nextBeat = track.firstBeat;
  }

  /** Schedules the clicks within the lookahead. Beat 0 is heard at `originTime`. */
  scheduleClicks(originTime: Milliseconds): void {
    const { sink, track } = this;
    const earliestFrame = sink.getEarliestFrame();
    const earliestTime = sink.getFrameTime(earliestFrame);
    for (; this.nextBeat < track.endBeat; this.nextBeat++) {
      const delay =
        originTime + this.nextBeat * track.beatDuration - earliestTime;
      if (delay > LOOKAHEAD) {
        return;
      }
      if (delay >= -MAX_LATENESS) {
        const isDownbeat = this.nextBeat % track.beatsPerBar === 0;
        const samples = synthesizeHit(
          isDownbeat ? DOWNBEAT_CLICK : BEAT_CLICK,
          sink.sampleRate,
        );
        const delayFrames = Math.round(
          (Math.max(0, delay) * sink.sampleRate) / 1000,
        );
        sink.schedule(
          { left: samples, right: samples },
          earliestFrame + delayFrames,
        );
      }
    }
  }
}
