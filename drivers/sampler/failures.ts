import type { RestartCause } from '../../src/services/DeviceLink';
import { AppError } from '../../src/types/errors';

const RESTART_MESSAGES: Record<RestartCause, string> = {
  cutTransfer:
    'A transfer was cut short. Switch the sampler off and on before anything more is written to it.',
  firmwareFault:
    'The sampler has reported a fault. Switch it off and on before you go on.',
};

export function createNoAnswerError(detail?: string): AppError {
  return new AppError(
    'noAnswer',
    'The sampler is not answering. Check that it is switched on and that no other app is using it.',
    detail,
  );
}

export function createDisconnectedError(): AppError {
  return new AppError(
    'disconnected',
    'The sampler was disconnected. Connect it and try again.',
  );
}

export function createRestartError(
  cause: RestartCause,
  detail?: string,
): AppError {
  return new AppError('needsRestart', RESTART_MESSAGES[cause], detail);
}

export function createRefusedError(detail: string): AppError {
  return new AppError('refused', 'The sampler refused to do that.', detail);
}

export function createProtocolError(detail: string): AppError {
  return new AppError(
    'unexpected',
    'The sampler gave an answer that Padloft does not understand.',
    detail,
  );
}

export function createReadOnlyError(): AppError {
  return new AppError(
    'readOnly',
    'Padloft does not know this model, so it only reads from it. Nothing was changed.',
  );
}
