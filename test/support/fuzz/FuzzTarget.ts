import type fc from 'fast-check';
import { AppError } from '../../../src/types/errors';

export interface FuzzTarget<Input = any, Result = any> {
  name: string;
  createInputs(): fc.Arbitrary<Input> | Promise<fc.Arbitrary<Input>>;
  /** Refuses `input` by returning null or throwing an `AppError`. */
  parse(input: Input): Result | null | Promise<Result | null>;
  /** Uses an accepted result as the app does, and throws if it is invalid. */
  checkResult(result: Result): unknown;
  /** Its inputs cost milliseconds each, so `npm test` runs fewer. */
  isSlow?: boolean;
}

/** Resolves with null if `work` throws an `AppError`. Any other error escapes. */
export async function catchRefusal<Result>(
  work: () => Result | Promise<Result>,
) {
  try {
    return await work();
  } catch (error) {
    if (error instanceof AppError) {
      return null;
    }
    throw error;
  }
}
