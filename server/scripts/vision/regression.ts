import { applySigmoid, getDotProduct, getMean, getSum } from '../../src/analysis/vision/statistics';

export interface Example {
  inputs: number[];
  target: number;
  weight: number;
}

export interface LinearModel {
  intercept: number;
  weights: number[];
}

const ITERATION_COUNT = 500;
const MOMENTUM = 0.9;

export function getDeviation(values: number[]): number {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
}

export function predictLinear({ intercept, weights }: LinearModel, inputs: number[]): number {
  return intercept + getDotProduct(weights, inputs);
}

/** Gradient descent on standardised inputs. The result applies to the raw inputs. */
function fitModel(
  examples: Example[],
  link: (value: number) => number,
  penalty: number,
): LinearModel {
  const columns = examples[0]!.inputs.map((_, index) =>
    examples.map(({ inputs }) => inputs[index]!),
  );
  const means = columns.map(getMean);
  const deviations = columns.map(getDeviation);
  // Each row ends with a 1 for the intercept, which has no penalty.
  const rows = examples.map(({ inputs }) => [
    ...inputs.map((value, index) => (value - means[index]!) / deviations[index]!),
    1,
  ]);
  const weightSum = getSum(examples.map(({ weight }) => weight));
  const stepSize = 1 / (columns.length + 1);
  let parameters = rows[0]!.map(() => 0);
  let velocity = parameters;

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const gradient = [...parameters.slice(0, -1).map((value) => penalty * value), 0];
    for (const [rowIndex, row] of rows.entries()) {
      const { target, weight } = examples[rowIndex]!;
      const error = ((link(getDotProduct(parameters, row)) - target) * weight) / weightSum;
      for (let index = 0; index < row.length; index += 1) gradient[index]! += error * row[index]!;
    }
    velocity = velocity.map((value, index) => MOMENTUM * value - stepSize * gradient[index]!);
    parameters = parameters.map((value, index) => value + velocity[index]!);
  }
  const weights = deviations.map((deviation, index) => parameters[index]! / deviation);
  return { intercept: parameters.at(-1)! - getDotProduct(weights, means), weights };
}

export function fitLeastSquares(examples: Example[]): LinearModel {
  return fitModel(examples, (value) => value, 0);
}

/** Targets are 0 or 1. Both classes get the same total weight. `penalty` is the L2 strength. */
export function fitLogistic(examples: Example[], penalty: number): LinearModel {
  const classWeights = [0, 1].map((target) =>
    getSum(examples.filter((example) => example.target === target).map(({ weight }) => weight)),
  );
  const balancedExamples = examples.map((example) => ({
    ...example,
    weight: example.weight / classWeights[example.target]!,
  }));
  return fitModel(balancedExamples, applySigmoid, penalty);
}
