import { createComplexArray, type ComplexArray } from './ComplexArray';

/** Holds the longest analysis window at 768 kHz, the highest sample rate that a file may have. */
export const WORKSPACE_LENGTH = 2 ** 17;

const WORKSPACE = createComplexArray(WORKSPACE_LENGTH);

/**
 * The arrays in which every transform runs. A kernel keeps them in a module constant, so that V8
 * compiles their address and length into its loops, which is a fifth faster than a parameter.
 */
export function getWorkspace(): ComplexArray {
  return WORKSPACE;
}
