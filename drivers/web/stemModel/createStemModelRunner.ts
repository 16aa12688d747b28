import type { Stems } from '../../../src/music/processing/analysis';
import type { StemModelRunner } from '../../../src/services/StemModelRunner';
import { AppError } from '../../../src/types/errors';
import type { ByteCount } from '../../../src/types/units';
import {
  createCancelledError,
  throwIfCancelled,
  type WorkOptions,
} from '../../../src/types/work';
import { createModelRunError, createWrongModelError } from './errors';
import type { ModelReply, ModelRequest } from './messages';

const MAX_MODEL_SIZE: ByteCount = 2 ** 30;

/** Each request has its own worker, because only termination interrupts inference and frees its memory. */
async function runInWorker(
  request: ModelRequest,
  { signal, onProgress }: WorkOptions,
): Promise<Stems> {
  throwIfCancelled(signal);
  const worker = new Worker(new URL('./modelWorker.ts', import.meta.url), {
    type: 'module',
  });
  try {
    return await new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(createCancelledError()));
      worker.onerror = event => reject(createModelRunError(event.message));
      worker.onmessageerror = event => reject(createModelRunError(event.type));
      worker.onmessage = ({ data: reply }: MessageEvent<ModelReply>) => {
        if (reply.kind === 'progress') {
          onProgress?.(reply.progress);
        } else if (reply.kind === 'done') {
          resolve(reply.stems);
        } else {
          reject(new AppError(reply.code, reply.message, reply.detail));
        }
      };
      worker.postMessage(request);
    });
  } finally {
    worker.terminate();
  }
}

export function createStemModelRunner(): StemModelRunner {
  return {
    async extractStems(model, audio, options = {}) {
      if (model.size > MAX_MODEL_SIZE) {
        throw createWrongModelError(
          `model.size ${model.size} exceeds ${MAX_MODEL_SIZE}.`,
        );
      }
      const modelBytes = await model.read(0, model.size);
      return runInWorker({ modelBytes, audio }, options);
    },
  };
}
