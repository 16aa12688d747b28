import type { ErrorCode, Failure } from '../types/errors';

const FAILURE_TITLES: Partial<Record<ErrorCode, string>> = {
  midiUnsupported: 'MIDI is not available',
  midiDenied: 'Permission needed',
  noAnswer: 'No answer',
  otherUnit: 'A different sampler',
};

export function describeConnectionFailure({ code, message }: Failure): {
  title?: string;
  message: string;
} {
  if (code === 'noDevice') {
    return {
      title: 'No sampler found',
      message:
        'Padloft keeps looking, and connects as soon as one is plugged in and switched on.',
    };
  }
  return { title: FAILURE_TITLES[code], message };
}

/** For a view without a title of its own. Only the `noDevice` message depends on its title. */
export function formatConnectionFailure(failure: Failure): string {
  const { title, message } = describeConnectionFailure(failure);
  return failure.code === 'noDevice' ? `${title}. ${message}` : message;
}
