import { strToU8 } from 'fflate';

/** File systems allow 255. The rest is room for a number and a browser's temporary ending. */
const MOST_BYTES = 200;
// Control characters, marks that reorder text, and what any of the platforms reserves.
const FORBIDDEN =
  // eslint-disable-next-line no-control-regex
  /[\x00-\x1f\x7f-\x9f\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff<>:"/\\|?*~]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** A name that every platform accepts as one plain file, as near to `name` as can be. */
export function safeFileName(name: string): string {
  const { stem, extension } = splitFileName(name);
  const allowed = shortened(stem.replace(FORBIDDEN, '_'));
  const trimmed = allowed.replace(/^[\s.]+|[\s.]+$/g, '') || 'Untitled';
  return `${WINDOWS_DEVICE.test(trimmed) ? '_' : ''}${trimmed}${extension}`;
}

/** `Backup.pak`, then `Backup (2).pak`. */
export function numberedFileName(name: string, copy: number): string {
  const { stem, extension } = splitFileName(name);
  return copy === 1 ? name : `${stem} (${copy})${extension}`;
}

export function splitFileName(name: string): {
  stem: string;
  extension: string;
} {
  const extension = /\.[a-z0-9]{1,8}$/i.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

function shortened(text: string): string {
  const characters = [...text].slice(0, MOST_BYTES);
  while (strToU8(characters.join('')).length > MOST_BYTES) {
    characters.pop();
  }
  return characters.join('');
}
