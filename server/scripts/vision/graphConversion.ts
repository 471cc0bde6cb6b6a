import * as tf from '@tensorflow/tfjs-core';
import { OnnxGraphBuilder } from './onnxGraphBuilder';
import type { TensorFlowGraph, TensorFlowNode } from './tensorFlowGraph';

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
    const convertedName = this.convertedNames.get(name) ?? this.convertNode(this.getNode(name));
    this.convertedNames.set(name, convertedName);
    return convertedName;
  }

  private getNode(name: string): TensorFlowNode {
    const node = this.graph.nodes.get(name);
    if (!node) throw new Error(`The graph has no node named ${name}`);
    return node;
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
    const filter = this.addWeight(tf.reshape(factors, [-1, 1, 1, 1]));
    return this.builder.addNode('Conv', [input, filter], { group: factors.size });
  }

  /**
   * PReLU(x) = x + (1 - slope) * ReLU(-x). ONNX Runtime fuses this form into two convolutions in
   * its blocked memory layout, whereas its PRelu operator needs a reorder before and after.
   */
  private addPrelu(input: string, slopes: tf.Tensor): string {
    const negated = this.addChannelScale(input, tf.fill([slopes.size], -1));
    const negativePart = this.builder.addNode('Relu', [negated]);
    return this.builder.addNode('Add', [
      this.addChannelScale(negativePart, tf.sub(1, slopes)),
      input,
    ]);
  }

  /** Follows the first input of each node back to the convolution that sets the channel count. */
  private getChannelCount(name: string): number {
    const node = this.getNode(name);
    if (node.op === '_FusedConv2D') return this.getWeight(node, 2).size;
    if (node.op === 'Pad') return this.getPaddedChannelCount(node);
    return this.getChannelCount(node.input?.[0] ?? '');
  }

  /** MediaPipe's Pad nodes only append channels. */
  private getPaddedChannelCount(node: TensorFlowNode): number {
    const appendedCount = this.getWeight(node, 1).dataSync().at(-1)!;
    const inputCount = this.getChannelCount(node.input?.[0] ?? '');
    // Padding from 24 to 48 channels starts from the aligned 32.
    const isAligned = appendedCount === UNALIGNED_CHANNEL_COUNT;
    return inputCount + appendedCount - (isAligned ? ADDED_CHANNEL_COUNT : 0);
  }

  /** An identity convolution, because the Pad operator would leave the blocked memory layout. */
  private addChannelPadding(node: TensorFlowNode, input: string): string {
    const inputCount = this.getChannelCount(node.input?.[0] ?? '');
    const identity = tf.eye(this.getPaddedChannelCount(node), inputCount);
    const filter = this.addWeight(tf.reshape(identity, [-1, inputCount, 1, 1]));
    return this.builder.addNode('Conv', [input, filter]);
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
      case 'Pad':
        return this.addChannelPadding(node, input);
      // Only outputs are reshaped, and they are read as one flat array per image.
      case 'Reshape': {
        const channelsLast = builder.addNode('Transpose', [input], { perm: [0, 2, 3, 1] });
        return builder.addNode('Flatten', [channelsLast]);
      }
      default:
        throw new Error(`Unsupported operator ${node.op} in ${node.name}`);
    }
  }
}
