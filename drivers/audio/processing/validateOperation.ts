import { listEffectFields } from '../../../src/music/processing/effects';
import {
  isEffect,
  type AudioOperation,
} from '../../../src/music/processing/operations';

const MAX_OUTPUT_RATE = 192000;
const MAX_OCTAVES = 8;

function assertInRange(
  name: string,
  value: number,
  min: number,
  max: number,
): void {
  if (!(value >= min && value <= max)) {
    throw new RangeError(
      `${name} must be from ${min} to ${max}, but is ${value}.`,
    );
  }
}

function assertInteger(
  name: string,
  value: number,
  min: number,
  max = Infinity,
): void {
  if (!Number.isInteger(value)) {
    throw new RangeError(`${name} must be an integer, but is ${value}.`);
  }
  assertInRange(name, value, min, max);
}

/** Throws a `RangeError` for a parameter that could make processing unstable or unbounded. */
export function validateOperation(operation: AudioOperation): void {
  if (operation.kind === 'crop') {
    assertInteger('crop.from', operation.from, 0);
    assertInteger('crop.to', operation.to, operation.from);
  } else if (operation.kind === 'resample') {
    assertInteger(
      'resample.sampleRate',
      operation.sampleRate,
      1,
      MAX_OUTPUT_RATE,
    );
  } else if (operation.kind === 'repitch') {
    assertInteger('repitch.octaves', operation.octaves, 0, MAX_OCTAVES);
  } else if (isEffect(operation)) {
    for (const { name, value, min, max } of listEffectFields(operation)) {
      assertInRange(`${operation.kind}.${name}`, value, min, max);
    }
  }
}
