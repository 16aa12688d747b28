import fc from 'fast-check';
import { numberedFileName, safeFileName } from '../../../src/text/fileNames';

test.each([
  ['Night drive 🥁.wav', 'Night drive 🥁.wav'],
  ['../../a/b: "c"?.pak', '_.._a_b_ _c__.pak'],
  ['NUL.mid', '_NUL.mid'],
  [' .. .wav', 'Untitled.wav'],
  ['take\u202evaw.pak', 'take_vaw.pak'],
])('%s becomes %s', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});

test('any text becomes one short, visible file with its extension', () =>
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', size: 'large' }),
      fc.string(),
      (wide, plain) => {
        const name = safeFileName(`${plain}${wide}.wav`);
        expect(name).toMatch(/^[^./\\:][^/\\:]*\.wav$/);
        expect(Buffer.byteLength(numberedFileName(name, 999))).toBeLessThan(
          240,
        );
      },
    ),
  ));

test('a number goes before the extension', () => {
  expect(numberedFileName('v1.2.pak', 1)).toBe('v1.2.pak');
  expect(numberedFileName('v1.2.pak', 3)).toBe('v1.2 (3).pak');
});
