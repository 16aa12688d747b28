import { FONTS } from '../src/theme';

const FILES = import.meta.glob<string>('../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

// A `fontFamily` that phones can read names no fallback, so without this a
// character that our fonts lack, such as ↵, ♭ or Cyrillic, would be set in Times.
const SYSTEM_SANS = ['Segoe UI', 'Helvetica Neue', 'Roboto', 'DejaVu Sans']
  .map(name => `local("${name}")`)
  .join();

export function addFonts(): void {
  for (const family of Object.values(FONTS)) {
    const file = FILES[`../assets/fonts/${family}.ttf`];
    // Of two faces in a family, the later is tried first.
    document.fonts.add(new FontFace(family, SYSTEM_SANS));
    document.fonts.add(new FontFace(family, `url("${file}")`));
  }
}
