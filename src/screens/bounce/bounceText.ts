import { format } from 'date-fns/format';
import { getPadSoundName, padAt, padName } from '../../music/pads';
import type { Score } from '../../music/score';
import type {
  BounceRecord,
  BounceTarget,
  Stem,
  TakeWarning,
} from '../../storage/BounceRecord';
import {
  count,
  formatDuration,
  formatSize,
  listed,
} from '../../text/quantities';
import type { PadId } from '../../types/ids';
import type { Frames } from '../../types/units';
import { getTotalStemSize } from '../../workflows/bounce/shareStems';
import { BOUNCE_SAMPLE_RATE } from '../../workflows/bounce/WavFileWriter';

export const TARGET_NAMES: Record<BounceTarget, string> = {
  pads: 'Pad stems',
  groups: 'Groups',
  stereo: 'Stereo mix',
};

export const WARNING_TEXT: Record<
  TakeWarning,
  { label: string; advice: string }
> = {
  interrupted: {
    label: 'Interrupted',
    advice: 'The recording was cut off before Stop. What came before is saved.',
  },
  silent: {
    label: 'Silent take',
    advice: 'Nothing reached the input. Check the input and the unit’s volume.',
  },
  short: {
    label: 'Stopped early',
    advice: 'The take stopped before the last bar ended.',
  },
  clipped: {
    label: 'Clipped',
    advice: 'The input was too loud. Turn the unit down.',
  },
  microphone: {
    label: 'Built-in microphone',
    advice: 'It was recorded through the built-in microphone.',
  },
  manual: {
    label: 'Manual take',
    advice: 'It was started by hand, so line it up in your DAW.',
  },
};

/** Such as "A7 kick and A8 snare". */
export function formatPadSounds(
  { project, sounds }: Score,
  pads: readonly PadId[],
): string {
  return listed(
    pads.map(
      id => `${padName(id)} ${getPadSoundName(padAt(project, id), sounds)}`,
    ),
  );
}

export function formatFrameDuration(frameCount: Frames): string {
  return formatDuration(frameCount / BOUNCE_SAMPLE_RATE);
}

/** Such as "9 passes · 1:32 in all". */
export function formatPassTime(passCount: number, frameCount: Frames): string {
  return `${count(passCount, 'pass', 'passes')} · ${formatFrameDuration(passCount * frameCount)} in all`;
}

/** Why a stem has no audio. */
export const EMPTY_STEM_TEXT: Record<Stem['origin'], string> = {
  render: 'Not rendered',
  take: 'To record',
  unused: 'Silent',
  missingSound: 'Sound missing',
  supertone: 'Needs the unit',
};

export function formatBounceDate({ createdAt }: BounceRecord): string {
  return format(createdAt, 'd MMM, HH:mm');
}

export function describeBounce(record: BounceRecord): string {
  const size = formatSize(getTotalStemSize(record.stems));
  return [TARGET_NAMES[record.target], size, formatBounceDate(record)].join(
    ' · ',
  );
}
