import {
  FADER_PARAMETERS,
  getRestingPosition,
  type FaderName,
} from '../../../src/music/faders';
import type { FrameRange } from '../../../src/music/frameRange';
import { clamp, MAX_FADER_VALUE } from '../../../src/music/limits';
import { isFaderPoint } from '../../../src/music/patterns';
import type { Fader, FaderPoint, Pattern } from '../../../src/music/project';
import type { Frames, Hertz } from '../../../src/types/units';
import { RampedValue } from '../RampedValue';
import { FADER_GLIDE } from '../response';

/** The positions of a group's twelve faders through time, each from 0 to 1. */
export class GroupFaders {
  readonly positions = {} as Record<FaderName, RampedValue>;
  private pattern: Pattern | undefined;
  private readonly automated = new Set<number>();
  private readonly glide: Frames;

  constructor(
    private fader: Fader,
    sampleRate: Hertz,
  ) {
    this.glide = FADER_GLIDE * sampleRate;
    FADER_PARAMETERS.forEach((name, parameter) => {
      this.positions[name] = new RampedValue(
        getRestingPosition(fader, parameter),
      );
    });
  }

  /** Automation holds while `pattern` has points for that parameter. Otherwise the fader glides to its resting position. */
  setPattern(
    fader: Fader,
    pattern: Pattern | undefined,
    range: FrameRange,
  ): void {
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
          range.from,
          range,
        );
      }
    });
  }

  applyPoint(
    { parameter, value }: FaderPoint,
    frame: Frames,
    range: FrameRange,
  ): void {
    if (parameter < FADER_PARAMETERS.length) {
      const position = clamp(value / MAX_FADER_VALUE, 0, 1);
      this.automated.add(parameter);
      this.glideTo(FADER_PARAMETERS[parameter], position, frame, range);
    }
  }

  private glideTo(
    name: FaderName,
    position: number,
    frame: Frames,
    range: FrameRange,
  ): void {
    const ramp = this.positions[name];
    if (position !== ramp.target) {
      ramp.discardBefore(range.from);
      ramp.rampTo(position, frame, this.glide);
    }
  }
}
