import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModel } from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import { expect, test } from 'vitest';
import { loadNetworks } from '../../src/analysis/vision/landmarks/networks';
import { MODELS } from './modelDefinitions';
import { readModelFiles } from './tensorFlowGraph';

const MAX_OUTPUT_DIFFERENCE = 0.01;
const RANDOM_SEED = 1;

await tf.setBackend('wasm');
const networks = await loadNetworks();

test.each(MODELS)(
  'the ONNX file of $name gives the outputs of its TensorFlow graph',
  async ({ name, networkName, inputSize, outputNodes }) => {
    const image = tf.randomUniform([1, inputSize, inputSize, 3], 0, 1, 'float32', RANDOM_SEED);
    const planes = Float32Array.from(tf.transpose(image, [0, 3, 1, 2]).dataSync());
    const graph = await loadGraphModel(tf.io.fromMemory(await readModelFiles(name)));

    const [outputs] = await networks[networkName]([planes]);

    const differences = Object.entries<Float32Array>(outputs!).flatMap(([outputName, values]) => {
      const expected = (graph.execute(image, outputNodes[outputName]) as tf.Tensor).dataSync();
      return Array.from(expected, (value, index) => Math.abs(value - values[index]!));
    });
    expect(Math.max(...differences)).toBeLessThan(MAX_OUTPUT_DIFFERENCE);
  },
);
