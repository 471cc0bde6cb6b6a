import onnxProto from 'onnx-proto';

const { onnx } = onnxProto;
const { AttributeType } = onnx.AttributeProto;
const { DataType } = onnx.TensorProto;
const OPSET_VERSION = 13;
const IR_VERSION = 7;
const INPUT_DIMENSIONS = [
  { dimParam: 'imageCount' },
  { dimValue: 3 },
  { dimParam: 'size' },
  { dimParam: 'size' },
];

export type Attributes = Record<string, number | number[] | string>;

function encodeAttribute([name, value]: [string, Attributes[string]]) {
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  return { name, type: AttributeType.INT, i: value };
}

/** Collects the nodes and constants of one ONNX graph. Methods return the new value's name. */
export class OnnxGraphBuilder {
  private readonly nodes: onnxProto.onnx.INodeProto[] = [];
  private readonly constants: onnxProto.onnx.ITensorProto[] = [];

  addConstant(dims: number[], values: Float32Array): string {
    const name = `constant_${this.constants.length}`;
    const rawData = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    this.constants.push({ name, dims, dataType: DataType.FLOAT, rawData });
    return name;
  }

  addNode(opType: string, input: string[], attributes: Attributes = {}): string {
    const name = `${opType}_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(encodeAttribute);
    this.nodes.push({ name, opType, input, output: [name], attribute });
    return name;
  }

  /** The input is named `image`. `outputs` maps each public output name to a value name. */
  encodeModel(name: string, outputs: Record<string, string>): Uint8Array {
    const tensorType = { elemType: DataType.FLOAT };
    const outputNodes = Object.entries(outputs).map(([outputName, valueName]) => ({
      opType: 'Identity',
      input: [valueName],
      output: [outputName],
    }));
    return onnx.ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      graph: {
        name,
        node: [...this.nodes, ...outputNodes],
        initializer: this.constants,
        input: [
          {
            name: 'image',
            type: { tensorType: { ...tensorType, shape: { dim: INPUT_DIMENSIONS } } },
          },
        ],
        output: Object.keys(outputs).map((output) => ({ name: output, type: { tensorType } })),
      },
    }).finish();
  }
}
