import fc from 'fast-check';
import JSZip from 'jszip';
import { joinBytes } from '../../../src/formats/bytes';
import {
  inflateEntry,
  readCompressedData,
} from '../../../src/formats/zip/inflateEntry';
import { listZip } from '../../../src/formats/zip/listZip';
import { NestedFiles } from '../../../src/formats/zip/NestedFiles';
import { ZipError } from '../../../src/formats/zip/records';
import { finishSteps } from '../../../src/types/steps';
import {
  createReadableFile,
  runSynchronously,
  writeZip,
} from '../../support/backups/files';
import { buildRawZip } from '../../support/backups/rawZip';
import { noiseSound } from '../../support/backups/sounds';

const toLatin1 = bytes => Buffer.from(bytes).toString('latin1');
/** Noise that compresses to about half its size. */
const createNoise = size =>
  noiseSound(size, { size }).pcm.map(byte => byte & 15);

async function unzip(bytes) {
  const file = createReadableFile(bytes);
  const contents = {};
  for (const entry of await listZip(file, 100)) {
    if (entry.size > 1e6) {
      throw new ZipError('damaged');
    }
    const compressed = await readCompressedData(file, entry);
    contents[entry.name] = toLatin1(
      finishSteps(inflateEntry(compressed, entry)),
    );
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
    ['deflated, stored and empty entries', buildRawZip(ENTRIES)],
    ['ZIP64 records', buildRawZip(ENTRIES, { zip64: true })],
    [
      'the longest comment',
      buildRawZip(ENTRIES, { zip64: true, comment: Buffer.alloc(65535) }),
    ],
    [
      'a comment that looks like an end',
      buildRawZip(ENTRIES, { comment: buildRawZip([]) }),
    ],
    [
      'padding after the end',
      joinBytes([buildRawZip(ENTRIES), new Uint8Array(100)]),
    ],
  ])('%s', async (_, zip) => {
    expect(await unzip(zip)).toEqual(CONTENTS);
  });

  const buildSingleEntryZip = changes =>
    buildRawZip([{ name: 'a', content: 'abc', ...changes }]);
  const storedInner = buildRawZip([
    { name: 'a', content: buildRawZip(ENTRIES), method: 0 },
  ]);

  test.each([
    ['a wrong CRC', buildSingleEntryZip({ crc: 1 }), 'damaged'],
    ['too small a size', buildSingleEntryZip({ size: 2 }), 'damaged'],
    ['too large a size', buildSingleEntryZip({ size: 4 }), 'damaged'],
    ['a password', buildSingleEntryZip({ flags: 1 }), 'encrypted'],
    ['bzip2', buildSingleEntryZip({ method: 12 }), 'unknownMethod'],
    ['a missing end', buildSingleEntryZip().slice(0, -1), 'incomplete'],
    [
      'a cut just after a nested archive',
      storedInner.slice(0, -60),
      'incomplete',
    ],
    ['other bytes', createNoise(500), 'notZip'],
    [
      'too many entries',
      buildRawZip(Array(101).fill(ENTRIES[2])),
      'tooManyEntries',
    ],
  ])('%s is refused', async (_, zip, reason) => {
    await expect(unzip(zip)).rejects.toMatchObject({ reason });
  });

  test('an entry with a long extra field is read', async () => {
    const zip = buildSingleEntryZip({ extra: new Uint8Array(1000) });
    expect(await unzip(zip)).toEqual({ a: 'abc' });
  });

  test('listing leaves the entries unread', async () => {
    const file = createReadableFile(
      buildSingleEntryZip({ content: new Uint8Array(2e6), method: 0 }),
    );
    await listZip(file, 1);
    expect(file.bytesRead).toBeLessThan(70000);
  });

  test('inflating throws at the first step that exceeds the declared size', async () => {
    const file = createReadableFile(
      buildSingleEntryZip({ content: new Uint8Array(4e7), size: 1e5 }),
    );
    const [entry] = await listZip(file, 1);
    const steps = inflateEntry(await readCompressedData(file, entry), entry);
    expect(() => steps.next()).toThrow(ZipError);
  });

  test.each([
    ['noise', createNoise(1e6)],
    ['silence', new Uint8Array(1e6)],
  ])('a megabyte of %s takes many steps', async (_, content) => {
    const file = createReadableFile(buildSingleEntryZip({ content }));
    const [entry] = await listZip(file, 1);
    const progress = [
      ...inflateEntry(await readCompressedData(file, entry), entry),
    ];
    expect(progress.length).toBeGreaterThan(10);
    expect(progress.at(-1)).toBe(1);
  });
});

describe('files inside an archive', () => {
  const content = createNoise(3e6);
  const zip = buildRawZip([
    { name: 'deflated', content },
    { name: 'stored', content, method: 0 },
  ]);

  test('any ranges can be read, in any order and at once', async () => {
    const file = createReadableFile(zip);
    const nested = new NestedFiles(file, runSynchronously);
    const entries = await listZip(file, 2);
    const files = await Promise.all(
      entries.map(entry => nested.openEntry(entry)),
    );
    const anyRead = fc.noBias(fc.tuple(fc.nat(1), fc.nat(29e5), fc.nat(1e5)));
    const check = async ([index, offset, length]) => {
      const bytes = await files[index].read(offset, length);
      expect(
        Buffer.compare(bytes, content.subarray(offset, offset + length)),
      ).toBe(0);
    };
    await fc.assert(
      fc.asyncProperty(anyRead, anyRead, async (first, second) => {
        await Promise.all([check(first), check(second)]);
      }),
      { numRuns: 20 },
    );
  });

  test('sequential reads inflate the file once', async () => {
    const file = createReadableFile(zip);
    const [entry] = await listZip(file, 2);
    const nested = await new NestedFiles(file, runSynchronously).openEntry(
      entry,
    );
    file.bytesRead = 0;
    for (let offset = 0; offset < nested.size; offset += 1e5) {
      await nested.read(offset, 1e5);
    }
    expect(file.bytesRead).toBe(entry.compressedSize);
  });
});

test('another library reads what is written', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(fc.nat(3), fc.nat(300000)), { maxLength: 3 }),
      async sizes => {
        const contents = sizes.map(createNoise);
        const entries = contents.map((content, index) => ({
          name: `/é/${index}`,
          content,
        }));
        const bytes = writeZip(entries, new Date(2026, 3, 26, 12, 30, 58));
        const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
        expect(Object.keys(zip.files)).toHaveLength(sizes.length);
        for (const [index, content] of contents.entries()) {
          const entry = zip.file(`/é/${index}`);
          expect(toLatin1(await entry.async('uint8array'))).toBe(
            toLatin1(content),
          );
          expect(entry.date.toISOString()).toBe('2026-04-26T12:30:58.000Z');
        }
      },
    ),
    { numRuns: 12 },
  ));
