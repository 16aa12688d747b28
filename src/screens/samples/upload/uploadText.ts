import { formatSlot } from '../../../music/backup';
import {
  getConvertedSize,
  type UploadFormat,
} from '../../../music/samples/uploadFormat';
import { formatSoundLength } from '../../../music/sound';
import { formatDuration, formatSize } from '../../../text/quantities';
import type { Tone } from '../../../theme';
import type {
  ItemStatus,
  UploadItem,
} from '../../../workflows/samples/UploadQueue';

const STATE_LABELS: Record<ItemStatus['state'], string> = {
  preparing: 'being read',
  ready: 'waiting',
  uploading: 'waiting',
  uploaded: 'uploaded',
  tooLong: 'too long',
  unreadable: 'failed',
  refused: 'failed',
};

/** Example: "3 uploaded · 1 failed". */
export function describeQueue(items: readonly UploadItem[]): string {
  const counts = new Map<string, number>();
  for (const { status } of items) {
    const label = STATE_LABELS[status.state];
    counts.set(label, (counts.get(label) ?? 0) + 1);
  }
  return [...counts]
    .map(([label, itemCount]) => `${itemCount} ${label}`)
    .join(' · ');
}

export function describeStatus(
  status: ItemStatus,
  format: UploadFormat,
): { text: string; tone: Tone } {
  switch (status.state) {
    case 'preparing':
      return { text: 'Reading…', tone: 'soft' };
    case 'ready': {
      const { info } = status.sound;
      const size = formatSize(getConvertedSize(info, format));
      return {
        text: `“${info.name}”\n${formatSoundLength(info)} · ${size}`,
        tone: 'soft',
      };
    }
    case 'tooLong': {
      const { frameCount, sampleRate } = status.source;
      const maxDuration = Math.round(status.maxFrameCount / sampleRate);
      const text = `${formatDuration(frameCount / sampleRate)} long. The sampler takes ${maxDuration} seconds.`;
      return { text, tone: 'warning' };
    }
    case 'uploading':
      return {
        text: `Uploading to slot ${formatSlot(status.slot)}…`,
        tone: 'accent',
      };
    case 'uploaded':
      return status.hasAllSettings
        ? { text: `In slot ${formatSlot(status.slot)}, checked`, tone: 'good' }
        : {
            text: `In slot ${formatSlot(status.slot)}, without some of its settings`,
            tone: 'warning',
          };
    case 'unreadable':
    case 'refused':
      return { text: status.failure.message, tone: 'bad' };
  }
}
