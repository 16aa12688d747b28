import { separateWithModel } from '../../audio/stems/separateWithModel';
import { createModelRunError } from './errors';
import { loadModel } from './loadModel';
import type { ModelReply, ModelRequest } from './messages';

function postReply(reply: ModelReply): void {
  globalThis.postMessage(reply);
}

globalThis.onmessage = async ({ data }: MessageEvent<ModelRequest>) => {
  try {
    const runInference = await loadModel(data.modelBytes);
    const stems = await separateWithModel(data.audio, runInference, progress =>
      postReply({ kind: 'progress', progress }),
    );
    postReply({ kind: 'done', stems });
  } catch (error) {
    const { code, message, detail } = createModelRunError(error);
    postReply({ kind: 'failed', code, message, detail });
  }
};
