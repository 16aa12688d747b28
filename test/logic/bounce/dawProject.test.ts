import fc from 'fast-check';
import { buildDawProject } from '../../../src/formats/dawproject/buildDawProject';
import { escapeXml } from '../../../src/formats/dawproject/xml';
import { BEAT, BEAT_SOUNDS } from '../../support/bounce/beat';

const projectXml = buildDawProject(
  {
    title: 'Beat',
    project: BEAT,
    passage: { kind: 'song' },
    sounds: BEAT_SOUNDS,
  },
  [
    {
      name: 'Group A',
      group: 'A',
      entryName: 'audio/a.wav',
      frameCount: 312000,
      sampleRate: 48000,
    },
  ],
)['project.xml'];

function listAttributeValues(element: string, attribute: string) {
  const pattern = new RegExp(
    `<${element} (?:[^>]* )?${attribute}="([^"]*)"`,
    'g',
  );
  return [...projectXml.matchAll(pattern)].map(match => match[1]);
}

test('stems and notes are on named tracks', () => {
  expect(listAttributeValues('Track', 'name')).toEqual([
    'Group A',
    'A7 kick notes',
    'A8 snare notes',
    'B7 bass notes',
    'Master',
  ]);
});

test('note times are in beats', () => {
  expect(listAttributeValues('Note', 'time').map(Number)).toEqual([
    0, 4, 8, 1, 5, 9, 3.5, 11.5,
  ]);
});

test('audio is mapped to beats at its original speed', () => {
  expect(projectXml).toContain('<Warp time="13" contentTime="6.5"/>');
});

test('each song position has a marker', () => {
  expect(listAttributeValues('Marker', 'time').map(Number)).toEqual([0, 4, 8]);
});

test('escaped text has no markup and decodes to the original', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      const escapedText = escapeXml(text);
      expect(escapedText).not.toMatch(/[<>"]|&(?!#\d+;)/);
      expect(
        escapedText.replace(/&#(\d+);/g, (_, code) =>
          String.fromCharCode(code),
        ),
      ).toBe(text);
    }),
  );
});

test('characters that XML cannot represent are removed', () => {
  expect(escapeXml('a\x00\x1bb')).toBe('ab');
});
