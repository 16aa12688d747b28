import type { FloatAudio } from '../music/floatAudio';
import type { Stems } from '../music/processing/analysis';
import type { WorkOptions } from '../types/work';
import type { ReadableFile } from './FileStore';

export interface StemModelRunner {
  /**
   * Separates `audio` with `model`, an `htdemucs_6s` ONNX file that the user chose. A damaged or
   * different model fails with the code `unrecognisedFile`. The model is released after each call.
   */
  extractStems(
    model: ReadableFile,
    audio: FloatAudio,
    options?: WorkOptions,
  ): Promise<Stems>;
}
