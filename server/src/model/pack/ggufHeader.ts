import {
  GGUFValueType as Type,
  serializeGgufMetadata,
  type GGUFTypedMetadata,
  type MetadataValue,
} from '@huggingface/gguf';
import { encodedBytes, type Encoding } from './encodings';

export interface Entry {
  value: MetadataValue;
  type: Type;
  subType?: Type;
}
export type Metadata = Record<string, Entry>;

export const entry = {
  text: (value: string): Entry => ({ value, type: Type.STRING }),
  count: (value: number): Entry => ({ value, type: Type.UINT32 }),
  real: (value: number): Entry => ({ value, type: Type.FLOAT32 }),
  flag: (value: boolean): Entry => ({ value, type: Type.BOOL }),
  list: (subType: Type, value: MetadataValue[]): Entry => ({ value, type: Type.ARRAY, subType }),
};

export interface TensorInfo {
  name: string;
  /** Outermost first, as in safetensors. */
  shape: number[];
  encoding: Encoding;
}

const ALIGNMENT = 32;

const u32 = (value: number): Buffer => Buffer.from(Uint32Array.of(value).buffer);
const u64 = (value: number): Buffer => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);

export const valueCount = (shape: number[]): number => shape.reduce((a, b) => a * b, 1);

/** The header and each tensor end on a boundary. */
export const aligned = (bytes: number): number => Math.ceil(bytes / ALIGNMENT) * ALIGNMENT;

/** Everything in a GGUF file before its first tensor. */
export function ggufHeader(metadata: Metadata, tensors: TensorInfo[]): Buffer {
  const counts = {
    version: entry.count(3),
    tensor_count: { value: BigInt(tensors.length), type: Type.UINT64 },
    kv_count: { value: BigInt(Object.keys(metadata).length), type: Type.UINT64 },
  };
  // The library writes no table of tensors, which has to follow with no padding.
  const parts = [
    serializeGgufMetadata({ ...counts, ...metadata } as GGUFTypedMetadata, { alignment: 1 }),
  ];
  let offset = 0;
  for (const { name, shape, encoding } of tensors) {
    parts.push(u64(Buffer.byteLength(name)), Buffer.from(name), u32(shape.length));
    parts.push(...shape.toReversed().map(u64), u32(encoding.type), u64(offset));
    offset += aligned(encodedBytes(encoding, valueCount(shape)));
  }
  const header = Buffer.concat(parts);
  return Buffer.concat([header], aligned(header.length));
}
