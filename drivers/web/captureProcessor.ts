// Runs in the AudioWorkletGlobalScope, which TypeScript's DOM library does not declare.
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(
  name: string,
  processor: typeof AudioWorkletProcessor,
): void;

/** A multiple of the 128-frame render quantum. */
const BLOCK_FRAME_COUNT = 2048;

/** Batches the stereo input into blocks and posts them to the page. */
class CaptureProcessor extends AudioWorkletProcessor {
  private readonly left = new Float32Array(BLOCK_FRAME_COUNT);
  private readonly right = new Float32Array(BLOCK_FRAME_COUNT);
  private frameCount = 0;

  process([channels]: Float32Array[][]): boolean {
    // A disconnected input has no channels.
    if (channels.length === 0) {
      return true;
    }
    const [left, right] = channels;
    this.left.set(left, this.frameCount);
    this.right.set(right, this.frameCount);
    this.frameCount += left.length;
    if (this.frameCount === BLOCK_FRAME_COUNT) {
      this.port.postMessage({ left: this.left, right: this.right });
      this.frameCount = 0;
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);

export {};
