import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import {
  MODEL_INPUT_SHAPE,
  MODEL_OUTPUT_SHAPE,
  type RunInference,
} from '../../audio/stems/separateWithModel';
import { createDamagedModelError, createWrongModelError } from './errors';

const INPUT_NAME = 'mix';
const OUTPUT_NAME = 'stems';

/** Fetched separately from the session, so that a network failure is not reported as a damaged model. */
async function fetchRuntime(): Promise<ArrayBuffer> {
  const response = await fetch(wasmUrl);
  if (!response.ok) {
    throw new Error(`GET ${wasmUrl} returned status ${response.status}.`);
  }
  return response.arrayBuffer();
}

/** A string in `shape` is a symbolic dimension, which matches any size. */
function matchesShape(
  shape: readonly (number | string)[],
  expectedShape: number[],
): boolean {
  return (
    shape.length === expectedShape.length &&
    shape.every(
      (size, axis) => typeof size === 'string' || size === expectedShape[axis],
    )
  );
}

function hasFloatTensor(
  values: readonly InferenceSession.ValueMetadata[],
  name: string,
  shape: number[],
): boolean {
  return values.some(
    value =>
      value.name === name &&
      value.isTensor &&
      value.type === 'float32' &&
      matchesShape(value.shape, shape),
  );
}

function validateSignature({
  inputMetadata,
  outputMetadata,
}: InferenceSession): void {
  const isValid =
    inputMetadata.length === 1 &&
    hasFloatTensor(inputMetadata, INPUT_NAME, MODEL_INPUT_SHAPE) &&
    hasFloatTensor(outputMetadata, OUTPUT_NAME, MODEL_OUTPUT_SHAPE);
  if (!isValid) {
    throw createWrongModelError(
      JSON.stringify({ inputMetadata, outputMetadata }),
    );
  }
}

export async function loadModel(modelBytes: Uint8Array): Promise<RunInference> {
  env.wasm.wasmBinary = await fetchRuntime();
  // Threads require a cross-origin isolated page.
  env.wasm.numThreads = 1;
  const session = await InferenceSession.create(modelBytes).catch(error => {
    throw createDamagedModelError(error);
  });
  validateSignature(session);

  return async mix => {
    const outputs = await session.run({
      [INPUT_NAME]: new Tensor('float32', mix, MODEL_INPUT_SHAPE),
    });
    const { dims, data } = outputs[OUTPUT_NAME];
    if (
      !(data instanceof Float32Array) ||
      !matchesShape(dims, MODEL_OUTPUT_SHAPE)
    ) {
      throw createWrongModelError(`${OUTPUT_NAME} has the shape [${dims}].`);
    }
    if (!data.every(Number.isFinite)) {
      throw createDamagedModelError(`${OUTPUT_NAME} has non-finite values.`);
    }
    return data;
  };
}
