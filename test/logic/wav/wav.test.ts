import fc from 'fast-check';
import { joinBytes } from '../../../src/formats/bytes';
import { splitWav } from '../../../src/formats/wav/splitWav';
import { wavHeader, writeWav } from '../../../src/formats/wav/writeWav';
import { finishSteps } from '../../../src/types/steps';
import { readWav } from '../../support/audio/readWav';
import { noiseSound, samplesOf, zonesAt } from '../../support/backups/sounds';

const bytesOf = typed => new Uint8Array(typed.buffer);
const u32 = (...values) => bytesOf(Uint32Array.from(values));
const i16 = (...values) => bytesOf(Int16Array.from(values));
const chunk = (id, body, size = body.length) =>
  joinBytes([Buffer.from(id), u32(size), body]);
const riff = (...chunks) =>
  chunk('RIFF', joinBytes([Buffer.from('WAVE'), ...chunks]));
const own = json =>
  chunk(
    'LIST',
    joinBytes([Buffer.from('INFO'), chunk('TNGE', Buffer.from(json))]),
  );

function fmt({ tag = 1, channels = 1, bits = 16, width = bits / 8 } = {}) {
  const frame = width * channels;
  return chunk(
    'fmt ',
    joinBytes([i16(tag, channels), u32(8000, 8000 * frame), i16(frame, bits)]),
  );
}

const samplesIn = (...chunks) => samplesOf(readWav(riff(...chunks), ''));

const anySettings = fc
  .tuple(
    fc.record(
      {
        'sound.playmode': fc.constantFrom('oneshot', 'key', 'legato'),
        'sound.rootnote': fc.nat(127),
        'sound.pitch': fc.integer({ min: -1200, max: 1200 }).map(n => n / 100),
        'sound.bpm': fc.integer({ min: 400, max: 3990 }).map(n => n / 10),
        'future.key': fc.string({ unit: 'grapheme' }),
      },
      { requiredKeys: [] },
    ),
    fc.constantFrom({}, { 'sound.loopstart': 0, 'sound.loopend': 20 }),
    fc.constantFrom({}, zonesAt(48, 60, 72)),
  )
  .map(parts => Object.assign({}, ...parts));

describe('writing', () => {
  test('a sound keeps its audio and every setting', () => {
    const anyChanges = fc.record({
      channels: fc.constantFrom(1, 2),
      sampleRate: fc.constantFrom(22050, 44100, 46875),
      size: fc.nat(100).map(frames => frames * 4),
      settings: anySettings,
    });
    fc.assert(
      fc.property(fc.nat(999), anyChanges, (seed, changes) => {
        const sound = noiseSound(seed, changes);
        expect(readWav(writeWav(sound), sound.name)).toEqual(sound);
      }),
    );
  });

  test('other programs find the root, loop and tempo in the common chunks', () => {
    const settings = {
      'sound.rootnote': 48,
      'sound.loopstart': 5,
      'sound.loopend': 90,
      'sound.bpm': 93.3,
    };
    const file = Buffer.from(writeWav(noiseSound(1, { settings })));
    file.write('JUNK', file.indexOf('TNGE'));
    expect(readWav(file, '').settings).toEqual(settings);
  });

  test("a unit's words for no loop and no tempo are left out", () => {
    const settings = {
      'sound.loopstart': -1,
      'sound.loopend': -1,
      'sound.bpm': 0,
      'sound.pan': 0,
    };
    const file = writeWav(noiseSound(1, { settings }));
    expect(readWav(file, '').settings).toEqual({ 'sound.pan': 0 });
  });

  test('plain audio gets the usual 44-byte header', () => {
    const header = wavHeader({ channels: 1, sampleRate: 8000, size: 4 });
    expect(joinBytes([header, i16(1, 2)])).toEqual(
      riff(fmt(), chunk('data', i16(1, 2))),
    );
  });

  test('audio too long for a WAV is refused', () => {
    expect(() =>
      wavHeader({ channels: 2, sampleRate: 48000, size: 2 ** 32 }),
    ).toThrow('4 GB');
  });
});

