import type { ByteCount } from '../../../src/types/units';
import { throwIfCancelled, type WorkOptions } from '../../../src/types/work';
import type { Connection } from '../Connection';
import { createProtocolError } from '../failures';
import type { StreamOptions } from '../Guard';
import type { Request } from '../wire/frames';
import { parseOpenedSize, parsePage } from '../wire/replies';
import { readPage } from '../wire/requests';

/** The body of a page with 433 bytes of a file, which is the most that a unit is known to take. */
const LONGEST_PAGE_BODY: ByteCount = 437;
/** Page numbers have 16 bits, and a page that is read holds at least 320 bytes. */
const LONGEST_FILE: ByteCount = 0x10000 * 320;
const PROGRESS_STEP = 0.01;
const NOTHING = new Uint8Array(0);

type TransferOptions = WorkOptions & StreamOptions;

interface Upload {
  open: Request;
  page(number: number, content: Uint8Array): Request;
  bytes: Uint8Array;
}

/** Pages come hundreds a second, far more often than a progress bar is worth drawing. */
function progressReporter(
  { context }: Connection,
  { onProgress }: WorkOptions,
): (done: number) => void {
  let reported = 0;
  return done => {
    if (onProgress && (done === 1 || done - reported >= PROGRESS_STEP)) {
      reported = done;
      context.log.runLoggingErrors(() => onProgress(done));
    }
  };
}

/** Reads exactly the size that the unit gave. A cancelled read still goes to its end. */
export async function download(
  link: Connection,
  open: Request,
  options: TransferOptions,
): Promise<Uint8Array> {
  const report = progressReporter(link, options);
  const file = await link.guard.stream(open, options, async opened => {
    const size = parseOpenedSize(opened);
    if (size > LONGEST_FILE) {
      throw createProtocolError(`A file of ${size} bytes`);
    }
    const bytes = new Uint8Array(size);
    for (let page = 0, filled = 0; filled < size; page++) {
      const reply = await link.channel.request(readPage(page));
      const content = parsePage(reply, page).subarray(0, size - filled);
      if (content.length === 0) {
        throw createProtocolError(
          `The file ended at ${filled} of ${size} bytes`,
        );
      }
      bytes.set(content, filled);
      filled += content.length;
      report(filled / size);
    }
    return bytes;
  });
  throwIfCancelled(options.signal);
  return file;
}

export async function upload(
  link: Connection,
  { open, page, bytes }: Upload,
  options: TransferOptions,
): Promise<void> {
  const { channel, guard } = link;
  const report = progressReporter(link, options);
  const header = page(0, NOTHING).body.length;
  const pageSize = Math.min(channel.longestBody, LONGEST_PAGE_BODY) - header;
  // The last page is empty, and has the unit store the file.
  const pageCount = Math.ceil(bytes.length / pageSize) + 1;
  await guard.stream(open, options, async () => {
    for (let number = 0; number < pageCount; number++) {
      const start = number * pageSize;
      const content = bytes.subarray(start, start + pageSize);
      await channel.request(page(number, content));
      report((number + 1) / pageCount);
    }
  });
}
