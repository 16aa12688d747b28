export interface ComplexArray {
  real: Float64Array;
  imaginary: Float64Array;
}

export function createComplexArray(length: number): ComplexArray {
  return {
    real: new Float64Array(length),
    imaginary: new Float64Array(length),
  };
}
