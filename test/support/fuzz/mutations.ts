import fc from 'fast-check';
import { joinBytes } from '../../../src/formats/bytes';

/** Boundary values of 8, 16 and 32 bits, in both byte orders. */
const BOUNDARY_BYTES = [
  [0],
  [1],
  [0x7f],
  [0x80],
  [0xff],
  [0xff, 0xff],
  [0, 0, 0, 0],
  [0xff, 0xff, 0xff, 0xff],
  [0xff, 0xff, 0xff, 0x7f],
  [0x7f, 0xff, 0xff, 0xff],
];

const BOUNDARY_NUMBERS = [
  0,
  1,
  -1,
  0.5,
  13,
  100,
  128,
  255,
  65536,
  2 ** 32,
  1e300,
  -1e300,
];

/** Undefined removes the key. */
const WRONG_VALUES = [
  undefined,
  null,
  true,
  '',
  'text',
  '__proto__',
  [],
  [null],
  [[]],
  {},
  { toString: 1 },
];

/** Copies of `bytes` with up to four overwrites, insertions or deletions. Some are also truncated. */
export function mutateBytes(bytes: Uint8Array) {
  const anyOffset = fc.nat(bytes.length - 1);
  const anyBytes = fc.oneof(
    fc.constantFrom(...BOUNDARY_BYTES),
    fc.nat(255).map(byte => [byte]),
  );
  const anySplice = fc.oneof(
    {
      weight: 10,
      arbitrary: anyBytes.map(added => ({ added, removedCount: added.length })),
    },
    anyBytes.map(added => ({ added, removedCount: 0 })),
    fc.nat(16).map(removedCount => ({ added: [], removedCount })),
  );
  return fc
    .record({
      splices: fc.array(fc.tuple(anyOffset, anySplice), {
        minLength: 1,
        maxLength: 4,
      }),
      length: fc.oneof(
        { weight: 9, arbitrary: fc.constant(Infinity) },
        anyOffset,
      ),
    })
    .map(({ splices, length }) => {
      let result = bytes;
      for (const [offset, { added, removedCount }] of splices) {
        result = joinBytes([
          result.subarray(0, offset),
          Uint8Array.from(added),
          result.subarray(offset + removedCount),
        ]);
      }
      return result.subarray(0, length);
    });
}

function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

/** Well-formed JSON texts of `value` in which one or two nested values are replaced or removed. */
export function mutateJson(value: object) {
  const json = JSON.stringify(value);
  const anyReplacement = fc.tuple(
    fc.constantFrom(...listPaths(value)),
    fc.constantFrom(...BOUNDARY_NUMBERS, ...WRONG_VALUES),
  );
  return fc
    .array(anyReplacement, { minLength: 1, maxLength: 2 })
    .map(replacements => {
      const copy = JSON.parse(json);
      // The deepest goes first, since replacing its ancestor would remove its path.
      const deepestFirst = [...replacements].sort(
        ([a], [b]) => b.length - a.length,
      );
      for (const [path, replacement] of deepestFirst) {
        const parent = path.slice(0, -1).reduce((node, key) => node[key], copy);
        parent[path.at(-1)!] = replacement;
      }
      return JSON.stringify(copy);
    });
}

/** `mutateJson` as UTF-8, mixed with mutations that break the syntax. */
export function mutateJsonBytes(value: object) {
  const encodeText = (text: string) => Uint8Array.from(Buffer.from(text));
  return fc.oneof(
    { weight: 3, arbitrary: mutateJson(value).map(encodeText) },
    mutateBytes(encodeText(JSON.stringify(value))),
  );
}

/** Copies of `files` in which one file is mutated. Packing them afresh gives valid checksums. */
export function mutateOneFile(
  files: Record<string, Uint8Array>,
  mutateFile = (content: Uint8Array, _name: string) => mutateBytes(content),
) {
  const variants = Object.entries(files).map(([name, content]) =>
    mutateFile(content, name).map(mutated => ({ ...files, [name]: mutated })),
  );
  return fc.oneof(...variants);
}
