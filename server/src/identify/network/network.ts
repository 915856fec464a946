import { mapValues } from "es-toolkit";
import { env, InferenceSession, Tensor } from "onnxruntime-web";
import { splitVector, type Vector } from "../vectors.ts";
import type { RgbImage } from "./image.ts";
import { encodeGraph, INPUT_NAME, OUTPUT_NAMES, type TensorLocation } from "./graph.ts";
import { readWeights, type WeightFile } from "./weights.ts";

/** A layer's activations: one row-major plane of `width` × `height` values for each channel. */
export interface FeatureMap {
  width: number;
  height: number;
  planes: Vector[];
}

type NetworkOutput = Record<keyof typeof OUTPUT_NAMES, FeatureMap>;

/** Runs the network. It blocks the calling thread for a few hundred milliseconds. */
export type RunNetwork = (image: RgbImage) => Promise<NetworkOutput>;

const NPY_HEADER_LENGTH_OFFSET = 8;
const NPY_PREAMBLE_LENGTH = 10;

function locateNpyTensor({ fileName, bytes }: WeightFile): TensorLocation {
  const byteOffset = NPY_PREAMBLE_LENGTH + bytes.readUInt16LE(NPY_HEADER_LENGTH_OFFSET);
  const header = bytes.toString("latin1", NPY_PREAMBLE_LENGTH, byteOffset);
  const shapeText = header.slice(header.indexOf("("), header.indexOf(")"));
  const shape = [...shapeText.matchAll(/\d+/g)].map(([digits]) => Number(digits));
  return { fileName, shape, byteOffset, byteLength: bytes.length - byteOffset };
}

/** Converts interleaved 8-bit pixels to the normalized channel planes that the network was trained on. */
function toInputTensor({ pixels, width, height }: RgbImage): Tensor {
  const pixelCount = width * height;
  const values = new Float32Array(pixels.length);
  pixels.forEach((value, index) => {
    values[(index % 3) * pixelCount + Math.floor(index / 3)] = (value - 127) / 128;
  });
  return new Tensor("float32", values, [1, 3, height, width]);
}

function toFeatureMap(tensor: Tensor): FeatureMap {
  const [, channelCount = 0, height = 0, width = 0] = tensor.dims;
  return { width, height, planes: splitVector(tensor.data as Vector, channelCount) };
}

/** Throws `MissingWeightsError` unless `assetDirectory` holds every weight file. */
export async function loadNetwork(assetDirectory: string, threadCount: number): Promise<RunNetwork> {
  const weightFiles = await readWeights(assetDirectory);
  env.wasm.numThreads = threadCount;
  const session = await InferenceSession.create(encodeGraph(weightFiles.map(locateNpyTensor)), {
    externalData: weightFiles.map(({ fileName, bytes }) => ({ path: fileName, data: bytes })),
  });
  return async (image) => {
    const outputs = await session.run({ [INPUT_NAME]: toInputTensor(image) });
    return mapValues(OUTPUT_NAMES, (name) => toFeatureMap(outputs[name] as Tensor));
  };
}
