import onnxProto from "onnx-proto";

const { onnx } = onnxProto;
const { FLOAT, FLOAT16 } = onnx.TensorProto.DataType;
const { INT, INTS } = onnx.AttributeProto.AttributeType;

/** A float16 tensor inside a file, which the graph references as ONNX external data. */
export interface TensorLocation {
  fileName: string;
  shape: number[];
  byteOffset: number;
  byteLength: number;
}

export const INPUT_NAME = "image";

/** The graph's outputs. All have the shape [1, channels, height / 32, width / 32], rounded up. */
export const OUTPUT_NAMES = {
  block21: "block21_conv1_relu6",
  block25: "block25_conv0_relu6",
  head: "conv0_relu6",
  classScores: "dense0",
} as const;

const BLOCK_COUNT = 30;
const DOWNSAMPLING_BLOCKS = new Set([1, 5, 9, 21]);
const BLOCKS_WITHOUT_RESIDUAL = new Set([0, 1, 5, 9, 15, 21, 29]);

/** Appends ONNX nodes. Each method returns the name of the value that it adds. */
class GraphBuilder {
  readonly nodes: onnxProto.onnx.INodeProto[] = [];
  readonly initializers: onnxProto.onnx.ITensorProto[] = [
    { name: "zero", dataType: FLOAT, floatData: [0] },
    { name: "six", dataType: FLOAT, floatData: [6] },
    { name: "spatial_axes", dataType: onnx.TensorProto.DataType.INT64, dims: [2], int64Data: [2, 3] },
  ];
  readonly #tensors: Map<string, TensorLocation>;

  constructor(tensors: TensorLocation[]) {
    this.#tensors = new Map(tensors.map((tensor) => [tensor.fileName, tensor]));
  }

  #getTensor(name: string): TensorLocation {
    const tensor = this.#tensors.get(`${name}.npy`);
    if (!tensor) throw new Error(`The weights contain no tensor ${name}.`);
    return tensor;
  }

  addNode(
    opType: string,
    input: string[],
    output: string,
    attributes: Record<string, number | number[]> = {},
  ): string {
    const attribute = Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value },
    );
    this.nodes.push({ opType, input, output: [output], attribute });
    return output;
  }

  addWeights(name: string): string {
    const { fileName, shape, byteOffset, byteLength } = this.#getTensor(name);
    this.initializers.push({
      name: fileName,
      dataType: FLOAT16,
      dims: shape,
      dataLocation: onnx.TensorProto.DataLocation.EXTERNAL,
      externalData: [
        { key: "location", value: fileName },
        { key: "offset", value: String(byteOffset) },
        { key: "length", value: String(byteLength) },
      ],
    });
    return this.addNode("Cast", [fileName], name, { to: FLOAT });
  }

  addConvolution(input: string, name: string, stride = 1): string {
    const [outputChannels = 0, inputChannels, kernelSize = 0] = this.#getTensor(`${name}_w`).shape;
    const paddingAfter = (kernelSize - 1) / 2;
    const paddingBefore = stride === 1 ? paddingAfter : Math.floor((kernelSize - 2) / 2);
    return this.addNode("Conv", [input, this.addWeights(`${name}_w`), this.addWeights(`${name}_b`)], name, {
      strides: [stride, stride],
      pads: [paddingBefore, paddingBefore, paddingAfter, paddingAfter],
      group: inputChannels === 1 ? outputChannels : 1,
    });
  }

  addRelu6(input: string): string {
    return this.addNode("Clip", [input, "zero", "six"], `${input}_relu6`);
  }

  addBlock(input: string, index: number): string {
    const name = `block${index}`;
    const expanded = this.addRelu6(this.addConvolution(input, `${name}_conv0`, index === 0 ? 2 : 1));
    const stride = DOWNSAMPLING_BLOCKS.has(index) ? 2 : 1;
    const filtered = this.addRelu6(this.addConvolution(expanded, `${name}_conv1`, stride));
    const projected = this.addConvolution(filtered, `${name}_conv2`);
    return BLOCKS_WITHOUT_RESIDUAL.has(index) ? projected : this.addNode("Add", [input, projected], name);
  }

  /** Applies a dense layer as a 1 × 1 convolution, which gives class scores for each position. */
  addDenseAsConvolution(input: string, name: string): string {
    const transposed = this.addNode("Transpose", [this.addWeights(`${name}_w`)], `${name}_transposed`);
    const kernel = this.addNode("Unsqueeze", [transposed, "spatial_axes"], `${name}_kernel`);
    return this.addNode("Conv", [input, kernel, this.addWeights(`${name}_b`)], name);
  }
}

export function encodeModel(graph: onnxProto.onnx.IGraphProto): Uint8Array {
  return onnx.ModelProto.encode({ irVersion: 7, opsetImport: [{ version: 13 }], graph }).finish();
}

/** Encodes EfficientNet-Lite4 as an ONNX model that accepts any image size and holds no weights. */
export function encodeGraph(tensors: TensorLocation[]): Uint8Array {
  const builder = new GraphBuilder(tensors);
  let activations = INPUT_NAME;
  for (let index = 0; index < BLOCK_COUNT; index++) activations = builder.addBlock(activations, index);
  builder.addDenseAsConvolution(builder.addRelu6(builder.addConvolution(activations, "conv0")), "dense0");

  const type = { tensorType: { elemType: FLOAT } };
  const inputShape = {
    dim: [{ dimValue: 1 }, { dimValue: 3 }, { dimParam: "height" }, { dimParam: "width" }],
  };
  return encodeModel({
    name: "efficientnet_lite4",
    node: builder.nodes,
    initializer: builder.initializers,
    input: [{ name: INPUT_NAME, type: { tensorType: { elemType: FLOAT, shape: inputShape } } }],
    output: Object.values(OUTPUT_NAMES).map((name) => ({ name, type })),
  });
}
