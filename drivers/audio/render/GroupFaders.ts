import {
  FADER_PARAMETERS,
  getRestingPosition,
  type FaderName,
} from '../../../src/music/faders';
import { clamp, MAX_FADER_VALUE } from '../../../src/music/limits';
import { isFaderPoint } from '../../../src/music/patterns';
import type { Fader, FaderPoint, Pattern } from '../../../src/music/project';
import type { Frames, Hertz } from '../../../src/types/units';
import { Line, type Span } from '../Line';
import { FADER_GLIDE } from '../response';

/** How often the sound follows a moving fader. */
const CONTROL_PERIOD: Frames = 256;

/** The frames inside a span at which a moving fader is read again. */
export function controlFrames({ from, to }: Span): Frames[] {
  const frames: Frames[] = [];
  for (let frame = from + CONTROL_PERIOD; frame < to; frame += CONTROL_PERIOD) {
    frames.push(frame);
  }
  return frames;
}

/** The positions of a group's twelve faders through time, each from 0 to 1. */
export class GroupFaders {
  readonly lines = {} as Record<FaderName, Line>;
  private pattern: Pattern | undefined;
  private readonly automated = new Set<number>();
  private readonly glide: Frames;

  constructor(
    private fader: Fader,
    sampleRate: Hertz,
  ) {
    this.glide = FADER_GLIDE * sampleRate;
    FADER_PARAMETERS.forEach((name, parameter) => {
      this.lines[name] = new Line(getRestingPosition(fader, parameter));
    });
  }

  /** A point holds for as long as the group's pattern has points for that fader. Then it goes to rest. */
  follow(fader: Fader, pattern: Pattern | undefined, span: Span): void {
    if (fader === this.fader && pattern === this.pattern) {
      return;
    }
    this.fader = fader;
    this.pattern = pattern;
    const points = pattern?.events.filter(isFaderPoint) ?? [];
    const inPattern = new Set(points.map(point => point.parameter));
    FADER_PARAMETERS.forEach((name, parameter) => {
      if (!this.automated.has(parameter) || !inPattern.has(parameter)) {
        this.automated.delete(parameter);
        this.glideTo(
          name,
          getRestingPosition(fader, parameter),
          span.from,
          span,
        );
      }
    });
  }

  move({ parameter, value }: FaderPoint, frame: Frames, span: Span): void {
    if (parameter < FADER_PARAMETERS.length) {
      const position = clamp(value / MAX_FADER_VALUE, 0, 1);
      this.automated.add(parameter);
      this.glideTo(FADER_PARAMETERS[parameter], position, frame, span);
    }
  }

  private glideTo(
    name: FaderName,
    position: number,
    frame: Frames,
    span: Span,
  ): void {
    const line = this.lines[name];
    if (position !== line.target) {
      line.forgetBefore(span.from);
      line.rampTo(position, frame, this.glide);
    }
  }
}
