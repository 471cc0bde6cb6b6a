// Converts the TensorFlow.js graphs of @vladmandic/human to the ONNX files in models/.
import { writeFile } from 'node:fs/promises';
import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import { resolveServerPath } from '../../src/serverPaths';
import { GraphConverter } from './graphConversion';
import type { InputShape } from './onnxGraphBuilder';
import { readTensorFlowGraph } from './tensorFlowGraph';

interface ModelDefinition {
  name: string;
  inputShape: InputShape;
  /** The TensorFlow node of each ONNX output. */
  outputNodes: Record<string, string>;
}

const MODELS: ModelDefinition[] = [
  {
    name: 'blazeface',
    inputShape: [1, 3, 256, 256],
    outputNodes: {
      fineLogits: 'Identity',
      coarseLogits: 'Identity_1',
      fineBoxes: 'Identity_2',
      coarseBoxes: 'Identity_3',
    },
  },
  {
    name: 'facemesh',
    inputShape: [1, 3, 192, 192],
    outputNodes: { landmarks: 'Identity_2', probability: 'Identity_1' },
  },
  { name: 'iris', inputShape: ['batch', 3, 64, 64], outputNodes: { landmarks: 'Identity' } },
];

await tf.setBackend('wasm');
for (const { name, inputShape, outputNodes } of MODELS) {
  const converter = new GraphConverter(await readTensorFlowGraph(name));
  const outputs = Object.fromEntries(
    Object.entries(outputNodes).map(([output, node]) => [output, converter.convertValue(node)]),
  );
  const modelBytes = converter.builder.encodeModel(name, inputShape, outputs);
  await writeFile(resolveServerPath(`models/${name}.onnx`), modelBytes);
  console.log(`models/${name}.onnx: ${modelBytes.length} bytes`);
}
