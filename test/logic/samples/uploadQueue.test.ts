import type { AudioSource } from '../../../src/workflows/samples/openAudioFile';
import { UploadQueue } from '../../../src/workflows/samples/UploadQueue';

test('an oversized file that is removed while it is decoded has its source closed', () => {
  const queue = new UploadQueue();
  const [id] = queue.addItems(['long.mp3']);
  const source = { close: jest.fn() } as unknown as AudioSource;
  queue.removeItems(item => item.id === id);

  queue.setStatus(id, { state: 'tooLong', source, maxFrameCount: 1 });

  expect(source.close).toHaveBeenCalledTimes(1);
});
