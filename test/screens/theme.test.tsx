import { renderHook } from '@testing-library/react-native';
import { existsSync } from 'node:fs';
import { useLayout } from '../../src/hooks/useLayout';
import { FONTS, LABEL_COLOUR_NAMES, makeStyles, THEMES } from '../../src/theme';
import { GROUPS, MODELS } from '../../src/types/ids';
import { setWindow } from '../support/screens/window';

const SURFACES = ['page', 'bar', 'card', 'well'] as const;
const TONES = [
  'text',
  'soft',
  'accent',
  'good',
  'warning',
  'bad',
  ...GROUPS,
] as const;

// As WCAG 2 defines them.
function luminance(colour: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(colour.slice(at, at + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair: string[]) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(MODELS)('all text of the %s theme has a contrast of 4.5', model => {
  const { colours, labels, keys, unit } = THEMES[model];
  const inks = [...TONES.map(tone => colours[tone]), ...labels];
  const pairs = [
    ...inks.flatMap(ink => SURFACES.map(surface => [ink, colours[surface]])),
    ...inks.map(fill => [colours.onAccent, fill]),
    [colours.text, colours.raised],
    [colours.soft, colours.raised],
    [keys.onWhite, keys.white],
    [keys.onBlack, keys.black],
    [unit.digits, unit.display],
  ];
  expect(pairs.filter(pair => !(contrast(pair) >= 4.5))).toEqual([]);
  expect(labels).toHaveLength(LABEL_COLOUR_NAMES.length);
});

test.each(Object.values(FONTS))('%s is shipped', font => {
  expect(existsSync(`${__dirname}/../../assets/fonts/${font}.ttf`)).toBe(true);
});

test('components with one theme share one set of styles', () => {
  const useStyles = makeStyles(({ colours }) => ({
    box: { color: colours.text },
  }));
  expect(renderHook(useStyles).result.current).toBe(
    renderHook(useStyles).result.current,
  );
});

test.each([
  ['phone', 'phone', false],
  ['landscape', 'tablet', true],
  ['tablet', 'tablet', false],
  ['desktop', 'desktop', false],
] as const)('a %s window gets the %s layout', (window, size, short) => {
  setWindow(window);
  expect(renderHook(useLayout).result.current).toMatchObject({ size, short });
});
