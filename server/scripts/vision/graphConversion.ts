import * as tf from '@tensorflow/tfjs-core';
import { OnnxGraphBuilder } from './onnxGraphBuilder';
import type { TensorFlowGraph, TensorFlowNode } from './tensorFlowGraph';

/** The TensorFlow axis (NHWC) of each ONNX axis (NCHW). */
const NCHW_AXES = [0, 3, 1, 2];

/**
 * ONNX Runtime's fast layout needs a multiple of 16 channels. BlazeFace's 24 are extended with
 * zeros, which changes no output.
 */
const UNALIGNED_CHANNEL_COUNT = 24;
const ADDED_CHANNEL_COUNT = 8;

function alignChannels(weight: tf.Tensor): tf.Tensor {
  return tf.pad(
    weight,
    weight.shape.map((size) => [0, size === UNALIGNED_CHANNEL_COUNT ? ADDED_CHANNEL_COUNT : 0]),
  );
}

function decodeText(base64Text = ''): string {
  return Buffer.from(base64Text, 'base64').toString();
}

function getSpatialAttribute(node: TensorFlowNode, name: string): number[] {
  return (node.attr?.[name]?.list?.i ?? []).slice(1, 3).map(Number);
}

function getWindowAttributes(node: TensorFlowNode) {
  return {
    strides: getSpatialAttribute(node, 'strides'),
    auto_pad: decodeText(node.attr?.padding?.s) === 'SAME' ? 'SAME_UPPER' : 'VALID',
  };
}

/** Converts the nodes that the requested outputs depend on. Covers only MediaPipe's operators. */
export class GraphConverter {
  readonly builder = new OnnxGraphBuilder();
  private readonly convertedNames = new Map<string, string>();

  constructor(private readonly graph: TensorFlowGraph) {}

  convertValue(name: string): string {
    const node = this.graph.nodes.get(name);
    if (!node) throw new Error(`The graph has no node named ${name}`);
    const convertedName = this.convertedNames.get(name) ?? this.convertNode(node);
    this.convertedNames.set(name, convertedName);
    return convertedName;
  }

  private getWeight(node: TensorFlowNode, inputIndex: number): tf.Tensor {
    const weight = this.graph.weights[node.input?.[inputIndex] ?? ''];
    if (!weight) throw new Error(`Input ${inputIndex} of ${node.name} is not a constant`);
    return weight.dtype === 'float32' ? alignChannels(weight) : weight;
  }

  private addWeight(weight: tf.Tensor): string {
    return this.builder.addConstant(weight.shape, Float32Array.from(weight.dataSync()));
  }

  private addChannelScale(input: string, factors: tf.Tensor): string {
    return this.builder.addNode('Mul', [input, this.addWeight(tf.reshape(factors, [1, -1, 1, 1]))]);
  }

  /**
   * PReLU(x) = slope * x + (1 - slope) * ReLU(x). ONNX Runtime keeps this form in its blocked
   * memory layout, whereas its PRelu operator needs a reorder before and after.
   */
  private addPrelu(input: string, slopes: tf.Tensor): string {
    return this.builder.addNode('Add', [
      this.addChannelScale(input, slopes),
      this.addChannelScale(this.builder.addNode('Relu', [input]), tf.sub(1, slopes)),
    ]);
  }

  private addFusedConvolution(node: TensorFlowNode, input: string): string {
    const filter = this.addWeight(tf.transpose(this.getWeight(node, 1), [3, 2, 0, 1]));
    const inputs = [input, filter, this.addWeight(this.getWeight(node, 2))];
    const output = this.builder.addNode('Conv', inputs, getWindowAttributes(node));
    const activation = decodeText(node.attr?.fused_ops?.list?.s?.[1]);
    if (activation === 'Prelu') return this.addPrelu(output, this.getWeight(node, 3));
    return activation === 'Relu' ? this.builder.addNode('Relu', [output]) : output;
  }

  private convertNode(node: TensorFlowNode): string {
    if (node.op === 'Placeholder') return 'image';
    const { builder } = this;
    const [firstName = '', secondName = ''] = node.input ?? [];
    const input = this.convertValue(firstName);

    switch (node.op) {
      case 'Identity':
        return input;
      case 'Relu':
      case 'Sigmoid':
        return builder.addNode(node.op, [input]);
      case 'Prelu':
        return this.addPrelu(input, this.getWeight(node, 1));
      case 'AddV2':
        return builder.addNode('Add', [input, this.convertValue(secondName)]);
      case 'ConcatV2':
        return builder.addNode('Concat', [input, this.convertValue(secondName)], { axis: 1 });
      case '_FusedConv2D':
        return this.addFusedConvolution(node, input);
      case 'DepthwiseConv2dNative': {
        const filter = tf.transpose(this.getWeight(node, 1), [2, 3, 0, 1]);
        const attributes = { ...getWindowAttributes(node), group: filter.shape[0]! };
        return builder.addNode('Conv', [input, this.addWeight(filter)], attributes);
      }
      case 'MaxPool':
        return builder.addNode('MaxPool', [input], {
          ...getWindowAttributes(node),
          kernel_shape: getSpatialAttribute(node, 'ksize'),
        });
      case 'Pad': {
        const paddings = this.getWeight(node, 1).dataSync();
        const pads = [0, 1].flatMap((end) => NCHW_AXES.map((axis) => paddings[axis * 2 + end]!));
        // Padding from 24 to 48 channels now starts from 32.
        const alignedPads = pads.map((count) =>
          count === UNALIGNED_CHANNEL_COUNT ? count - ADDED_CHANNEL_COUNT : count,
        );
        return builder.addNode('Pad', [input, builder.addIntegers(alignedPads)]);
      }
      case 'Reshape': {
        const channelsLast = builder.addNode('Transpose', [input], { perm: [0, 2, 3, 1] });
        const shape = builder.addIntegers([...this.getWeight(node, 1).dataSync()]);
        return builder.addNode('Reshape', [channelsLast, shape]);
      }
      default:
        throw new Error(`Unsupported operator ${node.op} in ${node.name}`);
    }
  }
}
