import { AppError } from '../src/types/errors';

export function createInputOpenError(cause: unknown): AppError {
  return new AppError(
    'audio',
    'Padloft could not open that audio input. Check that it is plugged in and that no other app is using it.',
    String(cause),
  );
}

export function createInputLostError(detail?: string): AppError {
  return new AppError(
    'audio',
    'The audio input stopped. Check its cable, then try again.',
    detail,
  );
}

export function createEncodeError(cause: unknown): AppError {
  if (cause instanceof AppError) {
    return cause;
  }
  return new AppError(
    'audio',
    'Padloft could not make the M4A file. The WAV is safe, and can be shared instead.',
    String(cause),
  );
}

export function createDecodeError(cause: unknown): AppError {
  if (cause instanceof AppError) {
    return cause;
  }
  return new AppError(
    'unrecognisedFile',
    'This file is damaged, or is not a kind that Padloft reads: WAV, AIFF, MP3, M4A, FLAC, MP4 or MOV.',
    String(cause),
  );
}
