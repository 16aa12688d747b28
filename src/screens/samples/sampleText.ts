import { formatSlot } from '../../music/backup';
import { padName } from '../../music/pads';
import type { ProjectPad } from '../../music/restore/plan';
import { pitchName } from '../../music/scales';
import { formatSoundLength, getZones, type SoundInfo } from '../../music/sound';
import { getExplicitRoot } from '../../music/soundPad';
import { count, formatSize } from '../../text/quantities';
import type { Slot } from '../../types/ids';
import type { Hertz } from '../../types/units';

export function formatLengthAndSize(info: SoundInfo): string {
  return `${formatSoundLength(info)} · ${formatSize(info.size)}`;
}

export function formatSampleRate(sampleRate: Hertz): string {
  return `${Number((sampleRate / 1000).toFixed(1))} kHz`;
}

export function formatAudioFormat({ channels, sampleRate }: SoundInfo): string {
  return `${channels === 1 ? 'Mono' : 'Stereo'} · ${formatSampleRate(sampleRate)}`;
}

/** Example: "Multi-sample · 3 zones" or "Root note A3". Null for the default root. */
export function formatKeyMapping(info: SoundInfo): string | null {
  const zones = getZones(info);
  if (zones.length > 0) {
    // The no-break space keeps the count beside its noun in a narrow row.
    const zoneText = count(zones.length, 'zone').replace(' ', '\u00a0');
    return `Multi-sample · ${zoneText}`;
  }
  const root = getExplicitRoot(info.settings);
  return root === null ? null : `Root note ${pitchName(root)}`;
}

/** Example: "P1 A7 +2". */
export function formatPadSummary(pads: readonly ProjectPad[]): string {
  const [first, ...others] = pads;
  const suffix = others.length > 0 ? ` +${others.length}` : '';
  return `P${first.project} ${padName(first.pad)}${suffix}`;
}

/** Example: "012–099". */
export function formatSlotRange(firstSlot: Slot, lastSlot: Slot): string {
  return firstSlot === lastSlot
    ? formatSlot(firstSlot)
    : `${formatSlot(firstSlot)}–${formatSlot(lastSlot)}`;
}
