import { KEY_MODE_RELEASE } from '../envelopeTimes';
import { getFrameCount } from '../floatAudio';
import {
  createIdentityMap,
  includeTail,
  mapToOutput,
  type FrameMap,
} from '../frameMap';
import type { FrameRange } from '../frameRange';
import { POSITION_KEYS, type SoundSettings } from '../sound';
import { buildRegions, readLoop, writeLoop } from './regions';
import type { RenderPlan } from './renderPlan';
import type { EditableSound, SampleEdit } from './SampleEdit';

const POSITION_AND_ZONE_KEYS = [...POSITION_KEYS, 'sample.mode', 'regions'];

const KEY_MODE: SoundSettings = {
  'sound.playmode': 'key',
  'envelope.release': KEY_MODE_RELEASE,
};

/** Omits every setting that refers to a frame of the audio. */
export function omitPositions(settings: SoundSettings): SoundSettings {
  return Object.fromEntries(
    Object.entries(settings).filter(
      ([key]) => !POSITION_AND_ZONE_KEYS.includes(key),
    ),
  );
}

/** A stretch to bars suits only the length that it was set for. */
export function omitBarStretch(settings: SoundSettings): SoundSettings {
  return settings['time.mode'] === 'bar'
    ? { ...settings, 'time.mode': 'off' }
    : settings;
}

/** The settings of `source` that also suit the audio in its `range`. */
function buildRangeSettings(
  source: EditableSound,
  range: FrameRange,
): SoundSettings {
  const settings = omitPositions(source.settings);
  const isCropped = range.to - range.from < getFrameCount(source.audio);
  return isCropped ? omitBarStretch(settings) : settings;
}

function mapDefaultTrim(
  settings: SoundSettings,
  frameMap: FrameMap,
): SoundSettings {
  const { 'sample.start': start = 0, 'sample.end': end = 0 } = settings;
  const trim = mapToOutput(frameMap, {
    from: start,
    to: end > 0 ? end : Infinity,
  });
  if (!trim || (start <= 0 && end <= 0)) {
    return {};
  }
  return {
    'sample.start': trim.from,
    'sample.end': includeTail(frameMap, trim).to,
  };
}

function mapPositions(
  settings: SoundSettings,
  frameMap: FrameMap,
): SoundSettings {
  const loop = readLoop(settings);
  return {
    ...(loop && writeLoop(mapToOutput(frameMap, loop))),
    ...mapDefaultTrim(settings, frameMap),
  };
}

/** The settings of `source` for a stem of its `range`. */
export function buildStemSettings(
  source: EditableSound,
  range: FrameRange,
): SoundSettings {
  const frameMap = {
    ...createIdentityMap(range.to - range.from),
    sourceRange: range,
  };
  return {
    ...buildRangeSettings(source, range),
    ...mapPositions(source.settings, frameMap),
  };
}

/** The settings of `source`, with every position moved to where `plan` renders it. */
export function buildOutputSettings(
  source: EditableSound,
  { zones }: SampleEdit,
  { parts }: RenderPlan,
): SoundSettings {
  const [{ clip, frameMap }] = parts;
  const rangeSettings = buildRangeSettings(source, clip.range);
  const isExtended =
    parts.length > 1 || frameMap.totalLength > frameMap.bodyLength;
  const settings = isExtended ? omitBarStretch(rangeSettings) : rangeSettings;
  if (zones.length > 0) {
    return {
      ...settings,
      ...(settings['sound.playmode'] !== 'key' && KEY_MODE),
      'sample.mode': 'multi',
      regions: buildRegions(zones, parts),
    };
  }
  return { ...settings, ...mapPositions(source.settings, frameMap) };
}
