import { openWriter } from '../../../drivers/web/filesHandles';

/** Like the worker's stream, this one closes without an error even after a failed write. */
async function openTestWriter(failingPosition?: number) {
  const directory = {
    getFileHandle: async () => ({}),
    removeEntry: async () => {},
  } as unknown as FileSystemDirectoryHandle;
  const onComplete = jest.fn();
  const writer = await openWriter(directory, 'stem.wav', {
    onComplete,
    openStream: async () => ({
      async write(position) {
        if (position === failingPosition) {
          throw new DOMException('Disk full', 'QuotaExceededError');
        }
      },
      close: async () => {},
      abort: async () => {},
    }),
  });
  return { writer, onComplete };
}

test('a close queued behind a failed write rejects with its error', async () => {
  const { writer, onComplete } = await openTestWriter(4);

  const writes = Promise.allSettled(
    [0, 1, 2].map(() => writer.append(new Uint8Array(4))),
  );

  await expect(writer.close()).rejects.toThrow('no room left');
  await writes;
  expect(onComplete).not.toHaveBeenCalled();
});

test('an aborted file cannot be closed', async () => {
  const { writer, onComplete } = await openTestWriter();
  await writer.append(new Uint8Array(4));

  await writer.abort();

  await expect(writer.close()).rejects.toThrow('could not save');
  expect(onComplete).not.toHaveBeenCalled();
});
