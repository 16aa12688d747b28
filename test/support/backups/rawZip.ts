import { crc32, deflateRawSync } from 'node:zlib';

export interface RawEntry {
  name: string;
  content: Uint8Array | string;
  /** Replaces the compressed form of `content`. */
  compressed?: Uint8Array;
  /** The remaining fields override the values in the headers. */
  method?: number;
  flags?: number;
  size?: number;
  crc?: number;
  extra?: Uint8Array;
}

const u16 = (value: number) => Buffer.from(Uint16Array.of(value).buffer);
const u32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const u64 = (value: number) =>
  Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const join = (...parts: Uint8Array[]) => Buffer.concat(parts);
const zeros = (length: number) => Buffer.alloc(length);

/** An archive made with none of the app's code. */
export function buildRawZip(
  entries: RawEntry[],
  { zip64 = false, comment = zeros(0) } = {},
) {
  const encodeSize = (value: number) => u32(zip64 ? 0xffffffff : value);
  const bodies: Buffer[] = [];
  const headers: Buffer[] = [];
  let offset = 0;
  for (const { method = 8, flags = 0, ...entry } of entries) {
    const [name, content] = [
      Buffer.from(entry.name),
      Buffer.from(entry.content),
    ];
    const { size = content.length, crc = crc32(content) } = entry;
    const { compressed = method === 8 ? deflateRawSync(content) : content } =
      entry;
    const extra = zip64
      ? join(u16(1), u16(24), u64(size), u64(compressed.length), u64(offset))
      : (entry.extra ?? zeros(0));
    const shared = join(
      join(u16(45), u16(flags), u16(method), u32(0), u32(crc)),
      join(encodeSize(compressed.length), encodeSize(size)),
      join(u16(name.length), u16(extra.length)),
    );
    const body = join(u32(0x04034b50), shared, name, extra, compressed);
    const location = join(zeros(10), encodeSize(offset));
    headers.push(join(u32(0x02014b50), u16(45), shared, location, name, extra));
    bodies.push(body);
    offset += body.length;
  }
  const directory = Buffer.concat(headers);
  const { length } = entries;
  const zip64End = join(
    join(u32(0x06064b50), u64(44), u16(45), u16(45), zeros(8)),
    join(u64(length), u64(length), u64(directory.length), u64(offset)),
    join(u32(0x07064b50), u32(0), u64(offset + directory.length), u32(1)),
  );
  const count = u16(zip64 ? 0xffff : length);
  const end = join(
    join(zip64 ? zip64End : zeros(0), u32(0x06054b50), u32(0), count, count),
    join(
      encodeSize(directory.length),
      encodeSize(offset),
      u16(comment.length),
      comment,
    ),
  );
  return new Uint8Array(join(Buffer.concat(bodies), directory, end));
}
