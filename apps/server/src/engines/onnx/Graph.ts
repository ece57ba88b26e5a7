import onnxProto from 'onnx-proto';

const { ModelProto, TensorProto, AttributeProto } = onnxProto.onnx;
const { DataType } = TensorProto;
const { AttributeType } = AttributeProto;

/** The name of a tensor in a graph. An empty one skips an operator's optional input. */
export type Value = string;

const ELEMENT_TYPES = { float32: DataType.FLOAT, int32: DataType.INT32, int64: DataType.INT64 };
export type ElementType = keyof typeof ELEMENT_TYPES;

type Attribute = number | number[] | { float: number } | { type: ElementType };
type ConstantData = Float32Array | Int8Array | Uint8Array | BigInt64Array;

const RUNTIME_DOMAIN = 'com.microsoft';
/** ONNX Runtime's own fused and quantised operators. */
const RUNTIME_OPERATORS = ['DynamicQuantizeMatMul', 'MatMulNBits', 'MultiHeadAttention', 'Gelu'];

function dataTypeOf(data: ConstantData): number {
  if (data instanceof Float32Array) return DataType.FLOAT;
  if (data instanceof BigInt64Array) return DataType.INT64;
  return data instanceof Int8Array ? DataType.INT8 : DataType.UINT8;
}

function encodeAttribute(name: string, value: Attribute): onnxProto.onnx.IAttributeProto {
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  if ('float' in value) return { name, type: AttributeType.FLOAT, f: value.float };
  return { name, type: AttributeType.INT, i: ELEMENT_TYPES[value.type] };
}

/** Builds an ONNX model (operator set 17) node by node. */
export class Graph {
  private readonly nodes: onnxProto.onnx.INodeProto[] = [];
  private readonly constants: onnxProto.onnx.ITensorProto[] = [];
  private readonly inputs: onnxProto.onnx.IValueInfoProto[] = [];
  private readonly outputs: onnxProto.onnx.IValueInfoProto[] = [];

  /** A dimension given by name may differ from run to run. */
  input(name: string, type: ElementType, shape: (number | string)[]): Value {
    const dim = shape.map((size) =>
      typeof size === 'string' ? { dimParam: size } : { dimValue: size },
    );
    this.inputs.push({
      name,
      type: { tensorType: { elemType: ELEMENT_TYPES[type], shape: { dim } } },
    });
    return name;
  }

  output(name: string, value: Value): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push({ name, type: { tensorType: { elemType: DataType.FLOAT } } });
  }

  constant(data: ConstantData, shape: number[] = [data.length]): Value {
    const name = `c${this.constants.length}`;
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.constants.push({ name, dims: shape, dataType: dataTypeOf(data), rawData });
    return name;
  }

  /** A list of whole numbers, as operators take for shapes, axes and slices. */
  integers(...values: number[]): Value {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  op(opType: string, inputs: Value[], attributes: Record<string, Attribute> = {}): Value {
    const name = `n${this.nodes.length}`;
    this.nodes.push({
      opType,
      domain: RUNTIME_OPERATORS.includes(opType) ? RUNTIME_DOMAIN : '',
      input: inputs,
      output: [name],
      attribute: Object.entries(attributes).map(([key, value]) => encodeAttribute(key, value)),
    });
    return name;
  }

  encode(): Uint8Array {
    return ModelProto.encode({
      irVersion: 8,
      opsetImport: [
        { domain: '', version: 17 },
        { domain: RUNTIME_DOMAIN, version: 1 },
      ],
      graph: {
        name: 'graph',
        node: this.nodes,
        initializer: this.constants,
        input: this.inputs,
        output: this.outputs,
      },
    }).finish();
  }
}
