// Converts the TensorFlow.js graphs of @vladmandic/human to the ONNX files in models/.
import { writeFile } from 'node:fs/promises';
import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import { resolveServerPath } from '../../src/serverPaths';
import { GraphConverter } from './graphConversion';
import { readTensorFlowGraph } from './tensorFlowGraph';

interface ModelDefinition {
  name: string;
  /** The TensorFlow node of each ONNX output. */
  outputNodes: Record<string, string>;
}

const MODELS: ModelDefinition[] = [
  {
    name: 'blazeface',
    outputNodes: {
      fineLogits: 'Identity',
      coarseLogits: 'Identity_1',
      fineBoxes: 'Identity_2',
      coarseBoxes: 'Identity_3',
    },
  },
  {
    name: 'facemesh',
    outputNodes: { landmarks: 'Identity_2', probability: 'Identity_1' },
  },
  { name: 'iris', outputNodes: { landmarks: 'Identity' } },
];

await tf.setBackend('wasm');
for (const { name, outputNodes } of MODELS) {
  const converter = new GraphConverter(await readTensorFlowGraph(name));
  const outputs = Object.fromEntries(
    Object.entries(outputNodes).map(([output, node]) => [output, converter.convertValue(node)]),
  );
  const modelBytes = converter.builder.encodeModel(name, outputs);
  await writeFile(resolveServerPath(`models/${name}.onnx`), modelBytes);
  console.log(`models/${name}.onnx: ${modelBytes.length} bytes`);
}
