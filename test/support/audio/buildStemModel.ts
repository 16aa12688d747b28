import { onnx } from 'onnx-proto';

const WINDOW_LENGTH = 343980;
const { FLOAT } = onnx.TensorProto.DataType;

/** In the model's output order. */
export const MODEL_GAINS = {
  drums: 0.4,
  bass: 0.25,
  other: 0.03,
  vocals: 0.17,
  guitar: 0.1,
  piano: 0.05,
};

function describeTensor(name: string, shape: number[]) {
  const dim = shape.map(dimValue => ({ dimValue }));
  return { name, type: { tensorType: { elemType: FLOAT, shape: { dim } } } };
}

/** An ONNX file with the signature of `htdemucs_6s`, in which each stem is the mix times one of `gains`. */
export function buildStemModel({
  gains = Object.values(MODEL_GAINS),
  inputName = 'mix',
} = {}) {
  const graph = {
    name: 'stemGains',
    node: [{ opType: 'Mul', input: [inputName, 'gains'], output: ['stems'] }],
    initializer: [
      {
        name: 'gains',
        dataType: FLOAT,
        dims: [1, gains.length, 1, 1],
        floatData: gains,
      },
    ],
    input: [describeTensor(inputName, [1, 2, WINDOW_LENGTH])],
    output: [describeTensor('stems', [1, gains.length, 2, WINDOW_LENGTH])],
  };
  const model = { irVersion: 8, opsetImport: [{ version: 17 }], graph };
  return Buffer.from(onnx.ModelProto.encode(model).finish());
}
