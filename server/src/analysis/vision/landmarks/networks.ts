import { InferenceSession, Tensor } from 'onnxruntime-node';
import { resolveServerPath } from '../../../serverPaths';
import { type Frame, getFrameSize, mapToPhoto, type Point } from '../geometry';

/** Takes square images of one size as planar RGB, and resolves to each image's named outputs. */
type Network<OutputName extends string> = (
  images: Float32Array[],
) => Promise<Record<OutputName, Float32Array>[]>;

export interface Networks {
  runDetector: Network<'fineLogits' | 'coarseLogits' | 'fineBoxes' | 'coarseBoxes'>;
  runMesh: Network<'landmarks' | 'probability'>;
  runIris: Network<'landmarks'>;
}

/** `z` is the depth in photo pixels; it grows away from the camera. */
export interface Landmark extends Point {
  z: number;
}

/** Returns a network's landmark in photo pixels. */
export type LandmarkDecoder = (index: number) => Landmark;

export const MESH_INPUT_SIZE = 192;
export const IRIS_INPUT_SIZE = 64;

function createBatch(images: Float32Array[]): Tensor {
  const imageLength = images[0]!.length;
  const size = Math.sqrt(imageLength / 3);
  const values = new Float32Array(images.length * imageLength);
  images.forEach((image, index) => values.set(image, index * imageLength));
  return new Tensor(values, [images.length, 3, size, size]);
}

function getBatchItem({ data, dims, size }: Tensor, index: number) {
  const itemLength = size / dims[0]!;
  return data.slice(index * itemLength, (index + 1) * itemLength);
}

async function loadNetwork<OutputName extends string>(
  modelName: string,
): Promise<Network<OutputName>> {
  const session = await InferenceSession.create(resolveServerPath(`models/${modelName}.onnx`), {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
  });
  return async (images) => {
    const outputs = Object.entries(await session.run({ image: createBatch(images) }));
    return images.map((_, index) => {
      const entries = outputs.map(([name, tensor]) => [name, getBatchItem(tensor, index)]);
      return Object.fromEntries(entries);
    });
  };
}

export async function loadNetworks(): Promise<Networks> {
  return {
    runDetector: await loadNetwork('blazeface'),
    runMesh: await loadNetwork('facemesh'),
    runIris: await loadNetwork('iris'),
  };
}

/** `values` holds (x, y, z) triples in the pixels of a network's input, which shows `region`. */
export function createLandmarkDecoder(
  values: Float32Array,
  region: Frame,
  inputSize: number,
): LandmarkDecoder {
  const depthScale = getFrameSize(region) / inputSize;
  return (index) => {
    const { x, y } = mapToPhoto(region, {
      x: values[index * 3]! / inputSize - 0.5,
      y: values[index * 3 + 1]! / inputSize - 0.5,
    });
    return { x, y, z: values[index * 3 + 2]! * depthScale };
  };
}
