import { InferenceSession, Tensor } from 'onnxruntime-node';
import { resolveServerPath } from '../../../serverPaths';
import { type Frame, mapToPhoto, type Point } from '../geometry';

/** Takes planar RGB and resolves to the named outputs. */
type Network<OutputName extends string> = (
  planes: Float32Array,
) => Promise<Record<OutputName, Float32Array>>;

export interface Networks {
  runDetector: Network<'fineLogits' | 'coarseLogits' | 'fineBoxes' | 'coarseBoxes'>;
  runMesh: Network<'landmarks' | 'probability'>;
  runIris: Network<'landmarks'>;
}

/** `z` is the depth in photo pixels; it grows away from the camera. */
export interface Landmark extends Point {
  z: number;
}

export const DETECTOR_INPUT_SIZE = 256;
export const MESH_INPUT_SIZE = 192;
export const IRIS_INPUT_SIZE = 64;

async function loadNetwork<OutputName extends string>(
  modelName: string,
  inputSize: number,
): Promise<Network<OutputName>> {
  const session = await InferenceSession.create(resolveServerPath(`models/${modelName}.onnx`), {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
  });
  return async (planes) => {
    const outputs = await session.run({ image: new Tensor(planes, [1, 3, inputSize, inputSize]) });
    const entries = Object.entries(outputs).map(([name, tensor]) => [name, tensor.data]);
    return Object.fromEntries(entries);
  };
}

export async function loadNetworks(): Promise<Networks> {
  return {
    runDetector: await loadNetwork('blazeface', DETECTOR_INPUT_SIZE),
    runMesh: await loadNetwork('facemesh', MESH_INPUT_SIZE),
    runIris: await loadNetwork('iris', IRIS_INPUT_SIZE),
  };
}

/** Converts (x, y, z) triples in the pixels of a network's input to photo pixels. */
export function decodeLandmarks(
  values: Float32Array,
  region: Frame,
  inputSize: number,
): Landmark[] {
  const depthScale = Math.hypot(region.xAxis.x, region.xAxis.y) / inputSize;
  return Array.from({ length: values.length / 3 }, (_, index) => {
    const { x, y } = mapToPhoto(region, {
      x: values[index * 3]! / inputSize - 0.5,
      y: values[index * 3 + 1]! / inputSize - 0.5,
    });
    return { x, y, z: values[index * 3 + 2]! * depthScale };
  });
}
