import type { WaveformHandle } from '../../../components/waveform/WaveformHandle';
import {
  getAttackSeconds,
  getOneShotFadeSeconds,
  getReleaseSeconds,
  MAX_ENVELOPE_VALUE,
} from '../../../music/envelopeTimes';
import { clamp, numbersUpTo } from '../../../music/limits';
import { getTrimRange } from '../../../music/padEdits/trimRange';
import type { Pad } from '../../../music/project';
import { framesOf, getZones, type SoundInfo } from '../../../music/sound';
import type { Frames, Seconds } from '../../../types/units';
import { formatRelease } from '../fields/padFieldText';

type HandleMapping = NonNullable<WaveformHandle['mapping']>;

/** How many key presses move a trim handle across the whole sound. */
const TRIM_STEP_COUNT = 500;

/** Inverts `convertToFrame` by search. Among values on the same frame, `preferredValue` wins. */
function createEnvelopeMapping(
  convertToFrame: (value: number) => Frames,
  preferredValue: number,
): HandleMapping {
  function convertToValue(frame: Frames): number {
    const getDistance = (value: number): number =>
      Math.abs(convertToFrame(value) - frame);
    return [0, ...numbersUpTo(MAX_ENVELOPE_VALUE)].reduce(
      (best, value) => (getDistance(value) < getDistance(best) ? value : best),
      preferredValue,
    );
  }
  return { convertToFrame, convertToValue };
}

/** The trim, attack and release handles of `pad`. */
export function buildPadHandles(
  pad: Pad,
  info: SoundInfo,
  onChange: (changes: Partial<Pad>) => void,
): WaveformHandle[] {
  const frameCount = framesOf(info);
  const { from, to } = getTrimRange(pad, info);
  const isOneShot = pad.playMode === 'oneshot';
  const isReversed = pad.timeMode === 'reverse';
  const [firstFrame, lastFrame] = isReversed ? [to, from] : [from, to];
  const framesPerSecond =
    (isReversed ? -1 : 1) * info.sampleRate * 2 ** (pad.pitch / 12);
  const offsetFrame = (frame: Frames, offset: Seconds): Frames =>
    clamp(frame + offset * framesPerSecond, from, to);

  // A one-shot fades from its start. The other modes fade after the key is lifted, drawn as ending with the trim.
  function getReleaseFrame(release: number): Frames {
    if (release === MAX_ENVELOPE_VALUE) {
      return isOneShot ? lastFrame : firstFrame;
    }
    return isOneShot
      ? offsetFrame(firstFrame, getOneShotFadeSeconds(release))
      : offsetFrame(lastFrame, -getReleaseSeconds(release));
  }

  const trimProps = {
    lane: 'bottom',
    step: Math.ceil(frameCount / TRIM_STEP_COUNT),
    formatValue: (frame: Frames) =>
      `${(frame / info.sampleRate).toFixed(3)} seconds`,
  } as const;
  const trimHandles: WaveformHandle[] = [
    {
      ...trimProps,
      label: 'Trim start',
      symbol: 'S',
      shade: 'before',
      value: from,
      min: 0,
      max: Math.max(0, to - 1),
      onCommit: frame => onChange({ trimStart: frame, trimLength: to - frame }),
    },
    {
      ...trimProps,
      label: 'Trim end',
      symbol: 'E',
      shade: 'after',
      value: to,
      min: Math.min(frameCount, from + 1),
      max: frameCount,
      onCommit: frame =>
        onChange({ trimStart: from, trimLength: frame - from }),
    },
  ];

  const envelopeProps = {
    min: 0,
    max: MAX_ENVELOPE_VALUE,
    step: 1,
    tone: 'text',
  } as const;
  const releaseRamp: WaveformHandle['ramp'] = isOneShot
    ? { anchor: firstFrame, peak: 'anchor' }
    : { anchor: lastFrame, peak: 'handle' };
  const envelopeHandles: WaveformHandle[] = [
    {
      ...envelopeProps,
      label: 'Attack handle',
      symbol: 'A',
      lane: 'top',
      value: pad.attack,
      mapping: createEnvelopeMapping(
        attack => offsetFrame(firstFrame, getAttackSeconds(attack)),
        0,
      ),
      ramp: { anchor: firstFrame, peak: 'handle' },
      formatValue: String,
      onCommit: attack => onChange({ attack }),
    },
    {
      ...envelopeProps,
      label: 'Release handle',
      symbol: 'R',
      lane: 'middle',
      value: pad.release,
      mapping: createEnvelopeMapping(getReleaseFrame, MAX_ENVELOPE_VALUE),
      ramp: pad.release < MAX_ENVELOPE_VALUE ? releaseRamp : undefined,
      formatValue: formatRelease,
      onCommit: release => onChange({ release }),
    },
  ];
  // A multi-sample plays its zones, so the pad's trim and these positions do not apply.
  return getZones(info).length > 0 ? [] : [...trimHandles, ...envelopeHandles];
}
