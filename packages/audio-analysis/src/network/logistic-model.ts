import { computeDotProduct, computeSigmoid } from '../signal/vector';

export interface LogisticModel {
  weights: Float32Array;
  bias: number;
}

export function predictProbability({ weights, bias }: LogisticModel, input: Float32Array): number {
  return computeSigmoid(bias + computeDotProduct(weights, input));
}
