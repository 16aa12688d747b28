import { KEY_MODE_RELEASE } from '../envelopeTimes';
import { includeTail, mapToOutput, type FrameMap } from '../frameMap';
import { POSITION_KEYS, type SoundSettings } from '../sound';
import { isCropped } from './clip';
import { buildRegions, readLoop, writeLoop } from './regions';
import type { RenderPlan } from './renderPlan';
import type { SampleEdit } from './SampleEdit';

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
function omitBarStretch(settings: SoundSettings): SoundSettings {
  return settings['time.mode'] === 'bar'
    ? { ...settings, 'time.mode': 'off' }
    : settings;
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

/** The `source` settings, with every position moved to where `plan` renders it. */
export function buildOutputSettings(
  source: SoundSettings,
  { zones }: SampleEdit,
  { parts }: RenderPlan,
): SoundSettings {
  if (zones.length > 0) {
    return {
      ...omitPositions(source),
      ...(source['sound.playmode'] !== 'key' && KEY_MODE),
      'sample.mode': 'multi',
      regions: buildRegions(zones, parts),
    };
  }
  const [{ clip, frameMap }] = parts;
  const loop = readLoop(source);
  const hasOtherDuration =
    isCropped(clip) || frameMap.totalLength > frameMap.bodyLength;
  return {
    ...omitPositions(hasOtherDuration ? omitBarStretch(source) : source),
    ...(loop && writeLoop(mapToOutput(frameMap, loop))),
    ...mapDefaultTrim(source, frameMap),
  };
}
