// Converts the TensorFlow.js graphs of @vladmandic/human to the ONNX files in models/.
import { writeFile } from 'node:fs/promises';
import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import { resolveServerPath } from '../../src/serverPaths';
import { GraphConverter } from './graphConversion';
import { MODELS } from './modelDefinitions';
import { readTensorFlowGraph } from './tensorFlowGraph';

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
