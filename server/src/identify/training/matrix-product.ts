import { memoize } from "es-toolkit";
import onnxProto from "onnx-proto";
import { InferenceSession, Tensor } from "onnxruntime-web";
import { encodeModel } from "../network/graph.ts";
import { concatenateVectors, splitVector, type Vector } from "../vectors.ts";

const { onnx } = onnxProto;

const getSession = memoize((isRightTransposed: boolean): Promise<InferenceSession> => {
  const type = { tensorType: { elemType: onnx.TensorProto.DataType.FLOAT } };
  const attribute = [
    { name: "transB", type: onnx.AttributeProto.AttributeType.INT, i: Number(isRightTransposed) },
  ];
  const graph = {
    name: "matrix_product",
    node: [{ opType: "Gemm", input: ["left", "right"], output: ["product"], attribute }],
    input: ["left", "right"].map((name) => ({ name, type })),
    output: [{ name: "product", type }],
  };
  return InferenceSession.create(encodeModel(graph));
});

function toTensor(rows: Vector[]): Tensor {
  return new Tensor("float32", concatenateVectors(rows), [rows.length, rows[0]!.length]);
}

/** Multiplies two matrices, given as rows, with the runtime's SIMD kernels. */
export async function multiplyMatrices(
  left: Vector[],
  right: Vector[],
  { isRightTransposed = false } = {},
): Promise<Vector[]> {
  const session = await getSession(isRightTransposed);
  const { product } = await session.run({ left: toTensor(left), right: toTensor(right) });
  return splitVector(product!.data as Vector, left.length);
}
