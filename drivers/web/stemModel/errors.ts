import { AppError } from '../../../src/types/errors';

export function createDamagedModelError(cause: unknown): AppError {
  return new AppError(
    'unrecognisedFile',
    'This file is damaged, or is not an ONNX model. Choose an htdemucs_6s file that ends in .onnx.',
    String(cause),
  );
}

export function createWrongModelError(detail: string): AppError {
  return new AppError(
    'unrecognisedFile',
    'This is a different model. Padloft needs the six-stem htdemucs_6s model as an ONNX file.',
    detail,
  );
}

export function createModelRunError(cause: unknown): AppError {
  if (cause instanceof AppError) {
    return cause;
  }
  return new AppError(
    'audio',
    'Padloft could not run the model. Close other tabs to free memory and try again, or use the built-in estimate.',
    String(cause),
  );
}
