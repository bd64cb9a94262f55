import { allocateVector, computeDotProduct, computeLogSoftmax } from '../signal/vector';

/** A dense layer with one row of weights and one bias for each output. */
export interface Layer<Vector = Float32Array> {
  weights: Vector[];
  biases: Vector;
}

/** A perceptron with one hidden ReLU layer. `Network<number[]>` is its JSON form. */
export interface Network<Vector = Float32Array> {
  hidden: Layer<Vector>;
  output: Layer<Vector>;
}

/** Returns a network of the same shape with every vector converted. */
export function mapNetwork<Source, Target>(
  network: Network<Source>,
  convertVector: (vector: Source) => Target,
): Network<Target> {
  const mapLayer = ({ weights, biases }: Layer<Source>): Layer<Target> => ({
    weights: weights.map((row) => convertVector(row)),
    biases: convertVector(biases),
  });
  return { hidden: mapLayer(network.hidden), output: mapLayer(network.output) };
}

/** Writes the layer's outputs, raised to at least minimum, into output from offset on. */
function applyLayer(
  { weights, biases }: Layer,
  input: Float32Array,
  minimum: number,
  output: Float32Array,
  offset = 0,
): void {
  let index = 0;
  for (const row of weights) {
    output[offset + index] = Math.max(
      minimum,
      (biases[index] ?? 0) + computeDotProduct(row, input),
    );
    index++;
  }
}

interface Classification {
  /** The hidden layer's outputs for each input. */
  activations: Float32Array[];
  logProbabilities: Float32Array;
}

/** Runs network on each of inputs and takes one softmax over all outputs in sequence. */
export function classifyInputs(
  { hidden, output }: Network,
  inputs: readonly Float32Array[],
): Classification {
  const logits = allocateVector(inputs.length * output.biases.length);
  const activations = inputs.map((input, index) => {
    const hiddenOutputs = allocateVector(hidden.biases.length);
    applyLayer(hidden, input, 0, hiddenOutputs);
    applyLayer(output, hiddenOutputs, -Infinity, logits, index * output.biases.length);
    return hiddenOutputs;
  });
  return { activations, logProbabilities: computeLogSoftmax(logits) };
}

/** Returns the log-odds of the second of a binary classifier's two classes. */
export function computeLogOdds({ hidden, output }: Network, input: Float32Array): number {
  const hiddenOutputs = allocateVector(hidden.biases.length);
  const logits = allocateVector(2);
  applyLayer(hidden, input, 0, hiddenOutputs);
  applyLayer(output, hiddenOutputs, -Infinity, logits);
  return (logits[1] ?? 0) - (logits[0] ?? 0);
}
