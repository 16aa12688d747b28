export type ErrorCode =
  | 'cancelled'
  // Reaching a unit
  | 'midiUnsupported'
  | 'midiDenied'
  | 'noDevice'
  | 'noAnswer'
  | 'disconnected'
  | 'otherUnit'
  // What a unit will not or must not do
  | 'needsRestart'
  | 'readOnly'
  | 'refused'
  | 'notEnoughMemory'
  | 'notVerified'
  | 'unsafeProject'
  // Content
  | 'damagedProject'
  | 'damagedSound'
  | 'unrecognisedBackup'
  | 'unrecognisedFile'
  | 'limit'
  | 'conflict'
  // This phone or computer
  | 'storage'
  | 'audio'
  | 'sync'
  | 'unexpected';

/** A failure whose message is written for the musician. `detail` is for the connection log. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly detail: string | undefined;

  constructor(code: ErrorCode, message: string, detail?: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.detail = detail;
  }
}

/** An error as plain data, which state and storage can hold. */
export interface Failure {
  code: ErrorCode;
  message: string;
}

export function toFailure(error: unknown): Failure {
  if (error instanceof AppError) {
    return { code: error.code, message: error.message };
  }
  console.error(error);
  return { code: 'unexpected', message: 'Something went wrong in Padloft.' };
}

export function hasCode(error: unknown, code: ErrorCode): error is AppError {
  return error instanceof AppError && error.code === code;
}
