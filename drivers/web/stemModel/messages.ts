import type { FloatAudio } from '../../../src/music/floatAudio';
import type { Stems } from '../../../src/music/processing/analysis';
import type { ErrorCode } from '../../../src/types/errors';

export interface ModelRequest {
  modelBytes: Uint8Array;
  audio: FloatAudio;
}

export type ModelReply =
  | { kind: 'progress'; progress: number }
  | { kind: 'done'; stems: Stems }
  | { kind: 'failed'; code: ErrorCode; message: string; detail?: string };
