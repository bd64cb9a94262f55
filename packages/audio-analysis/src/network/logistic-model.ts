import { computeDotProduct } from '../signal/vector';

export interface LogisticModel {
  weights: Float32Array;
  bias: number;
}

export function predictLogOdds({ weights, bias }: LogisticModel, input: Float32Array): number {
  return bias + computeDotProduct(weights, input);
}
