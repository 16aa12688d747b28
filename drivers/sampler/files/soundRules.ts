import isEqual from 'fast-deep-equal';
import { crcOf } from '../../../src/formats/bytes';
import { MAX_SOUND_NAME } from '../../../src/music/limits';
import { firmwareAtLeast } from '../../../src/music/models';
import { BLANK_PAD } from '../../../src/music/pads';
import {
  createFullRangeRegion,
  DEFAULT_SOUND_SETTINGS,
  framesOf,
  hasRegions,
  hasTempo,
  type Sound,
  type SoundInfo,
} from '../../../src/music/sound';
import {
  getMaxSoundDuration,
  MAX_SAMPLE_RATE,
  sanitizeSoundName,
} from '../../../src/music/soundLimits';
import type { UnitIdentity } from '../../../src/services/DeviceLink';
import { AppError } from '../../../src/types/errors';
import { isWholeUpTo } from '../wire/nodes';
import type { Metadata } from '../wire/replies';

/** A unit reports fractions to two places. */
const PRECISION = 0.0051;

const COMMON_KEYS = [
  'name',
  'sound.bpm',
  ...Object.keys(DEFAULT_SOUND_SETTINGS),
];
const TRIM_KEYS = ['sample.start', 'sample.end'];
const MULTI_SAMPLE_KEYS = ['sample.mode', 'regions'];

function filterEntries(
  values: Metadata,
  isKept: (key: string, value: unknown) => boolean,
): Metadata {
  return Object.fromEntries(
    Object.entries(values).filter(([key, value]) => isKept(key, value)),
  );
}

export function checkName(name: string): void {
  if (sanitizeSoundName(name) !== name) {
    throw new AppError(
      'limit',
      `A sound's name can have up to ${MAX_SOUND_NAME} characters, with no accents, quotation marks or backslashes.`,
    );
  }
}

export function checkSound(sound: Sound, { firmware }: UnitIdentity): void {
  const { pcm, size, channels, sampleRate } = sound;
  checkName(sound.name);
  if (!isWholeUpTo(sampleRate, MAX_SAMPLE_RATE)) {
    const message = `The sampler cannot play a sound at ${sampleRate} Hz.`;
    throw new AppError('limit', message);
  }
  const longest = getMaxSoundDuration(channels, firmware);
  if (framesOf(sound) > longest * sampleRate) {
    throw new AppError(
      'limit',
      `This sound is longer than the ${longest} seconds that the sampler takes. Trim it and try again.`,
    );
  }
  const isWhole =
    size > 0 && size === pcm.length && size % (2 * channels) === 0;
  if (!isWhole || crcOf(pcm) !== sound.crc) {
    throw new AppError(
      'damagedSound',
      'This sound is empty or damaged, so it was not sent to the sampler.',
    );
  }
}

/** One key that a unit does not take makes it refuse all the others with it. */
export function pickSupportedKeys(
  unit: UnitIdentity,
  values: Metadata,
): Metadata {
  const keys = [
    ...COMMON_KEYS,
    ...(firmwareAtLeast(unit.firmware, 2, 5) ? TRIM_KEYS : []),
    ...(unit.model === 'ep133' ? [] : MULTI_SAMPLE_KEYS),
  ];
  return filterEntries(
    values,
    (key, value) =>
      keys.includes(key) &&
      value !== undefined &&
      !(key === 'sound.bpm' && value === 0),
  );
}

/** The values of `expected` that `actual` lacks. */
export function diffMetadata(expected: Metadata, actual: Metadata): Metadata {
  return filterEntries(expected, (key, value) => {
    const heldValue = actual[key];
    return typeof value === 'number' && typeof heldValue === 'number'
      ? Math.abs(value - heldValue) > PRECISION
      : !isEqual(value, heldValue);
  });
}

/** What to send so that a sound holds `expected`. A play mode never goes without a release. */
export function buildChanges(expected: Metadata, actual: Metadata): Metadata {
  const changes = diffMetadata(expected, actual);
  if ('sound.playmode' in changes) {
    changes['envelope.release'] ??= actual['envelope.release'];
  }
  return changes;
}

/**
 * Metadata can outlive a deleted sound. Returns the values that keep `sound` from inheriting any in
 * `actual`. No known request removes a tempo or zones, so those are overwritten with neutral values.
 */
export function buildResets(sound: SoundInfo, actual: Metadata): Metadata {
  const untrimmed = { 'sample.start': 0, 'sample.end': framesOf(sound) };
  return {
    ...filterEntries(DEFAULT_SOUND_SETTINGS, key => key in actual),
    ...filterEntries(untrimmed, key => Number(actual[key]) > 0),
    ...(hasTempo(actual) && { 'sound.bpm': BLANK_PAD.tempo }),
    ...(hasRegions(actual) && { regions: [createFullRangeRegion(sound)] }),
  };
}

/** True if the plain `sound` would play through a deleted multi-sample's zones in `actual`. */
export function hasStaleZones(sound: SoundInfo, actual: Metadata): boolean {
  return (
    sound.settings.regions === undefined &&
    Array.isArray(actual.regions) &&
    actual.regions.some(
      region => !isEqual(region, createFullRangeRegion(sound)),
    )
  );
}
