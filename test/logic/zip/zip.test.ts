import fc from 'fast-check';
import JSZip from 'jszip';
import { joinBytes } from '../../../src/formats/bytes';
import { InnerFiles } from '../../../src/formats/zip/InnerFiles';
import { listZip } from '../../../src/formats/zip/listZip';
import { ZipFault } from '../../../src/formats/zip/records';
import { readPacked, unpackEntry } from '../../../src/formats/zip/unpackEntry';
import { finishSteps } from '../../../src/types/steps';
import { pickedFile, runAtOnce, writeZip } from '../../support/backups/files';
import { mutationsOf } from '../../support/backups/mutations';
import { rawZip } from '../../support/backups/rawZip';
import { noiseSound } from '../../support/backups/sounds';

const text = bytes => Buffer.from(bytes).toString('latin1');
/** Noise that packs to about half its size. */
const noise = size => noiseSound(size, { size }).pcm.map(byte => byte & 15);

async function unzip(bytes) {
  const file = pickedFile(bytes);
  const contents = {};
  for (const entry of await listZip(file, 100)) {
    if (entry.size > 1e6) {
      throw new ZipFault('damaged');
    }
    const packed = await readPacked(file, entry);
    contents[entry.name] = text(finishSteps(unpackEntry(packed, entry)));
  }
  return contents;
}

const CONTENTS = { 'a/é.txt': 'one '.repeat(50), stored: 'two', empty: '' };
const ENTRIES = Object.entries(CONTENTS).map(([name, content]) => ({
  name,
  content,
  method: name === 'stored' ? 0 : 8,
}));

describe('reading', () => {
  test.each([
    ['deflated, stored and empty entries', rawZip(ENTRIES)],
    ['ZIP64 records', rawZip(ENTRIES, { zip64: true })],
    [
      'the longest comment',
      rawZip(ENTRIES, { zip64: true, comment: Buffer.alloc(65535) }),
    ],
    [
      'a comment that looks like an end',
      rawZip(ENTRIES, { comment: rawZip([]) }),
    ],
    [
      'padding after the end',
      joinBytes([rawZip(ENTRIES), new Uint8Array(100)]),
    ],
  ])('%s', async (_, zip) => {
    expect(await unzip(zip)).toEqual(CONTENTS);
  });

  const one = changes => rawZip([{ name: 'a', content: 'abc', ...changes }]);
  const storedInner = rawZip([
    { name: 'a', content: rawZip(ENTRIES), method: 0 },
  ]);

  test.each([
    ['a wrong CRC', one({ crc: 1 }), 'damaged'],
    ['too small a size', one({ size: 2 }), 'damaged'],
    ['too large a size', one({ size: 4 }), 'damaged'],
    ['a password', one({ flags: 1 }), 'encrypted'],
    ['bzip2', one({ method: 12 }), 'unknownMethod'],
    ['a missing end', one().slice(0, -1), 'incomplete'],
    [
      'a cut just after an inner archive',
      storedInner.slice(0, -60),
      'incomplete',
    ],
    ['other bytes', noise(500), 'notZip'],
    ['too many entries', rawZip(Array(101).fill(ENTRIES[2])), 'tooManyEntries'],
  ])('%s is refused', async (_, zip, reason) => {
    await expect(unzip(zip)).rejects.toMatchObject({ reason });
  });

  test('listing leaves the entries unread', async () => {
    const file = pickedFile(one({ content: new Uint8Array(2e6), method: 0 }));
    await listZip(file, 1);
    expect(file.bytesRead).toBeLessThan(70000);
  });

  test('an entry that lies about its size is dropped at the first step past it', async () => {
    const file = pickedFile(one({ content: new Uint8Array(4e7), size: 1e5 }));
    const [entry] = await listZip(file, 1);
    const steps = unpackEntry(await readPacked(file, entry), entry);
    expect(() => steps.next()).toThrow(ZipFault);
  });

  test.each([
    ['noise', noise(1e6)],
    ['silence', new Uint8Array(1e6)],
  ])('a megabyte of %s takes many steps', async (_, content) => {
    const file = pickedFile(one({ content }));
    const [entry] = await listZip(file, 1);
    const progress = [...unpackEntry(await readPacked(file, entry), entry)];
    expect(progress.length).toBeGreaterThan(10);
    expect(progress.at(-1)).toBe(1);
  });

  test.each([false, true])(
    'a mutated archive reads rightly or not at all (ZIP64: %s)',
    zip64 =>
      fc.assert(
        fc.asyncProperty(mutationsOf(rawZip(ENTRIES, { zip64 })), zip =>
          unzip(zip).then(
            contents => expect(contents).toEqual(CONTENTS),
            error => expect(error).toBeInstanceOf(ZipFault),
          ),
        ),
        { numRuns: 1500 },
      ),
  );
});

describe('files inside an archive', () => {
  const content = noise(3e6);
  const zip = rawZip([
    { name: 'deflated', content },
    { name: 'stored', content, method: 0 },
  ]);

  test('any ranges can be read, in any order and at once', async () => {
    const file = pickedFile(zip);
    const inner = new InnerFiles(file, runAtOnce);
    const entries = await listZip(file, 2);
    const files = await Promise.all(entries.map(entry => inner.open(entry)));
    const anyRead = fc.noBias(fc.tuple(fc.nat(1), fc.nat(29e5), fc.nat(1e5)));
    const check = async ([index, at, length]) => {
      const bytes = await files[index].read(at, length);
      expect(Buffer.compare(bytes, content.subarray(at, at + length))).toBe(0);
    };
    await fc.assert(
      fc.asyncProperty(anyRead, anyRead, async (first, second) => {
        await Promise.all([check(first), check(second)]);
      }),
      { numRuns: 20 },
    );
  });

  test('reading onwards passes through the file once', async () => {
    const file = pickedFile(zip);
    const [entry] = await listZip(file, 2);
    const inner = await new InnerFiles(file, runAtOnce).open(entry);
    file.bytesRead = 0;
    for (let at = 0; at < inner.size; at += 1e5) {
      await inner.read(at, 1e5);
    }
    expect(file.bytesRead).toBe(entry.packedSize);
  });
});

test('another library reads what is written', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(fc.nat(3), fc.nat(300000)), { maxLength: 3 }),
      async sizes => {
        const contents = sizes.map(noise);
        const entries = contents.map((content, index) => ({
          name: `/é/${index}`,
          content,
        }));
        const bytes = writeZip(entries, new Date(2026, 3, 26, 12, 30, 58));
        const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
        expect(Object.keys(zip.files)).toHaveLength(sizes.length);
        for (const [index, each] of contents.entries()) {
          const entry = zip.file(`/é/${index}`);
          expect(text(await entry.async('uint8array'))).toBe(text(each));
          expect(entry.date.toISOString()).toBe('2026-04-26T12:30:58.000Z');
        }
      },
    ),
    { numRuns: 12 },
  ));
