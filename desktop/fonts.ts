import { FONTS } from '../src/theme';

const FILES = import.meta.glob<string>('../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

// The default theme's fonts have Latin subsets, a third of the size. See docs/desktop.md.
const SUBSET_FILES = import.meta.glob<string>('./fonts/*.woff2', {
  eager: true,
  import: 'default',
});
const SUBSET_DESCRIPTORS = { unicodeRange: 'U+0-FF, U+2000-206F, U+2212' };

// A `fontFamily` that phones can read names no fallback, so without this a
// character that our fonts lack, such as ↵, ♭ or Cyrillic, would be set in Times.
const SYSTEM_SANS = ['Segoe UI', 'Helvetica Neue', 'Roboto', 'DejaVu Sans']
  .map(name => `local("${name}")`)
  .join();

// No font of ours has ↵. Looking for it in one would fetch the whole file, and lay out all text again.
const ENTER_KEY_DESCRIPTORS = { unicodeRange: 'U+21B5' };

export function addFonts(): void {
  for (const family of Object.values(FONTS)) {
    const file = FILES[`../assets/fonts/${family}.ttf`];
    // Of two faces in a family, the later is tried first.
    document.fonts.add(new FontFace(family, SYSTEM_SANS));
    document.fonts.add(new FontFace(family, `url("${file}")`));
    document.fonts.add(
      new FontFace(family, SYSTEM_SANS, ENTER_KEY_DESCRIPTORS),
    );
    const subsetFile = SUBSET_FILES[`./fonts/${family}.woff2`];
    if (subsetFile) {
      document.fonts.add(
        new FontFace(family, `url("${subsetFile}")`, SUBSET_DESCRIPTORS),
      );
    }
  }
}
