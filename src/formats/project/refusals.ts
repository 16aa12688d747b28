import { AppError } from '../../types/errors';

/** `problem` is a sentence without its full stop. */
export function damaged(problem: string, detail?: string): AppError {
  return new AppError(
    'damagedProject',
    `This project is damaged. ${problem}.`,
    detail,
  );
}

/** `problem` is a sentence without its full stop. */
export function unsafe(problem: string): AppError {
  return new AppError(
    'unsafeProject',
    `${problem}. That is not safe for the sampler, so nothing was written.`,
  );
}