describe('reading', () => {
  test.each([
    ['8-bit', { bits: 8 }, Uint8Array.of(0, 128, 255), [-32768, 0, 32512]],
    [
      '24-bit',
      { bits: 24 },
      Uint8Array.of(0, 0, 0x80, 0xc0, 1, 0, 0xff, 0xff, 0x7f),
      [-32768, 2, 32767],
    ],
    [
      '24 bits at the top of 32',
      { bits: 24, width: 4 },
      u32(0x40000000, 0xffff0000),
      [16384, -1],
    ],
    [
      'a quiet 24 bits at the top of 32',
      { bits: 24, width: 4 },
      u32(0x00400000, 0xffff0000),
      [64, -1],
    ],
    [
      '24 bits at the bottom of 32',
      { bits: 24, width: 4 },
      u32(0x00400001, 0x00ffff00),
      [16384, -1],
    ],
    ['32-bit', { bits: 32 }, u32(0x80000000, 0x7fffffff), [-32768, 32767]],
    [
      'float',
      { tag: 3, bits: 32 },
      bytesOf(Float32Array.of(0.5, -1, 7, NaN, -Infinity)),
      [16384, -32768, 32767, 0, -32768],
    ],
    ['double', { tag: 3, bits: 64 }, bytesOf(Float64Array.of(-0.25)), [-8192]],
  ])('%s becomes 16-bit', (_, format, data, expected) => {
    expect(samplesIn(fmt(format), chunk('data', data))).toEqual(expected);
  });

  const audio = i16(1, -2, 3, -4);
  const odd = chunk('note', Uint8Array.of(1, 2, 3));

  test.each([
    [
      'a padded odd chunk',
      [odd, Uint8Array.of(0), fmt(), chunk('data', audio)],
    ],
    ['an odd chunk without padding', [odd, fmt(), chunk('data', audio)]],
    ['the format after the audio', [chunk('data', audio), fmt()]],
    ['a streamed size', [fmt(), chunk('data', audio, 0xffffffff)]],
    ['a size never filled in', [fmt(), chunk('data', audio, 0)]],
    [
      'half a frame at the end',
      [fmt({ channels: 2 }), chunk('data', joinBytes([audio, i16(9)]))],
    ],
  ])('copes with %s', (_, chunks) => {
    expect(samplesIn(...chunks)).toEqual([1, -2, 3, -4]);
  });

  test('pays no heed to a wrong overall size', () => {
    const file = riff(fmt(), chunk('data', audio));
    file.set(u32(4), 4);
    expect(readWav(file, '').size).toBe(8);
  });

  test('does not take the chunks after empty audio for samples', () => {
    expect(samplesIn(fmt(), chunk('data', i16()), odd)).toEqual([]);
  });

  test.each([
    ['{"sound.pan":"left","regions":[3],"crc":1,"x":[1]}', { x: [1] }],
    ['{"sound.pan":', {}],
    ['[12]', {}],
  ])('keeps only the usable settings of %s', (json, expected) => {
    const file = riff(fmt(), chunk('data', audio), own(json));
    expect(readWav(file, '').settings).toEqual(expected);
  });

  test.each([
    ['not a WAV', new Uint8Array(0)],
    ['compressed', riff(fmt({ tag: 2 }), chunk('data', audio))],
    ['6 channels', riff(fmt({ channels: 6 }), chunk('data', audio))],
    ['damaged', riff(fmt({ channels: 0 }), chunk('data', audio))],
    ['damaged', riff(fmt())],
  ])('refuses, saying "%s"', (words, file) => {
    expect(() => readWav(file, '')).toThrow(words);
  });

  test('a long file is converted in steps, with rising progress', () => {
    const file = riff(fmt({ bits: 8 }), chunk('data', new Uint8Array(200000)));
    const progress = [...splitWav(file, '')];
    expect(progress.length).toBeGreaterThan(20);
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
  });

  test('the parts of a 16-bit file join into that very file', () => {
    const file = riff(odd, fmt(), chunk('data', audio), own('{"a": 1.0}'));
    const { before, sound, after } = finishSteps(splitWav(file, ''));
    expect(sound.pcm).toEqual(audio);
    expect(joinBytes([before, sound.pcm, after])).toEqual(file);
  });
});
