import { toAsciiLabel } from '../../music/score';
import type { BounceRecord, Stem } from '../../storage/BounceRecord';
import { safeFileName } from '../../text/fileNames';
import { formatTempo } from '../../text/quantities';

/** Such as "A7 dry snare" or "Group A". */
export function getStemTitle({ label, soundName }: Stem): string {
  return `${label} ${soundName}`.trim();
}

/** Such as "A7 dry snare 93.5bpm.wav". Labels are unique, so the names within a bounce are too. */
export function getStemFileName(
  record: BounceRecord,
  stem: Stem,
  extension: string,
): string {
  const label = toAsciiLabel(stem.label);
  const description = record.target === 'pads' ? stem.soundName : record.name;
  const words = [
    label,
    stem.file ? description : 'silent',
    `${formatTempo(record.tempo)}bpm`,
  ];
  return safeFileName(`${words.filter(Boolean).join(' ')}.${extension}`);
}
