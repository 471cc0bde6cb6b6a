import type { Networks } from '../../src/analysis/vision/landmarks/networks';

interface ModelDefinition {
  name: string;
  networkName: keyof Networks;
  /** The input size that the TensorFlow graph has. */
  inputSize: number;
  /** The TensorFlow node of each ONNX output. */
  outputNodes: Record<string, string>;
}

export const MODELS: ModelDefinition[] = [
  {
    name: 'blazeface',
    networkName: 'runDetector',
    inputSize: 256,
    outputNodes: {
      fineLogits: 'Identity',
      coarseLogits: 'Identity_1',
      fineBoxes: 'Identity_2',
      coarseBoxes: 'Identity_3',
    },
  },
  {
    name: 'facemesh',
    networkName: 'runMesh',
    inputSize: 192,
    outputNodes: { landmarks: 'Identity_2', probability: 'Identity_1' },
  },
  { name: 'iris', networkName: 'runIris', inputSize: 64, outputNodes: { landmarks: 'Identity' } },
];
