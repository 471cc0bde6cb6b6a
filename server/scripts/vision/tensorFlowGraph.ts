import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import * as tf from '@tensorflow/tfjs-core';

export interface TensorFlowNode {
  name: string;
  op: string;
  input?: string[];
  attr?: Record<string, { s?: string; list?: { i?: string[]; s?: string[] } }>;
}

export interface TensorFlowGraph {
  nodes: Map<string, TensorFlowNode>;
  weights: tf.NamedTensorMap;
}

/** The package's `exports` hides its models and builds, so paths start from its entry point. */
export function resolveHumanPath(relativePath: string): string {
  const entryPath = createRequire(import.meta.url).resolve('@vladmandic/human');
  return path.join(entryPath, '../..', relativePath);
}

export async function readModelFiles(modelName: string) {
  const model = JSON.parse(await readFile(resolveHumanPath(`models/${modelName}.json`), 'utf8'));
  const weightBytes = new Uint8Array(await readFile(resolveHumanPath(`models/${modelName}.bin`)));
  return {
    modelTopology: model.modelTopology,
    weightSpecs: model.weightsManifest[0].weights,
    weightData: weightBytes.buffer,
  };
}

export async function readTensorFlowGraph(modelName: string): Promise<TensorFlowGraph> {
  const { modelTopology, weightSpecs, weightData } = await readModelFiles(modelName);
  const nodes: TensorFlowNode[] = modelTopology.node;
  return {
    nodes: new Map(nodes.map((node) => [node.name, node])),
    weights: tf.io.decodeWeights(weightData, weightSpecs),
  };
}
