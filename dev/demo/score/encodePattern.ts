import type { Model } from '../../../src/types/ids';
import type { Ticks } from '../../../src/types/units';
import { readPad } from '../../sampler/archive/padRecord';
import {
  faderRecord,
  noteRecord,
  writePattern,
} from '../../sampler/archive/patternRecords';
import { oneTo } from '../../sampler/bytes';
import { encodePad } from './encodePads';
import { swung } from './feel';
import { COMMON_TIME, FADERS } from './Score';
import type { Kit, ScoredPattern } from './Score';

const WHOLE_NOTE: Ticks = 384;
const POINT_SPACING: Ticks = 6;
const FADER_TOP = 32767;

/** As the unit records a fader: a point every few ticks, but only while it moves. */
function moveRecords(
  parameter: number,
  stops: number[],
  length: Ticks,
): Uint8Array[] {
  const records = [];
  let previous = -1;
  for (let tick = 0; tick < length; tick += POINT_SPACING) {
    const position = (tick / length) * (stops.length - 1);
    const [from, to] = stops.slice(Math.floor(position));
    const value = Math.round(FADER_TOP * (from + (to - from) * (position % 1)));
    if (value !== previous) {
      records.push(faderRecord(tick, parameter, value));
    }
    previous = value;
  }
  return records;
}

export function encodePattern(
  { bars, meter = COMMON_TIME, lanes, moves = {} }: ScoredPattern,
  kit: Kit,
  swing: Ticks,
  model: Model,
): Uint8Array {
  const barLength = (WHOLE_NOTE * meter[0]) / meter[1];
  const notes = Object.entries(lanes).flatMap(([sound, lane]) => {
    const pad = oneTo(12).find(number => kit[number]?.sound === sound);
    if (!pad) {
      throw new Error(`No pad of the group holds "${sound}".`);
    }
    const { root } = readPad(encodePad(kit[pad], model));
    return lane(barLength, bars).map(note =>
      noteRecord({ pad, pitch: root, ...swung(note, swing) }),
    );
  });
  const points = FADERS.flatMap((fader, parameter) => {
    const stops = moves[fader];
    return stops ? moveRecords(parameter, stops, bars * barLength) : [];
  });
  return writePattern(model, bars, [...points, ...notes]);
}
